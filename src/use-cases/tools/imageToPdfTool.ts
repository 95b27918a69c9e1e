import { clamp } from 'es-toolkit';

import { MAX_CANVAS_PIXELS } from '../../core/limits';
import type { LocalFile } from '../../core/ports/FileStore';
import type { PageSize } from '../../core/scan/pageLayout';
import { buildImagePdf } from '../scanning/buildImagePdf';
import type { Tool } from './Tool';

// An A4 page at 300 and at 200 dots per inch.
const PRINT_PIXEL_COUNT = 8_700_000;
const MIN_PIXEL_COUNT = 3_870_000;
/** Shared between the photos, so that a hundred of them stay within the size limit of a job. */
const TOTAL_PIXEL_COUNT = 400_000_000;

interface ImageToPdfOptions {
  /** In page order. The caller deletes them. */
  photos: LocalFile[];
  pageSize: PageSize;
  title: string;
  folderId: string | null;
}

export const imageToPdfTool: Tool<ImageToPdfOptions> = {
  id: 'imageToPdf',
  async execute(job) {
    const { photos, pageSize, title, folderId } = job.options;
    const { imageScaler, fileStore, createId } = job.runtime.services;
    const usefulPixelCount = pageSize === 'fit' ? MAX_CANVAS_PIXELS : PRINT_PIXEL_COUNT;
    const maxPixelCount = clamp(
      TOTAL_PIXEL_COUNT / photos.length,
      MIN_PIXEL_COUNT,
      usefulPixelCount,
    );

    const file = await buildImagePdf(job, photos, { pageSize }, async (photo) => {
      const image = await imageScaler.scaleImage(photo, maxPixelCount);
      const uri = job.tempDirectoryUri + createId();
      await fileStore.moveFile(image.uri, uri);
      return { ...image, uri };
    });
    return {
      outputs: [
        { kind: 'newDocument', file, title, folderId, source: 'convert', ocrStatus: 'pending' },
      ],
      details: undefined,
    };
  },
};
