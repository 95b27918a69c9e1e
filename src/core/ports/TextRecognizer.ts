import type { OcrLanguage } from '../ocr/ocrLanguages';
import type { RecognizedLine } from '../ocr/RecognizedLine';
import type { ImageFile } from './ImageScaler';

/** OCR on the device. */
export interface TextRecognizer {
  listLanguages(): Promise<OcrLanguage[]>;
  /** Returns the lines in reading order. `language` is one of `listLanguages`. */
  recognizeText(image: ImageFile, language: OcrLanguage): Promise<RecognizedLine[]>;
}
