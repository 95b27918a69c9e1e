import type { z } from 'zod';

import { throwIfCancelled } from '../../core/AppError';
import { createPdfFromImages } from '../../core/operations/createPdfFromImages';
import type { LocalFile } from '../../core/ports/FileStore';
import type { OutputFile } from '../../engine-client/EngineClient';
import { assertInputSize } from '../tools/runToolJob';
import type { ToolJobContext } from '../tools/Tool';

/** The share of the job's progress that preparing the images takes. */
const PREPARATION_SHARE = 0.8;

/** Prepares one image at a time, so that memory holds one decoded photo, and joins them. */
export async function buildImagePdf<Source>(
  job: ToolJobContext<unknown>,
  sources: Source[],
  options: z.input<typeof createPdfFromImages.optionsSchema>,
  prepareImage: (source: Source) => Promise<LocalFile>,
): Promise<OutputFile> {
  const images: LocalFile[] = [];
  for (const source of sources) {
    throwIfCancelled(job.signal);
    images.push(await prepareImage(source));
    assertInputSize(images);
    job.reportProgress((PREPARATION_SHARE * images.length) / sources.length);
  }
  const { outputFiles } = await job.runOperation(createPdfFromImages, options, {
    extraFiles: images,
    onProgress: (fraction) =>
      job.reportProgress(PREPARATION_SHARE + (1 - PREPARATION_SHARE) * fraction),
  });
  return outputFiles[0];
}
