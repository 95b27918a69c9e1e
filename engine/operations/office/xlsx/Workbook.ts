import type { Style } from '../html/elements';
import type { StyleClasses } from '../html/StyleClasses';
import type { Theme } from '../package/readTheme';
import type { OptionalElement } from '../package/xml';
import type { RenderContext } from '../RenderContext';
import type { CellRange } from './cellRanges';
import type { Palette } from './styles/Palette';
import type { CellStyle, WorkbookStyles } from './styles/readStyles';

export interface TextRun {
  text: string;
  style?: Style;
}

/** Formatting that a table or conditional format gives to the cells in `ranges`. */
export interface StyleLayer {
  ranges: CellRange[];
  getStyles: (rowIndex: number, columnIndex: number) => CellStyle[];
}

export interface Workbook extends RenderContext, WorkbookStyles {
  root: Element;
  styleSheet: OptionalElement;
  theme: Theme;
  palette: Palette;
  styleClasses: StyleClasses;
  sharedStrings: TextRun[][];
  /** Whether day 0 is 1 January 1904, as in workbooks from older Macs. */
  usesEpoch1904: boolean;
}
