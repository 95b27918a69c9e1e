import type { Size } from '../geometry/shapes';

const MAX_ICON_SIZE_PX = 32;
const MAX_RULE_THICKNESS_PX = 4;

/** Whether an image is as small as a bullet or an icon, or as thin as a rule. */
export function isDecoration({ width, height }: Size): boolean {
  return (
    Math.max(width, height) <= MAX_ICON_SIZE_PX || Math.min(width, height) <= MAX_RULE_THICKNESS_PX
  );
}
