import type { Worker } from 'tesseract.js';

import { runProgram } from '../../runProgram';
import type { PdfOnDisk } from '../pdf/PdfOnDisk';

const WORD_PATTERN = /<word xMin="(.+?)" yMin="(.+?)" xMax="(.+?)" yMax="(.+?)">(.*?)<\/word>/g;
const PIXELS_PER_POINT = 3;
const MARGIN_POINTS = 1.5;

/** Returns the words that cannot be read in the part of the page where pdftotext locates them. */
export async function findMisplacedWords(
  { filePath }: PdfOnDisk,
  words: string[],
  tesseract: Worker,
): Promise<string[]> {
  const markup = runProgram('pdftotext', ['-bbox', filePath, '-']).stdout.toString();
  const matches = [...markup.matchAll(WORD_PATTERN)];
  const misplacedWords: string[] = [];
  for (const word of words) {
    const match = matches.find((candidate) => containsWord(candidate[5], word));
    const image = match && renderBox(filePath, match.slice(1, 5).map(Number));
    if (!image || !containsWord((await tesseract.recognize(image)).data.text, word)) {
      misplacedWords.push(word);
    }
  }
  return misplacedWords;
}

export function containsWord(text: string, word: string): boolean {
  return text.toLowerCase().includes(word.toLowerCase());
}

function renderBox(filePath: string, [left, top, right, bottom]: number[]): Buffer {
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
  return runProgram('pdftoppm', ['-png', ...options, filePath]).stdout;
}
