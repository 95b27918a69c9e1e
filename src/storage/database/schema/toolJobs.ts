import { real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { TOOL_JOB_STATUSES, type ToolJob } from '../../../core/entities/ToolJob';

export const toolJobs = sqliteTable('tool_jobs', {
  id: text('id').primaryKey(),
  tool: text('tool').$type<ToolJob['tool']>().notNull(),
  inputIds: text('input_ids', { mode: 'json' }).$type<string[]>().notNull(),
  options: text('options', { mode: 'json' }).$type<ToolJob['options']>().notNull(),
  status: text('status', { enum: TOOL_JOB_STATUSES }).notNull(),
  progress: real('progress').notNull(),
  outputIds: text('output_ids', { mode: 'json' }).$type<string[]>().notNull(),
  error: text('error'),
});
