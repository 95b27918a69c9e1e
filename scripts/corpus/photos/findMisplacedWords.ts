import type { Worker } from 'tesseract.js';

import type { PdfOnDisk } from '../pdf/PdfOnDisk';
import { readWordBoxes, runPoppler, type WordBox } from '../pdf/poppler';

const PIXELS_PER_POINT = 3;
const MARGIN_POINTS = 1.5;

/** Returns the words that cannot be read in the part of the page where pdftotext locates them. */
export async function findMisplacedWords(
  pdf: PdfOnDisk,
  words: string[],
  tesseract: Worker,
): Promise<string[]> {
  const boxes = readWordBoxes(pdf);
  const misplacedWords: string[] = [];
  for (const word of words) {
    const box = boxes.find(({ text }) => containsWord(text, word));
    const image = box && renderBox(pdf, box);
    if (!image || !containsWord((await tesseract.recognize(image)).data.text, word)) {
      misplacedWords.push(word);
    }
  }
  return misplacedWords;
}

export function containsWord(text: string, word: string): boolean {
  return text.toLowerCase().includes(word.toLowerCase());
}

function renderBox(pdf: PdfOnDisk, { left, top, right, bottom }: WordBox): Buffer {
  const pointsByOption = {
    '-r': 72,
    '-x': left - MARGIN_POINTS,
    '-y': top - MARGIN_POINTS,
    '-W': right - left + 2 * MARGIN_POINTS,
    '-H': bottom - top + 2 * MARGIN_POINTS,
  };
  const options = Object.entries(pointsByOption).flatMap(([option, points]) => [
    option,
    String(Math.round(points * PIXELS_PER_POINT)),
  ]);
  return runPoppler('pdftoppm', pdf, ['-png', ...options]);
}
