import type { ToolId } from '../tools/tools';

export const TOOL_JOB_STATUSES = ['queued', 'running', 'done', 'failed', 'cancelled'] as const;

export interface ToolJob {
  id: string;
  /** The restore of a backup is recorded as a job, so that it is rolled back like one. */
  tool: ToolId | 'restore';
  inputIds: string[];
  /** Numbers and booleans only: string options can be passwords or a document's content. */
  options: Record<string, number | boolean>;
  status: (typeof TOOL_JOB_STATUSES)[number];
  progress: number;
  /** The ids of the documents and folders that the job creates, recorded before they exist. */
  outputIds: string[];
  error: string | null;
}
