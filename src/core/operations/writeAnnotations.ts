import * as z from 'zod';

import { defineOperation } from '../engine/defineOperation';
import { annotationSchema } from '../entities/Annotation';

/**
 * Changes Ownleaf's annotations in the first input, and leaves all others as they are. Further
 * inputs are imported fonts, each named by its `fontId`.
 */
export const writeAnnotations = defineOperation({
  name: 'writeAnnotations',
  thread: 'job',
  optionsSchema: z.object({
    /** Each is added, or replaces the annotation with its id. */
    annotations: z.array(annotationSchema).default([]),
    removedIds: z.array(z.string()).default([]),
  }),
  resultSchema: z.object({}),
});
