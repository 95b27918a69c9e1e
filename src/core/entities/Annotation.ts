/** Annotations live in their PDF. All coordinates and sizes are in view space. */
import * as z from 'zod';

import { hexColorSchema } from '../colors';
import { rotatedBoxSchema } from '../geometry/rotatedBox';
import { DEFAULT_FONT_ID } from './FontAsset';
import { signatureSchema } from './Signature';

export const MAX_TEXT_LENGTH = 2000;

const baseSchema = z.object({
  id: z.string(),
  pageIndex: z.int().nonnegative(),
  color: hexColorSchema.default('#000000'),
});

const strokeSchema = baseSchema.extend({
  kind: z.enum(['ink', 'highlight']),
  /** `[x, y]` pairs. A highlight along a line of text has two. */
  points: z.array(z.tuple([z.number(), z.number()])).min(1),
  width: z.number().positive(),
});

export const textAnnotationSchema = baseSchema.extend({
  ...rotatedBoxSchema.shape,
  kind: z.literal('text'),
  text: z.string().min(1).max(MAX_TEXT_LENGTH),
  fontId: z.string().default(DEFAULT_FONT_ID),
  fontSize: z.number().positive(),
});

const signaturePlacementSchema = baseSchema.extend({
  ...rotatedBoxSchema.shape,
  kind: z.literal('signature'),
  signatureId: z.string(),
  /** A copy, so that the placement outlives the saved signature. */
  svgPath: signatureSchema.shape.svgPath,
});

export const annotationSchema = z.discriminatedUnion('kind', [
  strokeSchema,
  textAnnotationSchema,
  signaturePlacementSchema,
]);

export type Annotation = z.infer<typeof annotationSchema>;
export type Stroke = z.infer<typeof strokeSchema>;
export type TextAnnotation = z.infer<typeof textAnnotationSchema>;
export type SignaturePlacement = z.infer<typeof signaturePlacementSchema>;

/** An annotation that can be moved, resized and rotated. */
export type BoxAnnotation = TextAnnotation | SignaturePlacement;

export function isBoxAnnotation(annotation: Annotation): annotation is BoxAnnotation {
  return annotation.kind === 'text' || annotation.kind === 'signature';
}

export function isStroke(annotation: Annotation): annotation is Stroke {
  return !isBoxAnnotation(annotation);
}

/** A straight highlight is a rectangle. */
export function getLineCap({ kind, points }: Stroke): 'butt' | 'round' {
  return kind === 'highlight' && points.length === 2 ? 'butt' : 'round';
}
