import * as z from 'zod';

import { cornersSchema } from '../scan/corners';

/**
 * One line of text, with its words in reading order. Corners start at the top-left of the text as
 * it is read, so they also give its angle.
 */
export const recognizedLineSchema = z.object({
  corners: cornersSchema,
  words: z.array(z.object({ text: z.string(), corners: cornersSchema })),
});

export type RecognizedLine = z.infer<typeof recognizedLineSchema>;
