import * as z from 'zod';

import { defineOperation } from '../engine/defineOperation';
import { cornersSchema, isValidOutline } from '../scan/corners';

export const scanFilterSchema = z.enum(['auto', 'original', 'greyscale', 'blackAndWhite']);

export type ScanFilter = z.infer<typeof scanFilterSchema>;

/** Turns the page in one photo into a flat image: a PNG for `blackAndWhite`, otherwise a JPEG. */
export const rectifyImage = defineOperation({
  name: 'rectifyImage',
  thread: 'job',
  optionsSchema: z.object({
    /** Null stands for the whole photo. */
    corners: cornersSchema
      .refine(isValidOutline, 'corners must be convex and clockwise')
      .nullable()
      .default(null),
    filter: scanFilterSchema.default('auto'),
    /** Clockwise. */
    quarterTurns: z.int().nonnegative().default(0),
    /** The long side over the short one, where it is known. Otherwise it is estimated. */
    elongation: z.number().min(1).max(100).optional(),
    /** The default is an A4 page at 200 dots per inch. */
    maxPixelCount: z.int().positive().max(16_000_000).default(3_870_000),
  }),
  resultSchema: z.object({ widthPx: z.int(), heightPx: z.int() }),
});
