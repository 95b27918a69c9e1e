import * as z from 'zod';

import { defineOperation } from '../engine/defineOperation';
import { rectSchema } from '../geometry/shapes';

/** Renders pages of one PDF, with annotations and field values, to one image file per page. */
export const renderPages = defineOperation({
  name: 'renderPages',
  thread: 'render',
  optionsSchema: z.object({
    /** Defaults to every page. */
    pageIndexes: z.array(z.int().nonnegative()).optional(),
    /** The image's width. It is reduced where the image would exceed MAX_CANVAS_PIXELS. */
    widthPx: z.int().positive().default(1000),
    /** The part of the displayed page to render, in fractions of its width and height. */
    region: rectSchema.default({ x: 0, y: 0, width: 1, height: 1 }),
    /** Leaves out annotations and form fields. */
    isContentOnly: z.boolean().default(false),
    /** The /NM values of annotations to leave out, because an editor draws them itself. */
    hiddenAnnotationIds: z.array(z.string()).optional(),
    format: z.enum(['jpeg', 'png']).default('jpeg'),
  }),
  resultSchema: z.object({
    pages: z.array(z.object({ pageIndex: z.int(), widthPx: z.int(), heightPx: z.int() })),
  }),
});
