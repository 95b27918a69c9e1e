import type { Rect } from './shapes';

export function scaleRect({ x, y, width, height }: Rect, scaleX: number, scaleY = scaleX): Rect {
  return { x: x * scaleX, y: y * scaleY, width: width * scaleX, height: height * scaleY };
}
