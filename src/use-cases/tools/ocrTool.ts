import { chunk, noop } from 'es-toolkit';

import { addTextLayer } from '../../core/operations/addTextLayer';
import { findPagesToRecognize } from '../../core/operations/findPagesToRecognize';
import type { OutputFile } from '../../engine-client/EngineClient';
import { toEngineInput } from '../documents/runOnDocuments';
import { OCR_PAGES_PER_BATCH, recognizePages } from '../ocr/recognizePages';
import type { Tool } from './Tool';

export interface OcrDetails {
  inputId: string;
  /** The pages that OCR ran on. */
  pageCount: number;
  addedWordCount: number;
}

/** OCR on demand. Unlike `OcrQueue`, it can ask for passwords, and it commits all pages or none. */
export const ocrTool: Tool<object, OcrDetails> = {
  id: 'ocr',
  async execute({ runtime, documents: [document], signal, reportProgress, runOperation }) {
    const { pages } = (await runOperation(findPagesToRecognize, {}, { onProgress: noop })).result;
    const source = toEngineInput(runtime, document);
    let file: OutputFile | undefined;
    let addedWordCount = 0;
    for (const batch of chunk(pages, OCR_PAGES_PER_BATCH)) {
      // Each batch adds to the output of the one before.
      const input = { ...source, ...file };
      const recognizedPages = await recognizePages(runtime, input, batch, {
        signal,
        onPageDone: (page) => reportProgress((pages.indexOf(page) + 1) / pages.length),
      });
      const overrides = { documents: [], extraFiles: [input], onProgress: noop };
      const { result, outputFiles } = await runOperation(
        addTextLayer,
        { pages: recognizedPages },
        overrides,
      );
      if (file) {
        await runtime.services.fileStore.deleteEntry(file.uri);
      }
      [file] = outputFiles;
      addedWordCount += result.addedWordCount;
    }
    return {
      outputs:
        file && addedWordCount > 0
          ? [{ kind: 'revision', file, document, historyMode: 'amend' }]
          : [],
      details: { inputId: document.id, pageCount: pages.length, addedWordCount },
    };
  },

  afterCommit({ runtime: { storage } }, { documents, details }) {
    const documentId = documents.at(0)?.id ?? details.inputId;
    storage.documents.updateDocument(documentId, { ocrStatus: 'done' }).catch(noop);
  },
};
