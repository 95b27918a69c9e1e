import * as z from 'zod';

import { defineOperation } from '../engine/defineOperation';
import { findingSchema, hiddenDataKindSchema } from '../tools/hiddenData';

/** Writes one PDF without the given kinds of hidden data, and lists what it removed. */
export const sanitizeDocument = defineOperation({
  name: 'sanitizeDocument',
  thread: 'job',
  optionsSchema: z.object({
    kinds: z.array(hiddenDataKindSchema).default(hiddenDataKindSchema.options),
  }),
  resultSchema: z.object({ findings: z.array(findingSchema) }),
});
