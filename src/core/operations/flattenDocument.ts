import * as z from 'zod';

import { defineOperation } from '../engine/defineOperation';

const flattenScopeSchema = z.enum(['all', 'signatures']);

export type FlattenScope = z.infer<typeof flattenScopeSchema>;

/**
 * Turns annotations and form fields into page content. With the scope `signatures` it writes no
 * file when there is nothing to flatten, or when a change would invalidate a digital signature.
 */
export const flattenDocument = defineOperation({
  name: 'flattenDocument',
  thread: 'job',
  optionsSchema: z.object({ scope: flattenScopeSchema.default('all') }),
  resultSchema: z.object({ flattenedCount: z.int() }),
});
