import * as z from 'zod';

import { hexColorSchema } from '../colors';
import { defineOperation } from '../engine/defineOperation';
import { watermarkLayoutSchema } from '../tools/layOutWatermark';

export const MAX_WATERMARK_TEXT_LENGTH = 200;
export const DEFAULT_WATERMARK_COLOR = '#6b7280';

export const watermarkContentSchema = z.object({
  /** May have several lines. Without it, the last input file is the image to stamp. */
  text: z.string().trim().min(1).max(MAX_WATERMARK_TEXT_LENGTH).optional(),
  color: hexColorSchema.default(DEFAULT_WATERMARK_COLOR),
});

export const watermarkStyleSchema = watermarkLayoutSchema.extend({
  opacity: z.number().min(0.01).max(1).default(0.35),
});

export type WatermarkContent = z.infer<typeof watermarkContentSchema>;
export type WatermarkStyle = z.infer<typeof watermarkStyleSchema>;

/** Draws a text or an image over the pages of the first input file. */
export const addWatermark = defineOperation({
  name: 'addWatermark',
  thread: 'job',
  optionsSchema: z.object({
    ...watermarkContentSchema.shape,
    ...watermarkStyleSchema.shape,
    /** Defaults to every page. */
    pageIndexes: z.array(z.int().nonnegative()).optional(),
  }),
  resultSchema: z.object({ markedPageCount: z.int() }),
});
