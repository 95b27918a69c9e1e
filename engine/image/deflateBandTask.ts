import { Deflate } from 'fflate';

import { releaseBytes } from '../runtime/releaseBytes';
import type { Task } from '../runtime/tasks/Task';
import { DEFLATE_OPTIONS } from './deflateRaster';

interface Band {
  /** Filtered rows. The task releases them. */
  rows: Uint8Array<ArrayBuffer>;
  isLast: boolean;
}

/** Deflates one band of an image. The chunks of all bands, in order, are one DEFLATE stream. */
export const deflateBandTask: Task<Band, Uint8Array[]> = {
  name: 'deflateBand',
  readsInputFiles: false,
  async run({ rows, isLast }) {
    const chunks: Uint8Array[] = [];
    const deflater = new Deflate(DEFLATE_OPTIONS, (chunk) => chunks.push(chunk));
    deflater.push(rows, isLast);
    if (!isLast) {
      // A sync flush ends on a byte boundary, where the next band can start.
      deflater.flush(true);
    }
    releaseBytes(rows);
    return chunks;
  },
};
