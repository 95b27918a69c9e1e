import type { Rect } from '../../../../../src/core/geometry/shapes';
import { createElement, toPx, type Style } from '../../html/elements';
import { createOmission } from '../../html/omissions';
import { isErrorValue } from '../formulas/formulaValues';
import {
  CELL_PADDING_PX,
  getInnerWidth,
  INDENT_PX,
  LINE_HEIGHT,
  measureTextWidth,
  measureWrappedHeight,
} from '../measureText';
import type { Cell } from '../Sheet';
import type { PrintedSheet } from './PrintedSheet';
import { toSheetRectStyle } from './sheetRects';

export const CELL_CSS = `
.cells>div{position:absolute;box-sizing:border-box}
.text{display:flex;padding:0 ${CELL_PADDING_PX}px;white-space:pre}
.text>div{flex:none;unicode-bidi:plaintext}`;

type Alignment = 'start' | 'center' | 'end';

const STACKED_ROTATION = 255;
const VERTICAL_ALIGNMENTS: Partial<Record<string, Alignment>> = {
  top: 'start',
  justify: 'start',
  center: 'center',
  distributed: 'center',
};
const RIGHT_TO_LEFT_PATTERN = /^[^\p{L}]*[\p{Script=Arabic}\p{Script=Hebrew}]/u;
// Substitute fonts run wider, so text shrinks this far before it is cut off as it is in Excel.
const MIN_TEXT_SCALE = 0.7;
const WRAPPED_TEXT_SCALES = [1, 0.9, 0.8, MIN_TEXT_SCALE];
const WRAPPED_HEIGHT_TOLERANCE = 1.15;
const ORIGIN_PERCENTAGES = { start: 0, center: 50, end: 100 };

/** Returns where the text sits, relative to the sheet's direction. */
export function getTextAlignment(
  { text, value, storedValue, format, columnIndex }: Cell,
  sheet: PrintedSheet,
): Alignment {
  const { horizontalAlignment } = format;
  const isLogicalOrError = typeof storedValue === 'boolean' || isErrorValue(storedValue);
  if (
    ['center', 'centerContinuous', 'distributed'].includes(horizontalAlignment) ||
    (horizontalAlignment === 'general' && isLogicalOrError)
  ) {
    return 'center';
  }
  const isGeneralText = horizontalAlignment === 'general' && value === undefined;
  const isRight = isGeneralText
    ? RIGHT_TO_LEFT_PATTERN.test(text)
    : ['general', 'right'].includes(horizontalAlignment);
  if (isRight === sheet.isRightToLeft) {
    return 'start';
  }
  // Long text that reads against the sheet's direction would run off the sheet's edge.
  const overflows =
    isGeneralText &&
    !format.isWrapped &&
    measureTextWidth(text, format) > sheet.columns.getSize(columnIndex);
  return overflows ? 'start' : 'end';
}

/** Returns the scale at which the text fits, or undefined where it would become too small. */
function findFittingScale(
  { text, value, format }: Cell,
  rect: Rect,
  isWrapped: boolean,
): number | undefined {
  const width = getInnerWidth(rect.width, format);
  if (isWrapped) {
    return WRAPPED_TEXT_SCALES.find(
      (scale) =>
        measureWrappedHeight(text, format, width / scale) * scale <=
        rect.height * WRAPPED_HEIGHT_TOLERANCE,
    );
  }
  const scale = Math.min(1, width / measureTextWidth(text.trimEnd(), format));
  // A number that is cut off would read as another number.
  return scale >= MIN_TEXT_SCALE || value !== undefined || format.shrinksToFit ? scale : undefined;
}

function getRotationStyle(rotation: number, isWrapped: boolean): Style {
  if (rotation === STACKED_ROTATION) {
    return { writingMode: 'vertical-rl', textOrientation: 'upright' };
  }
  if (rotation === 90 || rotation === 180) {
    return {
      writingMode: 'vertical-rl',
      transform: rotation === 90 ? 'rotate(180deg)' : '',
      ...(isWrapped && { whiteSpace: 'pre-wrap', maxHeight: '100%' }),
    };
  }
  return {
    transform: `rotate(${rotation < 90 ? -rotation : rotation - 90}deg)`,
    alignSelf: 'center',
  };
}

/** Draws a cell's text in `rect`, which includes the empty neighbours that it may run into. */
export function drawCellText(
  cell: Cell,
  rect: Rect,
  style: Style,
  sheet: PrintedSheet,
): HTMLElement {
  if (cell.isPicture) {
    return createElement('div', toSheetRectStyle(rect), [createOmission('picture')]);
  }
  const { format } = cell;
  const isWrapped = format.isWrapped && cell.value === undefined;
  const fittingScale = format.rotation === 0 ? findFittingScale(cell, rect, isWrapped) : 1;
  const scale = fittingScale ?? MIN_TEXT_SCALE;
  const alignment = getTextAlignment(cell, sheet);
  const verticalAlignment =
    isWrapped && !fittingScale ? 'start' : (VERTICAL_ALIGNMENTS[format.verticalAlignment] ?? 'end');
  const originX = Math.abs(ORIGIN_PERCENTAGES[alignment] - (sheet.isRightToLeft ? 100 : 0));
  const contentStyle: Style = {
    ...(isWrapped &&
      format.rotation === 0 && {
        width: `${100 / scale}%`,
        whiteSpace: 'pre-wrap',
        overflowWrap: 'anywhere',
        textAlign: ['left', 'center', 'right'][originX / 50],
      }),
    ...(scale < 1 && {
      transform: `scale(${scale})`,
      transformOrigin: `${originX}% ${ORIGIN_PERCENTAGES[verticalAlignment]}%`,
    }),
    ...(format.rotation !== 0 && getRotationStyle(format.rotation, isWrapped)),
  };

  const nodes = (cell.runs ?? [{ text: cell.text }]).map((run) => {
    const text = isWrapped ? run.text : run.text.replaceAll('\n', ' ');
    return run.style ? createElement('span', run.style, [text]) : text;
  });
  const needsWrapper =
    sheet.isRightToLeft || nodes.length > 1 || Object.keys(contentStyle).length > 0;
  const boxStyle: Style = {
    font: format.cssFont,
    fontVariantLigatures: 'inherit',
    lineHeight: String(LINE_HEIGHT),
    justifyContent: alignment,
    alignItems: verticalAlignment,
    ...style,
    ...(!fittingScale && { overflow: 'hidden' }),
    ...(format.indentLevel > 0 && {
      [alignment === 'end' ? 'paddingInlineEnd' : 'paddingInlineStart']: toPx(
        CELL_PADDING_PX + format.indentLevel * INDENT_PX,
      ),
    }),
  };
  const element = createElement(
    'div',
    toSheetRectStyle(rect),
    needsWrapper ? [createElement('div', contentStyle, nodes)] : nodes,
  );
  element.className = `text ${sheet.styleClasses.getClassName(boxStyle)}`;
  return element;
}
