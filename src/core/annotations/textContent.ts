import { round } from 'es-toolkit';
import * as z from 'zod';

import { textAnnotationSchema, type TextAnnotation } from '../entities/Annotation';

// Keeps the widest line, which is exactly as wide as its box, from wrapping after rounding.
const WRAP_TOLERANCE_EM = 0.02;

/** What determines the look of a text annotation at any position, angle and size. */
export const textContentSchema = textAnnotationSchema
  .pick({ text: true, fontId: true, color: true })
  .extend({ maxWidthEm: z.number().positive() });

export type TextContent = z.infer<typeof textContentSchema>;

export function getTextContent(annotation: TextAnnotation): TextContent {
  const { text, fontId, color, width, fontSize } = annotation;
  return { text, fontId, color, maxWidthEm: round(width / fontSize + WRAP_TOLERANCE_EM, 2) };
}

export function isSameTextContent(first: TextContent, second: TextContent): boolean {
  return (
    first.text === second.text &&
    first.fontId === second.fontId &&
    first.color.toLowerCase() === second.color.toLowerCase() &&
    Math.abs(first.maxWidthEm - second.maxWidthEm) < WRAP_TOLERANCE_EM
  );
}
