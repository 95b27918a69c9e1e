import * as z from 'zod';

export const pointSchema = z.object({ x: z.number(), y: z.number() });
export const sizeSchema = z.object({ width: z.number(), height: z.number() });

/** `x` and `y` are the corner with the smallest coordinates. */
export const rectSchema = pointSchema.extend(sizeSchema.shape);

export type Point = z.infer<typeof pointSchema>;
export type Size = z.infer<typeof sizeSchema>;
export type Rect = z.infer<typeof rectSchema>;

/** Returns the largest size with the aspect ratio of `content` that fits in `bounds`. */
export function fitSize(content: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / content.width, bounds.height / content.height);
  return { width: content.width * scale, height: content.height * scale };
}
