import type { StyleClasses } from '../../html/StyleClasses';
import type { ConditionalRule } from '../conditional/readConditionalRules';
import type { SheetObject } from '../drawSheetObjects';
import type { Sheet } from '../Sheet';
import type { Table } from '../styles/readTables';
import type { PageSetup } from './readPageSetup';

/** A sheet with everything that is printed on it. */
export interface PrintedSheet extends Sheet {
  setup: PageSetup;
  objects: SheetObject[];
  /** By position, such as "LH" (left header) or "CFFIRST" (centre footer of the first page). */
  headerPictures: Map<string, HTMLElement>;
  tables: Table[];
  conditionalRules: ConditionalRule[];
  usesEpoch1904: boolean;
  isRightToLeft: boolean;
  /** Shared by the workbook's sheets. */
  styleClasses: StyleClasses;
}
