/** A file on the device. `name` is the name that people see, which the URI need not end with. */
export interface LocalFile {
  uri: string;
  name: string;
  sizeBytes: number;
}

/** Every method takes absolute URIs. Writing, copying and moving create missing parents. */
export interface FileStore {
  /** Persistent storage. Ends with a slash. */
  documentDirectoryUri: string;
  /** Storage that the system may clear. Ends with a slash. */
  cacheDirectoryUri: string;
  /** Returns null when no file exists at `uri`. */
  getFileSize(uri: string): Promise<number | null>;
  /** Returns the names of the entries, or an empty array when the directory does not exist. */
  listDirectory(uri: string): Promise<string[]>;
  readBase64(uri: string, position: number, length: number): Promise<string>;
  /** Creates the file when it does not exist. */
  appendBase64(uri: string, data: string): Promise<void>;
  readText(uri: string): Promise<string>;
  /** Not atomic: write a temp file and move it where a partial file would lose data. */
  writeText(uri: string, text: string): Promise<void>;
  /** `sourceUri` may be an Android `content://` URI. `destinationUri` must not exist. */
  copyFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** `destinationUri` must not exist: replacing a file is not atomic on either platform. */
  moveFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Deletes a file, or a directory with its contents. A missing entry is not an error. */
  deleteEntry(uri: string): Promise<void>;
}
