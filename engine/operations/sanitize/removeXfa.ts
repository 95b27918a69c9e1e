import { deleteXfa, hasXfa } from '../../pdf/acroForm';
import type { SanitizeJob } from './SanitizeJob';

/** XFA is a second definition of a form, with scripts and data that the pages need not show. */
export function removeXfa({ document, addFinding }: SanitizeJob): void {
  if (hasXfa(document)) {
    deleteXfa(document);
    addFinding('xfa');
  }
}
