import type { ToolId } from '../tools';

export const TOOL_JOB_STATUSES = ['queued', 'running', 'done', 'failed', 'cancelled'] as const;

export interface ToolJob {
  id: string;
  tool: ToolId;
  inputIds: string[];
  /** Numbers and booleans only: string options can be passwords or a document's content. */
  options: Record<string, number | boolean>;
  status: (typeof TOOL_JOB_STATUSES)[number];
  progress: number;
  /** The ids of the documents and folders that the job creates, recorded before they exist. */
  outputIds: string[];
  error: string | null;
}
