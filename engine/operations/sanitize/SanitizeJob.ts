import type { PDFDocument } from '@cantoo/pdf-lib';

import type { Finding } from '../../../src/core/tools/hiddenData';
import type { ReachableObjects } from '../../pdf/removal/listReachableObjects';
import type { RemovalLog } from '../../pdf/removal/RemovalLog';

/** What the removers of all kinds share. The objects are those of the unchanged document. */
export interface SanitizeJob extends ReachableObjects {
  document: PDFDocument;
  log: RemovalLog;
  addFinding: (type: Finding['type'], example?: string) => void;
}
