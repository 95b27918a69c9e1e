import * as z from 'zod';

import { defineOperation } from '../engine/defineOperation';
import { pdfSummarySchema } from '../entities/Document';

/** Opens one PDF, which also checks its password, and describes it. */
export const inspectDocument = defineOperation({
  name: 'inspectDocument',
  thread: 'render',
  optionsSchema: z.object({}),
  resultSchema: pdfSummarySchema.extend({
    /** Whether the file has a security handler, even one whose user password is empty. */
    hasEncryption: z.boolean(),
    /** True for a file without encryption, or when the given password is the owner password. */
    hasOwnerAccess: z.boolean(),
    hasForm: z.boolean(),
  }),
});

export type DocumentInspection = z.infer<typeof inspectDocument.resultSchema>;
