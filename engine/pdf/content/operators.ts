/** The operator categories of ISO 32000-2, table 50. */
import { PDFNumber } from '@cantoo/pdf-lib';

import type { ContentOperation } from './parseContent';

export const PATH_CONSTRUCTION_OPERATORS = new Set(['m', 'l', 'c', 'v', 'y', 'h', 're']);
export const CLIPPING_OPERATORS = new Set(['W', 'W*']);
export const STROKING_OPERATORS = new Set(['S', 's', 'B', 'B*', 'b', 'b*']);
const PATH_PAINTING_OPERATORS = [...STROKING_OPERATORS, 'f', 'F', 'f*'];
export const PATH_ENDING_OPERATORS = new Set([...PATH_PAINTING_OPERATORS, 'n']);
export const TEXT_SHOWING_OPERATORS = new Set(['Tj', 'TJ', "'", '"']);
export const PAINTING_OPERATORS = new Set([
  ...PATH_PAINTING_OPERATORS,
  ...TEXT_SHOWING_OPERATORS,
  'Do',
  'BI',
  'sh',
]);

/** Returns the last `count` operands. As in viewers, a missing or invalid one counts as 0. */
export function getNumberOperands({ operands }: ContentOperation, count: number): number[] {
  const numbers: number[] = [];
  for (let index = -count; index < 0; index += 1) {
    const operand = operands.at(index);
    numbers.push(operand instanceof PDFNumber ? operand.asNumber() : 0);
  }
  return numbers;
}
