import { compact } from 'es-toolkit';

import { POINTS_PER_MILLIMETER } from '../../../core/geometry/lengthUnits';
import {
  spaceCategorySchema,
  type Diagnosis,
  type FontUsage,
  type PdfProblem,
  type PdfStructure,
} from '../../../core/operations/diagnoseDocument';
import { PAPER_SIZES } from '../../../core/scan/pageLayout';
import type { Formatters } from '../../../i18n/useFormatters';
import type { DiagnosticsMessages } from '../useDiagnosticsMessages';
import type { Report, ReportRow, ReportSection } from './Report';

const SEPARATOR = ' · ';
const PAPER_NAMES = ['a4', 'letter', 'legal'] as const;
const PAPER_TOLERANCE_POINTS = 2;

export function createReport(
  diagnosis: Diagnosis,
  t: DiagnosticsMessages,
  formatters: Formatters,
): Report {
  const { structure, fonts } = diagnosis;
  const sections: ReportSection[] = [
    { title: t('errors'), rows: listProblems(diagnosis, 'error', t) },
    { title: t('warnings'), rows: listProblems(diagnosis, 'warning', t) },
    { title: t('structure'), rows: structure ? describeStructure(structure, t, formatters) : [] },
    { title: t('space'), rows: structure ? describeSpace(structure, t, formatters) : [] },
    {
      title: t('fonts', { count: fonts.length }),
      rows: fonts.map((font) => describeFont(font, t, formatters)),
      footnote: fonts.every(({ isEmbedded }) => isEmbedded) ? undefined : t('notEmbeddedNote'),
    },
  ];
  return {
    summary: summarizeDiagnosis(diagnosis, t),
    sections: sections.filter(({ rows }) => rows.length > 0),
  };
}

function summarizeDiagnosis(
  { structure, errorCount, warningCount }: Diagnosis,
  t: DiagnosticsMessages,
): Report['summary'] {
  if (!structure) {
    return { tone: 'error', message: t('unreadableSummary') };
  }
  if (errorCount > 0) {
    return { tone: 'error', message: t('errorSummary', { count: errorCount }) };
  }
  if (warningCount > 0) {
    return { tone: 'warning', message: t('warningSummary', { count: warningCount }) };
  }
  return { tone: 'success', message: t('healthySummary') };
}

function listProblems(
  diagnosis: Diagnosis,
  severity: PdfProblem['severity'],
  t: DiagnosticsMessages,
): ReportRow[] {
  const rows = diagnosis.problems
    .filter((problem) => problem.severity === severity)
    .map(({ kind, objectNumber, offset }) => {
      const location = compact([
        objectNumber !== undefined && t('objectNumber', { objectNumber }),
        offset !== undefined && t('offset', { offset }),
      ]);
      return { label: t(kind), description: location.join(SEPARATOR) || undefined };
    });
  const omittedCount = diagnosis[`${severity}Count`] - rows.length;
  return omittedCount > 0 ? [...rows, { label: t('moreProblems', { count: omittedCount }) }] : rows;
}

function describeFont(
  { name, type, isEmbedded, isSubset, pageIndexes }: FontUsage,
  t: DiagnosticsMessages,
  { formatPages }: Formatters,
): ReportRow {
  const embedding = isEmbedded ? t(isSubset ? 'embeddedSubset' : 'embedded') : t('notEmbedded');
  const pages = pageIndexes.length > 0 ? formatPages(pageIndexes) : t('unusedFont');
  return { label: name || t('unnamedFont'), description: [type, embedding, pages].join(SEPARATOR) };
}

function describeStructure(
  structure: PdfStructure,
  t: DiagnosticsMessages,
  formatters: Formatters,
): ReportRow[] {
  const { creator, producer, pageSizes } = structure;
  return compact([
    { label: t('version'), value: structure.version },
    creator !== '' && { label: t('creator'), description: creator },
    producer !== '' && { label: t('producer'), description: producer },
    { label: t('pageCount'), value: String(structure.pageCount) },
    ...pageSizes.map((size) => describePageSize(size, t, formatters)),
    describeEncryption(structure, t),
    {
      label: t('fields'),
      value: String(structure.fieldCount),
      description: structure.hasXfa ? t('xfa') : undefined,
    },
    { label: t('signatures'), value: String(structure.signatureCount) },
    { label: t('layers'), value: String(structure.layerCount) },
    { label: t('tagged'), value: t(structure.isTagged ? 'yes' : 'no') },
    { label: t('revisions'), value: String(structure.revisionCount) },
  ]);
}

function describeEncryption({ encryption }: PdfStructure, t: DiagnosticsMessages): ReportRow {
  if (!encryption) {
    return { label: t('encryption'), value: t('none') };
  }
  const actions = encryption.withheldPermissions.map((permission) => t(permission)).join(', ');
  const sentences = compact([
    t(encryption.needsPassword ? 'needsPassword' : 'opensFreely'),
    actions && t('withheld', { actions }),
  ]);
  return { label: t('encryption'), value: encryption.cipher, description: sentences.join(' ') };
}

function describeSpace(
  { bytesByCategory }: PdfStructure,
  t: DiagnosticsMessages,
  { formatBytes }: Formatters,
): ReportRow[] {
  const categories = spaceCategorySchema.options.filter(
    (category) => bytesByCategory[category] > 0,
  );
  return categories
    .sort((first, second) => bytesByCategory[second] - bytesByCategory[first])
    .map((category) => ({
      label: t(`${category}Space`),
      value: formatBytes(bytesByCategory[category]),
    }));
}

function describePageSize(
  { width, height, pageIndexes }: PdfStructure['pageSizes'][number],
  t: DiagnosticsMessages,
  { formatPages }: Formatters,
): ReportRow {
  const paperName = PAPER_NAMES.find(
    (name) =>
      Math.abs(PAPER_SIZES[name].width - Math.min(width, height)) <= PAPER_TOLERANCE_POINTS &&
      Math.abs(PAPER_SIZES[name].height - Math.max(width, height)) <= PAPER_TOLERANCE_POINTS,
  );
  const lengths = [width, height].map((length) => Math.round(length / POINTS_PER_MILLIMETER));
  return {
    label: t('pageSize'),
    value: paperName && t(paperName),
    description: [`${lengths.join(' × ')} mm`, formatPages(pageIndexes)].join(SEPARATOR),
  };
}
