import { minBy } from 'es-toolkit';

import { transformRect } from '../../../../src/core/geometry/matrix';
import { readRect } from '../../../pdf/pdfium/pageRects';
import type { PdfiumDocument, PdfiumPage } from '../../../pdf/pdfium/PdfiumDocument';
import { withTextPage } from '../../../pdf/pdfium/readPageText';
import { toVisualOrder } from '../bidiOrder';
import { containsCenter, getCenter, getHeight, getWidth, toBox, type Box } from '../Box';
import { RIGHT_TO_LEFT_PATTERN } from '../textPatterns';
import { REGULAR_STYLE, type PageContent, type Word } from './PageContent';
import { readAnnotations } from './readAnnotations';
import { readShapes } from './readShapes';
import { readWords } from './readWords';

const ANNOTATION_FONT_SIZE = 10;
const MEAN_CHARACTER_WIDTH_EM = 0.5;
const MAX_BULLET_DISTANCE_EM = 1.5;
const MAX_BULLET_SIZE_EM = 0.5;
// More dots than this are a chart or a pattern.
const MAX_BULLET_COUNT = 200;

/** Reads what layout analysis needs of the visible part of a page. */
export function readLayoutInput(document: PdfiumDocument, page: PdfiumPage): PageContent {
  const { pdfium, handle } = page;
  const { words, pdfToLayout } = withTextPage(page, (textPage) => readWords(page, textPage));
  const pageRect = readRect(pdfium, (pointer) => pdfium.FPDF_GetPageBoundingBox(handle, pointer));
  const box = toBox(transformRect(pdfToLayout, pageRect));
  const { rulings, dots } = readShapes(page, pdfToLayout);
  const { links, texts } = readAnnotations(document, page, pdfToLayout);
  for (const word of words) {
    word.url = links.find((link) => containsCenter(link.box, word))?.url;
  }
  const allWords = [
    ...words,
    ...texts.map((annotation) => createAnnotationWord(annotation.text, annotation.box, words)),
    ...(dots.length > MAX_BULLET_COUNT ? [] : dots.flatMap((dot) => toBullet(dot, words) ?? [])),
  ];
  return {
    box,
    rulings,
    words: allWords.filter(
      (word) => word.text !== '' && word.fontSize > 0 && containsCenter(box, word),
    ),
  };
}

/** The text counts as painted with the nearest word, which is usually its label. */
function createAnnotationWord(text: string, box: Box, words: Word[]): Word {
  const label = minBy(words, (word) => Math.hypot(word.right - box.left, word.top - box.top));
  const fontSize = Math.min(label?.fontSize ?? Infinity, ANNOTATION_FONT_SIZE, getHeight(box));
  const top = Math.min(getCenter(box).y - fontSize / 2, box.top + fontSize);
  return {
    left: box.left,
    top,
    right: Math.min(box.right, box.left + text.length * MEAN_CHARACTER_WIDTH_EM * fontSize),
    bottom: top + fontSize,
    text: toVisualOrder(text),
    fontSize,
    style: REGULAR_STYLE,
    url: undefined,
    paintIndex: label?.paintIndex ?? 0,
    isPositioned: true,
    isUpright: true,
    isRightToLeft: RIGHT_TO_LEFT_PATTERN.test(text),
  };
}

/** A dot is a bullet when text follows it closely and none precedes it. */
function toBullet(dot: Box, words: Word[]): Word | undefined {
  const { y } = getCenter(dot);
  const neighbors = words.filter(({ left, top, right, bottom, fontSize }) => {
    const distance = Math.max(left - dot.right, dot.left - right);
    return y > top && y < bottom && distance < MAX_BULLET_DISTANCE_EM * fontSize;
  });
  const word = minBy(neighbors, ({ left }) => left);
  if (!word || word.left < dot.right || getWidth(dot) > MAX_BULLET_SIZE_EM * word.fontSize) {
    return undefined;
  }
  return {
    ...word,
    left: dot.left,
    right: dot.right,
    text: '•',
    url: undefined,
    isRightToLeft: false,
  };
}
