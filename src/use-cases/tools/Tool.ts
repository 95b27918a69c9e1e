import type { z } from 'zod';

import type { AppError } from '../../core/AppError';
import type { Operation } from '../../core/engine/defineOperation';
import type { Document } from '../../core/entities/Document';
import type { HistoryMode } from '../../core/library/revisionHistory';
import type { ToolId } from '../../core/tools/tools';
import type { EngineResponse, OutputFile } from '../../engine-client/EngineClient';
import type { DocumentRequest } from '../documents/runOnDocuments';
import type { Runtime } from '../Runtime';
import type { ShareableFile } from '../sharing/shareFiles';

export interface NewDocumentOutput {
  kind: 'newDocument';
  file: OutputFile;
  title: string;
  source: Document['source'];
  /** Defaults to the folder of the job's first input. */
  folderId?: string | null;
  ocrStatus?: Document['ocrStatus'];
}

/** Replaces the file of `document`. A digitally signed document gets a copy instead. */
export interface RevisionOutput {
  kind: 'revision';
  file: OutputFile;
  document: Document;
  /** Defaults to `save`. */
  historyMode?: HistoryMode;
  /**
   * Receives the failure of this commit, which then does not fail the job. A job with several
   * revisions needs it, because a committed revision is not rolled back.
   */
  onCommitError?: (error: AppError) => void;
}

/** A file for sharing that does not enter the Library. */
interface ExportOutput {
  kind: 'export';
  file: OutputFile;
}

export type ToolOutput = NewDocumentOutput | RevisionOutput | ExportOutput;

export interface ToolExecution<Details> {
  outputs: ToolOutput[];
  /** Creates a folder with this name for the new documents. */
  outputFolderName?: string;
  /** The figures for the tool's result card. */
  details: Details;
}

export interface ToolJobContext<Options> {
  runtime: Runtime;
  /** The current revisions of the input documents. */
  documents: Document[];
  options: Options;
  signal: AbortSignal | undefined;
  /** Deleted when the job ends. */
  tempDirectoryUri: string;
  reportProgress: (fraction: number) => void;
  /** `runOnDocuments`, with the job's documents, signal, progress and temp directory as defaults. */
  runOperation: <OptionsSchema extends z.ZodType, ResultSchema extends z.ZodType>(
    operation: Operation<OptionsSchema, ResultSchema>,
    options: z.input<OptionsSchema>,
    overrides?: Partial<Omit<DocumentRequest<unknown>, 'options'>>,
  ) => Promise<EngineResponse<z.output<ResultSchema>>>;
}

/** What is particular to a tool. `runToolJob` supplies the rest, and src/core/tools/tools.ts its rules. */
export interface Tool<Options, Details = undefined> {
  id: ToolId;
  /** Produces temp files and changes nothing in the Library. */
  execute(job: ToolJobContext<Options>): Promise<ToolExecution<Details>>;
  afterCommit?(job: ToolJobContext<Options>, result: ToolResult<Details>): void;
}

export interface ToolResult<Details = undefined> {
  /** The documents that the job created or changed, in the order of its outputs. */
  documents: Document[];
  /** The `export` outputs. The caller deletes them: they are not encrypted. */
  exportedFiles: ShareableFile[];
  /** Whether a digital signature turned a revision into a copy. */
  isSignedCopy: boolean;
  details: Details;
}
