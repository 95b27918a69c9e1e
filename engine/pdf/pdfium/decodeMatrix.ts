import type { Matrix } from '../../../src/core/geometry/matrix';
import type { Pdfium } from './loadPdfium';

export const MATRIX_STRUCT_BYTES = 24;

/** Decodes the FS_MATRIX at `pointer`. */
export function decodeMatrix({ pdfium }: Pdfium, pointer: number): Matrix {
  const readFloat = (index: number): number => pdfium.HEAPF32[pointer / 4 + index];
  return [readFloat(0), readFloat(1), readFloat(2), readFloat(3), readFloat(4), readFloat(5)];
}
