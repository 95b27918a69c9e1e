import type { PDFDocument } from '@cantoo/pdf-lib';
import { union } from 'es-toolkit';

import { toSingleLine } from '../../../src/core/text/toSingleLine';
import {
  MAX_EXAMPLE_COUNT,
  type Finding,
  type HiddenDataKind,
} from '../../../src/core/tools/hiddenData';
import { readPdfBytes } from '../../pdf/fileChecks';
import { listReachableObjects } from '../../pdf/removal/listReachableObjects';
import { RemovalLog } from '../../pdf/removal/RemovalLog';
import { countRevisions } from '../../pdf/syntax/countRevisions';
import type { OperationContext } from '../../runtime/OperationContext';
import { removeAttachments } from './removeAttachments';
import { removeHiddenLayers } from './removeHiddenLayers';
import { removeLinks } from './removeLinks';
import { removeMetadata } from './removeMetadata';
import { removeScripts } from './removeScripts';
import type { SanitizeJob } from './SanitizeJob';

const MAX_EXAMPLE_LENGTH = 80;

const REMOVERS: Record<HiddenDataKind, (job: SanitizeJob) => void> = {
  metadata: removeMetadata,
  links: removeLinks,
  scripts: removeScripts,
  attachments: removeAttachments,
  hiddenLayers: removeHiddenLayers,
};

/** Changes the loaded input document, and returns what a save of it no longer holds. */
export async function removeHiddenData(
  document: PDFDocument,
  kinds: HiddenDataKind[],
  context: OperationContext,
): Promise<Finding[]> {
  const findings = new Map<Finding['type'], Finding>();
  function addFinding(type: Finding['type'], example = ''): void {
    const finding = findings.get(type) ?? { type, count: 0, examples: [] };
    finding.count += 1;
    if (finding.examples.length < MAX_EXAMPLE_COUNT && example.trim() !== '') {
      finding.examples = union(finding.examples, [toSingleLine(example, MAX_EXAMPLE_LENGTH)]);
    }
    findings.set(type, finding);
  }

  const log = new RemovalLog();
  const job = { ...listReachableObjects(document.catalog), document, log, addFinding };
  for (const [index, kind] of kinds.entries()) {
    REMOVERS[kind](job);
    context.reportProgress((index + 1) / (kinds.length + 1));
  }
  log.purgeReferences(document);

  const count = countRevisions(await readPdfBytes(context.getInputFile())) - 1;
  if (count > 0) {
    findings.set('revision', { type: 'revision', count, examples: [] });
  }
  return [...findings.values()];
}
