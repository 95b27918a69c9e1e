import * as z from 'zod';

import { defineOperation } from '../engine/defineOperation';
import { annotationSchema } from '../entities/Annotation';
import { sizeSchema } from '../geometry/shapes';

/** Returns the annotations that Ownleaf wrote into one PDF, and each page's size in view space. */
export const listAnnotations = defineOperation({
  name: 'listAnnotations',
  thread: 'render',
  optionsSchema: z.object({}),
  resultSchema: z.object({
    annotations: z.array(annotationSchema),
    pageSizes: z.array(sizeSchema),
  }),
});

export type AnnotationListing = z.infer<typeof listAnnotations.resultSchema>;
