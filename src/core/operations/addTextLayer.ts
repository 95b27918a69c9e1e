import * as z from 'zod';

import { defineOperation } from '../engine/defineOperation';
import { recognizedLineSchema } from '../ocr/RecognizedLine';

/**
 * Adds invisible text to one PDF. A word is left out where the page already has text, so a second
 * run adds nothing.
 */
export const addTextLayer = defineOperation({
  name: 'addTextLayer',
  thread: 'job',
  optionsSchema: z.object({
    /** Corners are in fractions of the displayed page. */
    pages: z
      .array(z.object({ pageIndex: z.int().nonnegative(), lines: z.array(recognizedLineSchema) }))
      .default([]),
  }),
  resultSchema: z.object({ addedWordCount: z.int() }),
});

export type RecognizedPage = z.output<typeof addTextLayer.optionsSchema>['pages'][number];
