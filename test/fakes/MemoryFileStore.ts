import type { FileStore } from '../../src/core/ports/FileStore';

/** A `FileStore` in memory, as strict as expo-file-system about missing and existing files. */
export class MemoryFileStore implements FileStore {
  readonly documentDirectoryUri = 'file:///data/';
  readonly cacheDirectoryUri = 'file:///cache/';
  private readonly chunksByUri = new Map<string, Uint8Array[]>();

  listUris(): string[] {
    return [...this.chunksByUri.keys()];
  }

  readBytes(uri: string): Buffer {
    const chunks = this.chunksByUri.get(uri);
    if (!chunks) {
      throw new Error(`ENOENT: no file at ${uri}`);
    }
    const bytes = chunks.length === 1 ? chunks[0] : Buffer.concat(chunks);
    this.writeBytes(uri, bytes);
    return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  }

  writeBytes(uri: string, bytes: Uint8Array): void {
    this.chunksByUri.set(uri, [bytes]);
  }

  async getFileSize(uri: string): Promise<number | null> {
    return this.chunksByUri.has(uri) ? this.readBytes(uri).length : null;
  }

  async listDirectory(uri: string): Promise<string[]> {
    const prefix = toDirectoryUri(uri);
    const names = this.listUris()
      .filter((fileUri) => fileUri.startsWith(prefix))
      .map((fileUri) => decodeURIComponent(fileUri.slice(prefix.length).split('/')[0]));
    return [...new Set(names)];
  }

  async readBase64(uri: string, position: number, length: number): Promise<string> {
    return this.readBytes(uri).toString('base64', position, position + length);
  }

  async appendBase64(uri: string, data: string): Promise<void> {
    this.chunksByUri.set(uri, [...(this.chunksByUri.get(uri) ?? []), Buffer.from(data, 'base64')]);
  }

  async readText(uri: string): Promise<string> {
    return this.readBytes(uri).toString();
  }

  async writeText(uri: string, text: string): Promise<void> {
    this.writeBytes(uri, Buffer.from(text));
  }

  async copyFile(sourceUri: string, destinationUri: string): Promise<void> {
    this.createCopy(sourceUri, destinationUri);
  }

  async moveFile(sourceUri: string, destinationUri: string): Promise<void> {
    this.createCopy(sourceUri, destinationUri);
    this.chunksByUri.delete(sourceUri);
  }

  async deleteEntry(uri: string): Promise<void> {
    const prefix = toDirectoryUri(uri);
    for (const fileUri of this.listUris()) {
      if (fileUri === uri || fileUri.startsWith(prefix)) {
        this.chunksByUri.delete(fileUri);
      }
    }
  }

  private createCopy(sourceUri: string, destinationUri: string): void {
    if (this.chunksByUri.has(destinationUri)) {
      throw new Error(`EEXIST: a file exists at ${destinationUri}`);
    }
    this.writeBytes(destinationUri, this.readBytes(sourceUri));
  }
}

function toDirectoryUri(uri: string): string {
  return uri.endsWith('/') ? uri : `${uri}/`;
}
