import { uniq } from 'es-toolkit';

import { requireVisionOcr } from '../../modules/vision-ocr';
import { mapCorners } from '../core/geometry/quadrilateral';
import { findOcrLanguage } from '../core/ocr/ocrLanguages';
import type { TextRecognizer } from '../core/ports/TextRecognizer';
import type { Corners } from '../core/scan/corners';

/** Vision pairs any language with English, which appears on documents in all of them. */
const SECONDARY_LANGUAGE_TAG = 'en-US';

/** OCR on iOS, with the system's Vision framework. */
export const visionTextRecognizer: TextRecognizer = {
  async listLanguages() {
    const languageTags = await requireVisionOcr().listLanguages();
    return uniq(languageTags.flatMap((tag) => findOcrLanguage(tag) ?? []));
  },

  async recognizeText({ uri }, language) {
    const vision = requireVisionOcr();
    const tags = (await vision.listLanguages()).filter((tag) => findOcrLanguage(tag) === language);
    const lines = await vision.recognizeText(uri, uniq([...tags, SECONDARY_LANGUAGE_TAG]));
    return lines.map((line) => ({
      corners: flipVertically(line.corners),
      words: line.words.map(({ text, corners }) => ({ text, corners: flipVertically(corners) })),
    }));
  },
};

function flipVertically(corners: Corners): Corners {
  return mapCorners(corners, ([x, y]) => [x, 1 - y]);
}
