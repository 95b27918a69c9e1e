import { memoize } from 'es-toolkit';
import { createWorker, OEM } from 'tesseract.js';

import type { TextRecognizer } from '../../../src/core/ports/TextRecognizer';
import { toRecognizedLines } from '../../toRecognizedLines';

// Without these paths tesseract.js downloads its code and data from a CDN.
const WORKER_OPTIONS = {
  workerPath: '/tesseract/worker.min.js',
  corePath: '/tesseract/tesseract-core-simd-lstm.wasm.js',
  langPath: '/tesseract',
  cacheMethod: 'none',
};

const startWorker = memoize((model: string) => createWorker(model, OEM.LSTM_ONLY, WORKER_OPTIONS));

export const tesseractTextRecognizer: TextRecognizer = {
  listLanguages: async () => ['en', 'es'],

  async recognizeText(image, language) {
    const worker = await startWorker(language === 'es' ? 'spa' : 'eng');
    const { data } = await worker.recognize(image.uri, {}, { blocks: true });
    return toRecognizedLines(data, image);
  },
};
