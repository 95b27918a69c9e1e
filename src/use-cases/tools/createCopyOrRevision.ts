import type { Document } from '../../core/entities/Document';
import type { HistoryMode } from '../../core/library/revisionHistory';
import type { OutputFile } from '../../engine-client/EngineClient';
import type { ToolOutput } from './Tool';

/** The options of a tool that loses information, and so saves a copy unless told otherwise. */
export interface CopyOptions {
  replacesOriginal: boolean;
  /** In the user's language: a copy is titled "<title> (<copySuffix>)". */
  copySuffix: string;
}

export function createCopyOrRevision(
  document: Document,
  file: OutputFile,
  { replacesOriginal, copySuffix }: CopyOptions,
  historyMode?: HistoryMode,
): ToolOutput {
  if (replacesOriginal) {
    return { kind: 'revision', file, document, historyMode };
  }
  const title = `${document.title} (${copySuffix})`;
  return { kind: 'newDocument', file, title, source: 'tool', folderId: document.folderId };
}
