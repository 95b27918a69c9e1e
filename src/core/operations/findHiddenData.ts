import * as z from 'zod';

import { defineOperation } from '../engine/defineOperation';
import { sanitizeDocument } from './sanitizeDocument';

/** Lists everything that `sanitizeDocument` can remove from one PDF. */
export const findHiddenData = defineOperation({
  name: 'findHiddenData',
  thread: 'job',
  optionsSchema: z.object({}),
  resultSchema: sanitizeDocument.resultSchema,
});
