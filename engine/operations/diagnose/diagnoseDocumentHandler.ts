import { groupBy, partition } from 'es-toolkit';

import { hasErrorCode, toAppError } from '../../../src/core/AppError';
import { diagnoseDocument, type Diagnosis } from '../../../src/core/operations/diagnoseDocument';
import { readPdfBytes } from '../../pdf/fileChecks';
import { findReachableObjects } from '../../pdf/findReachableObjects';
import { createDocument } from '../../pdf/loadPdf';
import { normalizePageTree } from '../../pdf/normalizePageTree';
import { countRevisions } from '../../pdf/syntax/countRevisions';
import { parsePdf, type ParsedPdf } from '../../pdf/syntax/parsePdf';
import { createFileError } from '../../runtime/createFileError';
import { implementOperation } from '../../runtime/implementOperation';
import type { InputFile } from '../../runtime/OperationContext';
import { checkFileStructure, type FileStructure } from './checkFileStructure';
import { checkStreams } from './checkStreams';
import { createProblem } from './createProblem';
import { describeStructure } from './describeStructure';
import { listFonts } from './listFonts';
import { measureSpace } from './measureSpace';

// One shifted byte misplaces every later object, which must not crowd out the other problems.
const MAX_PROBLEM_COUNT_PER_KIND = 50;

type Findings = Pick<Diagnosis, 'problems' | 'fonts' | 'structure'>;

export const diagnoseDocumentHandler = implementOperation(
  diagnoseDocument,
  async (_options, context) => {
    const file = context.getInputFile();
    const bytes = await readBytesWithAnyHeader(file);
    const fileStructure = checkFileStructure(bytes);
    if (fileStructure.objects.length === 0 && fileStructure.problems[0]?.kind === 'missingHeader') {
      throw createFileError('notPdf', file, 'the file has neither a header nor an object');
    }
    const pdf = await parseIfSupported(file, bytes, fileStructure);
    const streamProblems = pdf
      ? checkStreams(fileStructure, pdf, (fraction) => context.reportProgress(fraction))
      : [];
    const findings: Findings = pdf
      ? inspectObjects(file, pdf, bytes)
      : { problems: [createProblem('unsupportedEncryption')], fonts: [], structure: null };

    const [errors, warnings] = partition(
      [...fileStructure.problems, ...streamProblems, ...findings.problems],
      ({ severity }) => severity === 'error',
    );
    const problemGroups = Object.values(groupBy([...errors, ...warnings], ({ kind }) => kind));
    return {
      ...findings,
      problems: problemGroups.flatMap((group) => group.slice(0, MAX_PROBLEM_COUNT_PER_KIND)),
      errorCount: errors.length,
      warningCount: warnings.length,
    };
  },
);

async function readBytesWithAnyHeader(file: InputFile): Promise<Uint8Array> {
  try {
    return await readPdfBytes(file);
  } catch (error) {
    if (!hasErrorCode(error, 'notPdf')) {
      throw error;
    }
    return file.readBytes();
  }
}

/** Returns `undefined` for a file with an unsupported security handler. */
async function parseIfSupported(
  file: InputFile,
  bytes: Uint8Array,
  { readBody }: FileStructure,
): Promise<ParsedPdf | undefined> {
  try {
    return await parsePdf(bytes, file.password ?? '', readBody);
  } catch (error) {
    const { code, message, details } = toAppError(error);
    if (code !== 'unsupportedEncryption') {
      throw createFileError(code, file, message, details);
    }
    return undefined;
  }
}

function inspectObjects(
  file: InputFile,
  { context, encryption }: ParsedPdf,
  bytes: Uint8Array,
): Findings {
  // `normalizePageTree` deletes the inner nodes of the page tree, which were not missing.
  const definedRefs = new Set(context.enumerateIndirectObjects().map(([ref]) => ref));
  const { pageCount, missingPageCount } = normalizePageTree(context, file);
  if (pageCount === missingPageCount) {
    return { problems: [createProblem('noPages')], fonts: [], structure: null };
  }
  const objects = findReachableObjects(context);
  const problems = [...objects]
    .filter(([ref, object]) => !object && !definedRefs.has(ref))
    .map(([{ objectNumber }]) => createProblem('missingObject', { objectNumber }));
  const document = createDocument(context);
  return {
    problems: missingPageCount > 0 ? [createProblem('missingPages'), ...problems] : problems,
    fonts: listFonts(document.getPages()),
    structure: {
      ...describeStructure({ document, encryption }),
      revisionCount: countRevisions(bytes),
      bytesByCategory: measureSpace([...objects.values()], bytes.length),
    },
  };
}
