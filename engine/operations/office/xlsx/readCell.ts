import { parseDate } from 'numfmt';

import { decodeSymbols } from '../html/fonts';
import { formatValue } from '../package/numberFormats';
import {
  getChild,
  getChildren,
  getNumber,
  getString,
  parseNumber,
  type OptionalElement,
} from '../package/xml';
import type { FormulaValue } from './formulas/formulaValues';
import type { Cell, TextRun } from './Sheet';
import type { Palette } from './styles/Palette';
import { readFontStyle } from './styles/readStyles';
import type { Workbook } from './Workbook';

// Excel's limits on what a cell holds, and on what it shows in one line.
const MAX_TEXT_LENGTH = 32_767;
const MAX_UNWRAPPED_TEXT_LENGTH = 1024;

/** Characters that XML cannot hold are stored as in "_x000D_". */
function readText(parent: OptionalElement, localName: string): string {
  const text = getChild(parent, localName)?.textContent ?? '';
  return text
    .replace(/_x([\dA-F]{4})_/g, (_, hex: string) => String.fromCharCode(Number.parseInt(hex, 16)))
    .replaceAll('\r', '');
}

/** Reads a shared or inline string. */
export function readTextRuns(item: OptionalElement, palette: Palette): TextRun[] {
  const runs = getChildren(item, 'r').map((run) => {
    const font = getChild(run, 'rPr');
    return {
      text: decodeSymbols(readText(run, 't'), getString(getChild(font, 'rFont'), 'val') ?? ''),
      style: font && { fontWeight: 'normal', fontStyle: 'normal', ...readFontStyle(font, palette) },
    };
  });
  return runs.length > 0 ? runs : [{ text: readText(item, 't') }];
}

function readContent(element: Element, workbook: Workbook): number | TextRun[] {
  const storedValue = readText(element, 'v');
  switch (getString(element, 't')) {
    case 's':
      return workbook.sharedStrings.at(parseNumber(storedValue) ?? Infinity) ?? [];
    case 'inlineStr':
      return readTextRuns(getChild(element, 'is'), workbook.palette);
    case 'b':
      return [{ text: storedValue === '1' ? 'TRUE' : 'FALSE' }];
    case 'd':
      return (
        parseDate(storedValue.replace('T', ' ').replace('Z', ''))?.value ?? [{ text: storedValue }]
      );
    case 'str':
    case 'e':
      return [{ text: storedValue }];
    default: {
      // A formula that no spreadsheet has calculated yet is shown, not left blank.
      const formula = readText(element, 'f');
      return parseNumber(storedValue) ?? [{ text: formula && `=${formula}` }];
    }
  }
}

function toStoredValue(cellType: string | undefined, text: string): FormulaValue {
  if (cellType === 'b') {
    return text === 'TRUE';
  }
  if (cellType === 'e') {
    return NaN;
  }
  // A formula that returns "" does not leave its cell blank.
  return text === '' && cellType !== 'str' ? undefined : text;
}

/** Reads a cell with the value that was saved for it: formulas are not recalculated. */
export function readCell(
  element: Element,
  rowIndex: number,
  columnIndex: number,
  workbook: Workbook,
): Cell {
  const { cellFormats, usesEpoch1904 } = workbook;
  const format = cellFormats.at(getNumber(element, 's') ?? 0) ?? cellFormats[0];
  const content = readContent(element, workbook);
  if (typeof content === 'number') {
    return {
      rowIndex,
      columnIndex,
      format,
      value: content,
      storedValue: content,
      ...formatValue(content, format.numberFormat, usesEpoch1904),
    };
  }
  const maxLength = format.isWrapped ? MAX_TEXT_LENGTH : MAX_UNWRAPPED_TEXT_LENGTH;
  const plainText = decodeSymbols(
    content.map((run) => run.text.slice(0, maxLength)).join(''),
    format.fontName,
  );
  const text = plainText && formatValue(plainText, format.numberFormat, usesEpoch1904).text;
  return {
    rowIndex,
    columnIndex,
    format,
    value: undefined,
    storedValue: toStoredValue(getString(element, 't'), plainText),
    text,
    // Such a cell holds an error for older versions, and the index of its real value.
    isPicture: getString(element, 't') === 'e' && element.hasAttribute('vm'),
    runs: content.some((run) => run.style) ? content : undefined,
  };
}
