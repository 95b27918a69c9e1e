import type { Document } from '../../core/entities/Document';
import type { Rect } from '../../core/geometry/shapes';
import { renderPages } from '../../core/operations/renderPages';
import type { DocumentRuntime } from '../Runtime';
import { toEngineInput } from './runOnDocuments';

export interface PageImageRequest {
  pageIndex: number;
  widthPx: number;
  /** The part of the page to render, in fractions of its width and height. */
  region?: Rect;
  hiddenAnnotationIds?: string[];
}

export interface PageImage {
  /** A `data:` URI, so that no page of a protected document reaches the disk. */
  uri: string;
  widthPx: number;
  heightPx: number;
}

/** Never prompts: throws `passwordRequired` for a locked document. */
export async function renderPageImage(
  runtime: DocumentRuntime,
  document: Document,
  { pageIndex, ...options }: PageImageRequest,
  signal?: AbortSignal,
): Promise<PageImage> {
  const { result, outputFiles } = await runtime.engine.run(renderPages, {
    inputFiles: [toEngineInput(runtime, document)],
    options: { pageIndexes: [pageIndex], ...options },
    signal,
  });
  return { ...result.pages[0], uri: outputFiles[0].uri };
}
