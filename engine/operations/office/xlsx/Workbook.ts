import type { StyleClasses } from '../html/StyleClasses';
import type { Theme } from '../package/readTheme';
import type { OptionalElement } from '../package/xml';
import type { RenderContext } from '../RenderContext';
import type { Sheet, TextRun } from './Sheet';
import type { Palette } from './styles/Palette';
import type { WorkbookStyles } from './styles/readStyles';

export interface Workbook extends RenderContext, WorkbookStyles {
  root: Element;
  styleSheet: OptionalElement;
  theme: Theme;
  palette: Palette;
  styleClasses: StyleClasses;
  sharedStrings: TextRun[][];
  /** Whether day 0 is 1 January 1904, as in workbooks from older Macs. */
  usesEpoch1904: boolean;
  /** Reads the sheet when it is first asked for. */
  findSheet: (name: string) => Sheet | undefined;
}
