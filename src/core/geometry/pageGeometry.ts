/**
 * The one conversion between the two coordinate systems of a page.
 *
 * - View space is the page as a reader displays it: points (1/72 inch) from the top-left corner,
 *   with y pointing down. Screens and operation options use it.
 * - PDF space is the page's default user space: before /Rotate and /UserUnit, with y pointing up.
 */
import { invertMatrix, type Matrix } from './matrix';
import { normalizeDegrees } from './rotatedBox';
import type { Rect, Size } from './shapes';

const ROTATIONS = [0, 90, 180, 270] as const;

/** Clockwise, in degrees. */
export type Rotation = (typeof ROTATIONS)[number];

export interface PageGeometry {
  /** The intersection of CropBox and MediaBox, in PDF space. */
  visibleBox: Rect;
  rotation: Rotation;
  userUnit: number;
}

/** Maps any multiple of 90 into 0-270. Readers ignore every other angle. */
export function normalizeRotation(degrees: number): Rotation {
  return ROTATIONS.find((rotation) => rotation === normalizeDegrees(degrees)) ?? 0;
}

export function getViewSize({ visibleBox, rotation, userUnit }: PageGeometry): Size {
  const width = visibleBox.width * userUnit;
  const height = visibleBox.height * userUnit;
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

export function getViewToPdfMatrix({ visibleBox, rotation, userUnit }: PageGeometry): Matrix {
  const scale = 1 / userUnit;
  const left = visibleBox.x;
  const bottom = visibleBox.y;
  const right = left + visibleBox.width;
  const top = bottom + visibleBox.height;
  const matrixByRotation: Record<Rotation, Matrix> = {
    0: [scale, 0, 0, -scale, left, top],
    90: [0, scale, scale, 0, left, bottom],
    180: [-scale, 0, 0, scale, right, bottom],
    270: [0, -scale, -scale, 0, right, top],
  };
  return matrixByRotation[rotation];
}

export function getPdfToViewMatrix(geometry: PageGeometry): Matrix {
  return invertMatrix(getViewToPdfMatrix(geometry));
}
