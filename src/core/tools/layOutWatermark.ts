import { range } from 'es-toolkit';
import * as z from 'zod';

import type { Point, Size } from '../geometry/shapes';

/** Where each position puts the mark, in fractions of the free space around it. */
const ANCHORS = {
  center: { x: 0.5, y: 0.5 },
  topLeft: { x: 0, y: 0 },
  top: { x: 0.5, y: 0 },
  topRight: { x: 1, y: 0 },
  bottomLeft: { x: 0, y: 1 },
  bottom: { x: 0.5, y: 1 },
  bottomRight: { x: 1, y: 1 },
};

// Fractions of the page's shorter and longer side. The gap bounds the number of tiles.
const MARGIN_RATIO = 0.04;
const TILE_GAP_RATIO = 0.06;

export const watermarkLayoutSchema = z.object({
  position: z
    .enum(['center', 'tiled', 'topLeft', 'top', 'topRight', 'bottomLeft', 'bottom', 'bottomRight'])
    .default('center'),
  /** Counterclockwise. */
  rotationDeg: z.number().min(-360).max(360).default(45),
  /** 1 is the largest size at which the rotated mark fits inside the page's margins. */
  scale: z.number().min(0.05).max(1).default(0.8),
});

export type WatermarkLayout = z.infer<typeof watermarkLayoutSchema>;

export interface WatermarkPlacement {
  /** Before rotation. */
  size: Size;
  /** One per copy of the mark, from the page's top-left corner. */
  centers: Point[];
}

/** The one layout of both the preview and the PDF. Only the proportions of `markSize` count. */
export function layOutWatermark(
  pageSize: Size,
  markSize: Size,
  { position, rotationDeg, scale }: WatermarkLayout,
): WatermarkPlacement {
  const angle = (rotationDeg * Math.PI) / 180;
  const [cosine, sine] = [Math.abs(Math.cos(angle)), Math.abs(Math.sin(angle))];
  const rotatedWidth = markSize.width * cosine + markSize.height * sine;
  const rotatedHeight = markSize.width * sine + markSize.height * cosine;
  const margin = MARGIN_RATIO * Math.min(pageSize.width, pageSize.height);
  const area = { width: pageSize.width - 2 * margin, height: pageSize.height - 2 * margin };
  const factor = scale * Math.min(area.width / rotatedWidth, area.height / rotatedHeight);
  const size = { width: markSize.width * factor, height: markSize.height * factor };
  const bounds = { width: rotatedWidth * factor, height: rotatedHeight * factor };
  if (position === 'tiled') {
    return { size, centers: getTileCenters(pageSize, size, bounds, angle) };
  }
  const x = margin + bounds.width / 2 + ANCHORS[position].x * (area.width - bounds.width);
  const y = margin + bounds.height / 2 + ANCHORS[position].y * (area.height - bounds.height);
  return { size, centers: [{ x, y }] };
}

/** Covers the page with rows that run along the mark, each shifted by half a tile. */
function getTileCenters(pageSize: Size, size: Size, bounds: Size, angle: number): Point[] {
  const gap = TILE_GAP_RATIO * Math.max(pageSize.width, pageSize.height);
  const columnStep = size.width + gap;
  const rowStep = size.height + gap;
  const radius = Math.hypot(pageSize.width, pageSize.height) / 2;
  const lastColumn = Math.ceil(radius / columnStep);
  const lastRow = Math.ceil(radius / rowStep);
  const centers: Point[] = [];
  for (const row of range(-lastRow, lastRow + 1)) {
    for (const column of range(-lastColumn - 1, lastColumn + 1)) {
      const columnOffset = (column + Math.abs(row % 2) / 2) * columnStep;
      const x = columnOffset * Math.cos(angle) + row * rowStep * Math.sin(angle);
      const y = row * rowStep * Math.cos(angle) - columnOffset * Math.sin(angle);
      const isVisible =
        2 * Math.abs(x) < pageSize.width + bounds.width &&
        2 * Math.abs(y) < pageSize.height + bounds.height;
      if (isVisible) {
        centers.push({ x: pageSize.width / 2 + x, y: pageSize.height / 2 + y });
      }
    }
  }
  return centers;
}
