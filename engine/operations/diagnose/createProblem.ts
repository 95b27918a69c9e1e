import type { PdfProblem } from '../../../src/core/operations/diagnoseDocument';

// ISO 32000-2, 7.3.10: a reference to a missing object is valid, and means null.
const WARNING_KINDS = new Set<PdfProblem['kind']>([
  'dataBeforeHeader',
  'missingObject',
  'oversizedStream',
]);

export function createProblem(
  kind: PdfProblem['kind'],
  location: Pick<PdfProblem, 'objectNumber' | 'offset'> = {},
): PdfProblem {
  return { kind, severity: WARNING_KINDS.has(kind) ? 'warning' : 'error', ...location };
}
