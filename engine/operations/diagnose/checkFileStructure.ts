import { PDFContext } from '@cantoo/pdf-lib';

import { hasErrorCode } from '../../../src/core/AppError';
import type { PdfProblem } from '../../../src/core/operations/diagnoseDocument';
import { hasEndOfFileMarker } from '../../pdf/fileChecks';
import type { FileBody } from '../../pdf/syntax/FileBody';
import { ObjectParser } from '../../pdf/syntax/ObjectParser';
import { parseObjectHeader, type IndirectObject } from '../../pdf/syntax/parseIndirectObject';
import { readCrossReference } from '../../pdf/syntax/readCrossReference';
import { readFileBody } from '../../pdf/syntax/readFileBody';
import { recoverFileBody } from '../../pdf/syntax/recoverFileBody';
import { Scanner } from '../../pdf/syntax/Scanner';
import { CheckingParser } from './CheckingParser';
import { createProblem } from './createProblem';

export interface FileStructure {
  problems: PdfProblem[];
  /** The file from its header on. */
  bytes: Uint8Array;
  /** Still encrypted, with their stream data as views of `bytes`. */
  objects: IndirectObject[];
  /** The way of finding the objects that suits this file. */
  readBody: (parser: ObjectParser) => FileBody;
}

/** Checks what needs no password: the header, the cross-reference and the objects' syntax. */
export function checkFileStructure(fileBytes: Uint8Array): FileStructure {
  const headerOffset = new Scanner(fileBytes).findText('%PDF-', 0);
  const bytes = fileBytes.subarray(Math.max(0, headerOffset));
  const crossReferenceProblems = checkCrossReference(new ObjectParser(bytes, PDFContext.create()));
  const readBody = crossReferenceProblems.length === 0 ? readFileBody : recoverFileBody;
  const parser = new CheckingParser(bytes, PDFContext.create());
  const { objects } = readBody(parser);
  const problems = [
    ...(headerOffset === -1 ? [createProblem('missingHeader')] : []),
    ...(headerOffset > 0 ? [createProblem('dataBeforeHeader')] : []),
    ...(hasEndOfFileMarker(bytes)
      ? []
      : [createProblem('missingEndMarker', { offset: bytes.length })]),
    ...crossReferenceProblems,
    ...Array.from(parser.errorOffsets, (offset) => createProblem('invalidSyntax', { offset })),
  ];
  return { problems, bytes, objects, readBody };
}

function checkCrossReference(parser: ObjectParser): PdfProblem[] {
  try {
    const { entries, trailers } = readCrossReference(parser);
    const problems = trailers.length === 0 ? [createProblem('brokenCrossReference')] : [];
    for (const [objectNumber, { offset }] of entries) {
      if (offset !== undefined) {
        parser.setRange(offset);
        if (parseObjectHeader(parser)?.objectNumber !== objectNumber) {
          problems.push(createProblem('misplacedObject', { objectNumber, offset }));
        }
      }
    }
    return problems;
  } catch (error) {
    if (!hasErrorCode(error, 'damagedPdf', 'streamTooLarge')) {
      throw error;
    }
    return [createProblem('brokenCrossReference', { offset: parser.position })];
  }
}
