import * as z from 'zod';

import { defineOperation } from '../engine/defineOperation';

const MAX_PREVIEW_SIZE_PX = 4096;

/** Writes a thumbnail or preview of one image of `listEmbeddedResources`. */
export const renderEmbeddedImage = defineOperation({
  name: 'renderEmbeddedImage',
  thread: 'render',
  optionsSchema: z.object({
    imageIndex: z.int().nonnegative().default(0),
    /** Bounds the longer side. A smaller image keeps its size. */
    maxSizePx: z.int().positive().max(MAX_PREVIEW_SIZE_PX).default(400),
  }),
  resultSchema: z.object({}),
});
