import * as z from 'zod';

import { defineOperation } from '../engine/defineOperation';
import { formFieldSchema } from '../entities/FormField';

/** Lists every terminal field of one PDF in reading order. Hidden fields come last. */
export const listFormFields = defineOperation({
  name: 'listFormFields',
  thread: 'render',
  optionsSchema: z.object({}),
  resultSchema: z.object({
    fields: z.array(formFieldSchema),
    /** With no `fields`, this means a dynamic XFA form, which only Adobe's readers lay out. */
    hasXfa: z.boolean(),
  }),
});
