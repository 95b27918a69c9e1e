import { ZipReader, type FileEntry } from '@zip.js/zip.js/index-native.js';
import { sumBy } from 'es-toolkit';

import { MANIFEST_ENTRY_PATH } from '../../../src/core/backup/backupManifest';
import { createFileError } from '../../runtime/createFileError';
import type { SeekableFile } from '../../runtime/OperationContext';
import { InputFileReader } from './InputFileReader';

// APPNOTE 4.3.7: an entry's name follows the 30 bytes of its local header.
const FIRST_ENTRY_PATH_OFFSET = 30;
const STORED_METHOD = 0;

/** A backup's ZIP, read by range. Every failure is `notBackup` or `damagedBackup`. */
export class BackupArchive {
  readonly entries: FileEntry[];
  private readonly file: SeekableFile;
  private readonly entriesByPath: Map<string, FileEntry>;

  private constructor(file: SeekableFile, entries: FileEntry[]) {
    this.file = file;
    this.entries = entries;
    this.entriesByPath = new Map(entries.map((entry) => [entry.filename, entry]));
  }

  static async open(file: SeekableFile): Promise<BackupArchive> {
    // The manifest is the first entry, which identifies a backup even when its end is missing.
    const firstPath = await file.readRange(FIRST_ENTRY_PATH_OFFSET, MANIFEST_ENTRY_PATH.length);
    if (new TextDecoder().decode(firstPath) !== MANIFEST_ENTRY_PATH) {
      throw createFileError('notBackup', file, `the first entry is not ${MANIFEST_ENTRY_PATH}`);
    }
    try {
      // "balanced" refuses an absolute path, a drive letter and a ".." segment.
      const zip = new ZipReader(new InputFileReader(file), { filenameValidation: 'balanced' });
      const entries = await zip.getEntries();
      const fileEntries = entries.filter((entry) => !entry.directory);
      // Stored entries that fit in the archive cannot fill the disk when they are extracted.
      const isStored = fileEntries.every((entry) => entry.compressionMethod === STORED_METHOD);
      if (!isStored || sumBy(fileEntries, (entry) => entry.compressedSize) > file.sizeBytes) {
        throw new Error('entries are compressed or overlap');
      }
      return new BackupArchive(file, fileEntries);
    } catch (error) {
      throw createFileError('damagedBackup', file, String(error));
    }
  }

  getEntry(entryPath: string): FileEntry {
    const entry = this.entriesByPath.get(entryPath);
    if (!entry) {
      throw createFileError('damagedBackup', this.file, `entryPath "${entryPath}" is missing`);
    }
    return entry;
  }

  /** Streams an entry's content and verifies its CRC-32. */
  async copyEntry(entry: FileEntry, destination: WritableStream<Uint8Array>): Promise<void> {
    try {
      await entry.getData(destination, { checkCrc32: true });
    } catch (error) {
      throw createFileError('damagedBackup', this.file, `${entry.filename}: ${String(error)}`);
    }
  }
}
