import * as z from 'zod';

import { hexColorSchema } from '../colors';

export const MAX_SIGNATURE_NAME_LENGTH = 60;

export const signatureSchema = z.object({
  id: z.string(),
  name: z.string().trim().min(1).max(MAX_SIGNATURE_NAME_LENGTH),
  /** The centre lines of the strokes, as absolute M, L and C commands. */
  svgPath: z.string().regex(/^M[\d\s.,MLC-]+$/),
  color: hexColorSchema,
  createdAt: z.iso.datetime(),
});

export type Signature = z.infer<typeof signatureSchema>;
