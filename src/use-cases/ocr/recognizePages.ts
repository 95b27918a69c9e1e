import { AppError } from '../../core/AppError';
import { rejectOnAbort } from '../../core/async/rejectOnAbort';
import type { EngineInputFile } from '../../core/engine/protocol';
import { getOcrImageWidthPx } from '../../core/ocr/getOcrImageWidthPx';
import { resolveOcrLanguage } from '../../core/ocr/ocrLanguages';
import type { RecognizedLine } from '../../core/ocr/RecognizedLine';
import type { RecognizedPage } from '../../core/operations/addTextLayer';
import type { PageToRecognize } from '../../core/operations/findPagesToRecognize';
import { renderPages } from '../../core/operations/renderPages';
import type { DocumentRuntime } from '../Runtime';

/** Bounds the size of the message that carries recognized words to the engine. */
export const OCR_PAGES_PER_BATCH = 20;

interface RecognitionControls {
  isBackground?: boolean;
  signal?: AbortSignal;
  onPageDone: (page: PageToRecognize) => void;
}

/** Runs OCR on one page after another, with one page image on the disk at a time. */
export async function recognizePages(
  runtime: DocumentRuntime,
  file: EngineInputFile,
  pages: PageToRecognize[],
  controls: RecognitionControls,
): Promise<RecognizedPage[]> {
  const recognizedPages: RecognizedPage[] = [];
  for (const page of pages) {
    const lines = await recognizePage(runtime, file, page, controls);
    recognizedPages.push({ pageIndex: page.pageIndex, lines });
    controls.onPageDone(page);
  }
  return recognizedPages;
}

async function recognizePage(
  runtime: DocumentRuntime,
  file: EngineInputFile,
  { pageIndex, aspectRatio }: PageToRecognize,
  { isBackground, signal }: RecognitionControls,
): Promise<RecognizedLine[]> {
  const { textRecognizer, systemSettings } = runtime.services;
  const language = resolveOcrLanguage(
    runtime.storage.settings.getValue().ocrLanguage,
    systemSettings.getLocale().languageTag,
    await textRecognizer.listLanguages(),
  );
  return runtime.storage.files.withTempDirectory(async (outputDirectoryUri) => {
    const { result, outputFiles } = await runtime.engine.run(renderPages, {
      inputFiles: [file],
      options: {
        pageIndexes: [pageIndex],
        widthPx: getOcrImageWidthPx(aspectRatio),
        // The text of annotations and fields would stay in the layer after their removal.
        isContentOnly: true,
      },
      thread: 'job',
      outputDirectoryUri,
      isBackground,
      signal,
    });
    const [{ widthPx, heightPx }] = result.pages;
    const recognition = textRecognizer
      .recognizeText({ ...outputFiles[0], width: widthPx, height: heightPx }, language)
      .catch((error: unknown) => {
        throw new AppError('ocrFailed', String(error), { pageNumber: pageIndex + 1 });
      });
    return rejectOnAbort(recognition, signal);
  });
}
