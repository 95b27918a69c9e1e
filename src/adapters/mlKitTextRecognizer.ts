import TextRecognition, {
  TextRecognitionScript,
  type TextElement,
} from '@react-native-ml-kit/text-recognition';

import { mapCorners } from '../core/geometry/quadrilateral';
import type { Size } from '../core/geometry/shapes';
import { getLanguageScript, ocrLanguageSchema } from '../core/ocr/ocrLanguages';
import type { TextRecognizer } from '../core/ports/TextRecognizer';
import { FULL_FRAME_CORNERS, toCorners, type Corners } from '../core/scan/corners';

/** ML Kit's bundled models. Each also reads Latin. */
const MODELS_BY_SCRIPT = new Map([
  ['Latn', TextRecognitionScript.LATIN],
  ['Deva', TextRecognitionScript.DEVANAGARI],
  ['Hans', TextRecognitionScript.CHINESE],
  ['Hant', TextRecognitionScript.CHINESE],
  ['Jpan', TextRecognitionScript.JAPANESE],
  ['Kore', TextRecognitionScript.KOREAN],
]);

/** OCR on Android. plugins/withoutMlKitMetrics.js removes the library's reporting to Google. */
export const mlKitTextRecognizer: TextRecognizer = {
  listLanguages: async () =>
    ocrLanguageSchema.options.filter((language) =>
      MODELS_BY_SCRIPT.has(getLanguageScript(language)),
    ),

  async recognizeText(image, language) {
    const model = MODELS_BY_SCRIPT.get(getLanguageScript(language));
    const { blocks } = await TextRecognition.recognize(image.uri, model);
    return blocks
      .flatMap((block) => block.lines)
      .flatMap((line) => {
        const words = line.elements.flatMap((element) => {
          const corners = getCorners(element, image);
          return corners ? { text: element.text, corners } : [];
        });
        const corners = getCorners(line, image);
        return corners ? { corners, words } : [];
      });
  },
};

/** Both kinds of geometry are optional on Android. */
function getCorners({ cornerPoints, frame }: TextElement, imageSize: Size): Corners | undefined {
  if (cornerPoints) {
    return toCorners([...cornerPoints], imageSize);
  }
  if (!frame) {
    return undefined;
  }
  const outline = mapCorners(FULL_FRAME_CORNERS, ([x, y]) => ({
    x: frame.left + x * frame.width,
    y: frame.top + y * frame.height,
  }));
  return toCorners(outline, imageSize);
}
