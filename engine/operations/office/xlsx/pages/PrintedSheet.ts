import type { StyleClasses } from '../../html/StyleClasses';
import type { SheetObject } from '../drawSheetObjects';
import type { Sheet } from '../Sheet';
import type { StyleLayer } from '../Workbook';
import type { PageSetup } from './readPageSetup';

/** A sheet with everything that is printed on it. */
export interface PrintedSheet extends Sheet {
  setup: PageSetup;
  objects: SheetObject[];
  /** By position, such as "LH" (left header) or "CFFIRST" (centre footer of the first page). */
  headerPictures: Map<string, HTMLElement>;
  tableLayers: StyleLayer[];
  conditionalLayers: StyleLayer[];
  isRightToLeft: boolean;
  /** Shared by the workbook's sheets. */
  styleClasses: StyleClasses;
}
