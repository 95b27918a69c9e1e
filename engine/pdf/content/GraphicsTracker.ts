import { PDFDict, PDFNumber } from '@cantoo/pdf-lib';

import { multiplyMatrices, type Matrix } from '../../../src/core/geometry/matrix';
import { lookupItems, lookupNumber } from '../lookups';
import type { ContentEditor } from './ContentEditor';
import { getFontMetrics, MISSING_FONT_METRICS } from './fonts/getFontMetrics';
import { getNumberOperands } from './operators';
import type { ContentOperation } from './parseContent';

const IDENTITY: Matrix = [1, 0, 0, 1, 0, 0];

export const INITIAL_GRAPHICS_STATE = {
  /** The current transformation matrix. */
  ctm: IDENTITY,
  lineWidth: 1,
  font: MISSING_FONT_METRICS,
  fontSize: 1,
  characterSpacing: 0,
  wordSpacing: 0,
  horizontalScalingPercent: 100,
  leading: 0,
  rise: 0,
  renderingMode: 0,
};

export type GraphicsState = typeof INITIAL_GRAPHICS_STATE;

const PARAMETERS_BY_OPERATOR = new Map<string, Exclude<keyof GraphicsState, 'ctm' | 'font'>>([
  ['w', 'lineWidth'],
  ['Tc', 'characterSpacing'],
  ['Tw', 'wordSpacing'],
  ['Tz', 'horizontalScalingPercent'],
  ['TL', 'leading'],
  ['Ts', 'rise'],
  ['Tr', 'renderingMode'],
]);

/** The text since the last positioning operator. Offsets follow the writing direction. */
interface TextRun {
  /** From text space to user space, at offset 0. */
  matrix: Matrix;
  /** Where the next glyph goes in the original content. */
  offset: number;
  /** Where the next glyph would go in the edited content. */
  editedOffset: number;
  /** The offset of the first glyph with an unknown advance. Later offsets are upper bounds. */
  lastExactOffset?: number;
}

/** Follows the parts of the graphics state that say where content is (ISO 32000-2, 8.4, 9.3). */
export class GraphicsTracker {
  state: GraphicsState;
  run: TextRun = { matrix: IDENTITY, offset: 0, editedOffset: 0 };
  private readonly editor: ContentEditor;
  private readonly savedStates: GraphicsState[] = [];

  constructor(editor: ContentEditor, state = INITIAL_GRAPHICS_STATE) {
    this.editor = editor;
    this.state = { ...state };
  }

  /** Does not advance over shown text, which `filterText` does. */
  applyOperation(operation: ContentOperation): void {
    const { state } = this;
    const parameter = PARAMETERS_BY_OPERATOR.get(operation.operator);
    if (parameter) {
      [state[parameter]] = getNumberOperands(operation, 1);
    } else if (operation.operator === 'q') {
      this.savedStates.push({ ...state });
    } else if (operation.operator === 'Q') {
      this.state = this.savedStates.pop() ?? state;
    } else if (operation.operator === 'cm') {
      state.ctm = multiplyMatrices(toMatrix(getNumberOperands(operation, 6)), state.ctm);
    } else if (operation.operator === 'gs') {
      this.applyParameterDictionary(operation);
    } else if (operation.operator === 'Tf') {
      state.font = getFontMetrics(this.editor.lookupResource('Font', operation.operands.at(-2)));
      [state.fontSize] = getNumberOperands(operation, 1);
    } else {
      this.applyTextPositioning(operation);
    }
  }

  private applyParameterDictionary({ operands }: ContentOperation): void {
    const parameters = this.editor.lookupResource('ExtGState', operands.at(-1));
    if (!(parameters instanceof PDFDict)) {
      return;
    }
    this.state.lineWidth = lookupNumber(parameters, 'LW') ?? this.state.lineWidth;
    const [font, fontSize] = lookupItems(parameters, 'Font');
    if (fontSize instanceof PDFNumber) {
      this.state.font = getFontMetrics(font);
      this.state.fontSize = fontSize.asNumber();
    }
  }

  private applyTextPositioning(operation: ContentOperation): void {
    const { state } = this;
    switch (operation.operator) {
      case 'BT':
        return this.startRun(IDENTITY);
      case 'Tm':
        return this.startRun(toMatrix(getNumberOperands(operation, 6)));
      case 'Td':
        return this.startLine(getNumberOperands(operation, 2));
      case 'TD':
        state.leading = -getNumberOperands(operation, 1)[0];
        return this.startLine(getNumberOperands(operation, 2));
      case '"':
        [state.wordSpacing, state.characterSpacing] = getNumberOperands(operation, 3);
        return this.startLine([0, -state.leading]);
      case 'T*':
      case "'":
        return this.startLine([0, -state.leading]);
    }
  }

  private startLine([x, y]: number[]): void {
    this.startRun(multiplyMatrices([1, 0, 0, 1, x, y], this.run.matrix));
  }

  private startRun(matrix: Matrix): void {
    this.run = { matrix, offset: 0, editedOffset: 0 };
  }
}

/** Anything but six numbers gives the identity, which is the default of every /Matrix entry. */
export function toMatrix(numbers: number[]): Matrix {
  const [a, b, c, d, e, f] = numbers;
  return numbers.length === 6 ? [a, b, c, d, e, f] : IDENTITY;
}
