import type { OfficeOptions } from '../../../src/core/operations/convertOfficeDocument';
import type { PageWriter } from './html/PageWriter';
import type { PictureStore } from './html/PictureStore';
import type { OfficePackage } from './package/OfficePackage';

export interface RenderContext {
  fileName: string;
  officePackage: OfficePackage;
  /** The path of the document, workbook or presentation part. */
  mainPartPath: string;
  options: OfficeOptions;
  /** A connected element in which content is measured. It is removed after the conversion. */
  layoutRoot: HTMLElement;
  pictureStore: PictureStore;
  pageWriter: PageWriter;
  reportProgress: (fraction: number) => void;
}
