import * as z from 'zod';

import { defineOperation } from '../engine/defineOperation';

/** Joins all inputs, in order, into one PDF. */
export const mergeDocuments = defineOperation({
  name: 'mergeDocuments',
  thread: 'job',
  optionsSchema: z.object({}),
  resultSchema: z.object({ pageCount: z.int() }),
});
