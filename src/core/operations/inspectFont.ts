import * as z from 'zod';

import { defineOperation } from '../engine/defineOperation';
import { fontAssetSchema } from '../entities/FontAsset';

/** Describes one font file. Throws `invalidFont` unless text can be drawn and embedded with it. */
export const inspectFont = defineOperation({
  name: 'inspectFont',
  thread: 'job',
  optionsSchema: z.object({}),
  resultSchema: fontAssetSchema.pick({ family: true, format: true }),
});
