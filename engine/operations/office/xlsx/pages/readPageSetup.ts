import { clamp } from 'es-toolkit';

import type { Size } from '../../../../../src/core/geometry/shapes';
import { PAPER_SIZES_PX, PX_PER_INCH } from '../../package/units';
import { getBoolean, getChild, getChildren, getNumber, getString } from '../../package/xml';
import {
  MAX_COLUMN_INDEX,
  MAX_ROW_INDEX,
  parseQualifiedRanges,
  type CellRange,
} from '../cellRanges';
import type { Sheet } from '../Sheet';
import type { Workbook } from '../Workbook';

/** Lengths are in pixels. */
export interface PageSetup {
  /** In portrait orientation. */
  paperSize: Size;
  orientation: string | undefined;
  margins: Record<'top' | 'right' | 'bottom' | 'left' | 'header' | 'footer', number>;
  /** The most pages across and down. 0 means as many as needed. */
  fitToPages: { across: number; down: number } | undefined;
  scale: number;
  printAreas: CellRange[];
  titleRows: CellRange | undefined;
  titleColumns: CellRange | undefined;
  /** The indexes that start a new page. */
  rowBreaks: Set<number>;
  columnBreaks: Set<number>;
  isOrderedAcross: boolean;
  hasGridlines: boolean;
  isCenteredHorizontally: boolean;
  isCenteredVertically: boolean;
}

// ECMA-376, 18.3.1.63.
const PAPER_NAMES_BY_CODE: Partial<Record<number, keyof typeof PAPER_SIZES_PX>> = {
  1: 'letter',
  3: 'tabloid',
  5: 'legal',
  8: 'a3',
  9: 'a4',
  11: 'a5',
  12: 'b4',
  13: 'b5',
  17: 'tabloid',
};
const MAX_MARGIN_INCHES = 2.5;

function readDefinedRanges(name: string, sheet: Sheet, workbook: Workbook): CellRange[] {
  return getChildren(getChild(workbook.root, 'definedNames'))
    .filter(
      (definition) =>
        getString(definition, 'name') === name && !definition.textContent.includes('OFFSET('),
    )
    .flatMap((definition) => parseQualifiedRanges(definition.textContent))
    .filter(({ sheetName }) => sheetName === sheet.name)
    .map(({ range }) => range);
}

export function readPageSetup(sheet: Sheet, workbook: Workbook): PageSetup {
  const { root } = sheet;
  const setup = getChild(root, 'pageSetup');
  const isChartSheet = root.localName === 'chartsheet';
  const isFitted =
    isChartSheet || getBoolean(getChild(root, 'sheetPr', 'pageSetUpPr'), 'fitToPage');
  const titles = readDefinedRanges('_xlnm.Print_Titles', sheet, workbook);
  const readMargin = (name: string, defaultInches: number): number =>
    clamp(getNumber(getChild(root, 'pageMargins'), name) ?? defaultInches, 0, MAX_MARGIN_INCHES) *
    PX_PER_INCH;
  const readBreaks = (localName: string): Set<number> =>
    new Set(
      getChildren(getChild(root, localName)).flatMap(
        (pageBreak) => getNumber(pageBreak, 'id') ?? [],
      ),
    );
  const hasOption = (name: string): boolean =>
    getBoolean(getChild(root, 'printOptions'), name) ?? false;
  return {
    paperSize:
      PAPER_SIZES_PX[
        PAPER_NAMES_BY_CODE[getNumber(setup, 'paperSize') ?? 0] ?? workbook.options.defaultPaperSize
      ],
    orientation: getString(setup, 'orientation') ?? (isChartSheet ? 'landscape' : undefined),
    margins: {
      top: readMargin('top', 0.75),
      right: readMargin('right', 0.7),
      bottom: readMargin('bottom', 0.75),
      left: readMargin('left', 0.7),
      header: readMargin('header', 0.3),
      footer: readMargin('footer', 0.3),
    },
    fitToPages: isFitted
      ? { across: getNumber(setup, 'fitToWidth') ?? 1, down: getNumber(setup, 'fitToHeight') ?? 1 }
      : undefined,
    scale: clamp(getNumber(setup, 'scale') || 100, 10, 400) / 100,
    printAreas: readDefinedRanges('_xlnm.Print_Area', sheet, workbook),
    titleRows: titles.find((range) => range.lastRow < MAX_ROW_INDEX),
    titleColumns: titles.find((range) => range.lastColumn < MAX_COLUMN_INDEX),
    rowBreaks: readBreaks('rowBreaks'),
    columnBreaks: readBreaks('colBreaks'),
    isOrderedAcross: getString(setup, 'pageOrder') === 'overThenDown',
    hasGridlines: hasOption('gridLines'),
    isCenteredHorizontally: hasOption('horizontalCentered'),
    isCenteredVertically: hasOption('verticalCentered'),
  };
}
