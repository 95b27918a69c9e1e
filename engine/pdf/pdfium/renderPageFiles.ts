import { limitAsync, sum } from 'es-toolkit';

import type { Size } from '../../../src/core/geometry/shapes';
import type { ImageEncoding } from '../../runtime/ImageCodec';
import type { OperationContext, TaskContext } from '../../runtime/OperationContext';
import { releaseBytes } from '../../runtime/releaseBytes';
import { runTasks } from '../../runtime/tasks/runTasks';
import type { Task } from '../../runtime/tasks/Task';
import { openWithPdfium } from './openWithPdfium';
import { renderPage, type RenderOptions } from './renderPage';

// About 0.1 s of work: 20 thumbnails, or three pages at 150 dpi.
const MIN_TOTAL_WIDTH_PER_THREAD_PX = 4000;
// Bounds the pixels in memory: three threads at 150 dpi, and one at 300 dpi.
const MAX_CONCURRENT_WIDTH_PX = 4000;

export interface PageFileRequest extends RenderOptions {
  pageIndex: number;
  encoding: ImageEncoding;
}

export interface PageFile extends Size {
  pageIndex: number;
  bytes: Uint8Array<ArrayBuffer>;
}

export const renderPageFileTask: Task<PageFileRequest, PageFile> = {
  name: 'renderPageFile',
  // Each page in progress holds its pixels, so a thread finishes one before it starts the next.
  run: limitAsync(async (request: PageFileRequest, context: TaskContext) => {
    const { pageIndex, encoding } = request;
    const document = await openWithPdfium(context.getInputFile(), context);
    const image = await renderPage(document, pageIndex, request, context);
    const bytes = await context.imageCodec.encodePixels(image, encoding);
    releaseBytes(image.data);
    return { pageIndex, width: image.width, height: image.height, bytes };
  }, 1),
};

/** Renders pages of the first input file, and yields one image file per request, in order. */
export function renderPageFiles(
  requests: PageFileRequest[],
  context: OperationContext,
): AsyncGenerator<PageFile> {
  const widths = requests.map(({ widthPx }) => widthPx);
  const maxThreadCount = Math.min(
    sum(widths) / MIN_TOTAL_WIDTH_PER_THREAD_PX,
    MAX_CONCURRENT_WIDTH_PX / Math.max(...widths),
  );
  return runTasks(renderPageFileTask, requests, context, maxThreadCount);
}
