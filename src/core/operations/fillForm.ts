import * as z from 'zod';

import { defineOperation } from '../engine/defineOperation';
import { fieldValueSchema } from '../entities/FormField';

/** Writes field values and their appearances into one PDF, and drops the XFA of a hybrid form. */
export const fillForm = defineOperation({
  name: 'fillForm',
  thread: 'job',
  optionsSchema: z.object({
    /** By field name. For a checkbox, `true` stands for its first option and `false` for none. */
    values: z.record(z.string(), z.union([fieldValueSchema, z.boolean()])).default({}),
  }),
  resultSchema: z.object({}),
});
