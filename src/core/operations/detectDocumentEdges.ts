import * as z from 'zod';

import { defineOperation } from '../engine/defineOperation';
import { cornersSchema } from '../scan/corners';

/** Finds the document in one photo. `corners` is null when there is none. */
export const detectDocumentEdges = defineOperation({
  name: 'detectDocumentEdges',
  thread: 'render',
  optionsSchema: z.object({
    /** Lets a corner that is out of view lie outside 0-1, so that the page rectifies undistorted. */
    extrapolatesCorners: z.boolean().default(false),
  }),
  resultSchema: z.object({ corners: cornersSchema.nullable() }),
});
