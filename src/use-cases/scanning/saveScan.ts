import { noop } from 'es-toolkit';

import type { Document } from '../../core/entities/Document';
import type { ScanPage } from '../../core/entities/ScanDraft';
import { rectifyImage } from '../../core/operations/rectifyImage';
import type { PageSize } from '../../core/scan/pageLayout';
import type { JobControls } from '../JobControls';
import type { Runtime } from '../Runtime';
import { runToolJob } from '../tools/runToolJob';
import type { Tool } from '../tools/Tool';
import { buildImagePdf } from './buildImagePdf';
import { getRectifyOptions } from './getRectifyOptions';

export interface ScanDetails {
  title: string;
  folderId: string | null;
  pageSize: PageSize;
}

const scanTool: Tool<ScanDetails & { pages: ScanPage[] }> = {
  id: 'imageToPdf',
  async execute(job) {
    const { pages, pageSize, title, folderId } = job.options;
    // An uncropped photo of an ID shows more than the ID, so its true size is unknown.
    const idFormats = pages.map((page) => page.corners && page.idFormat);
    const file = await buildImagePdf(job, pages, { pageSize, idFormats }, async (page) => {
      const { outputFiles } = await job.runOperation(rectifyImage, getRectifyOptions(page), {
        extraFiles: [job.runtime.storage.scanDraft.getPhoto(page)],
        onProgress: noop,
      });
      return outputFiles[0];
    });
    const source = pages.every((page) => page.idFormat) ? 'idScan' : 'scan';
    return {
      outputs: [{ kind: 'newDocument', file, title, folderId, source, ocrStatus: 'pending' }],
      details: undefined,
    };
  },
};

/** Turns the scan draft into a document that waits for OCR. A failure keeps the draft. */
export async function saveScan(
  runtime: Runtime,
  details: ScanDetails,
  controls: JobControls = {},
): Promise<Document> {
  const { scanDraft } = runtime.storage;
  const { pages } = scanDraft.draft.getValue();
  const request = { ...controls, inputIds: [], options: { ...details, pages } };
  const { documents } = await runToolJob(runtime, scanTool, request);
  // The document exists, so reporting a failure here would invite saving it twice.
  await scanDraft.deletePages(pages.map(({ id }) => id)).catch(noop);
  return documents[0];
}
