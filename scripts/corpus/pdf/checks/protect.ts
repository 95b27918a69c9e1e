import { isEqual } from 'es-toolkit';

import { decryptDocument } from '../../../../src/core/operations/decryptDocument';
import { encryptDocument } from '../../../../src/core/operations/encryptDocument';
import type { PdfCheck, PdfCheckInput } from '../PdfCheck';
import { writeToDisk, type PdfOnDisk } from '../PdfOnDisk';
import { readTextWithPoppler, runPoppler } from '../poppler';
import { findQpdfProblems, runQpdf } from '../qpdf';
import { readPdfFeatures, type PdfFeatures } from '../readPdfFeatures';

const PASSWORDS = { userPassword: 'contraseña', ownerPassword: 'owner password' };
const MAX_TEXT_PAGE_COUNT = 20;
// A shorter text can occur in ciphertext by chance.
const MIN_SECRET_LENGTH = 6;
const QPDF_NOT_ENCRYPTED_STATUS = 2;

interface Content extends PdfFeatures {
  title: string;
  pageTexts: string[];
}

export const check: PdfCheck = {
  target: 1,
  countAssertions: ({ passwords }) => (passwords?.owner === null ? 0 : 1),
  findProblems: (input) =>
    input.entry.passwords ? checkDecryption(input) : checkEncryption(input),
};

async function checkEncryption({
  engine,
  entry,
  file,
  source,
  tempDirectory,
}: PdfCheckInput): Promise<string[]> {
  const [outputFile] = (await engine.run(encryptDocument, [file], PASSWORDS)).outputFiles;
  const output = writeToDisk(outputFile, tempDirectory, PASSWORDS.userPassword);
  const content = readContent(source);
  const acceptedPasswords = ['', 'wrong', ...Object.values(PASSWORDS)].filter(
    (password) =>
      runQpdf({ ...output, password }, ['--show-npages', '--warning-exit-0']).status === 0,
  );
  const secrets = [
    content.title,
    ...entry.expected.sampleWords.map(({ word }) => word),
    ...content.bookmarks.map(({ title }) => title),
    ...content.fields.map((field) => /="u:(.*)"$/.exec(field)?.[1] ?? ''),
  ];
  return [
    ...findQpdfProblems(output, entry.expected.qpdfCheckExitStatus),
    ...(isEqual(acceptedPasswords, Object.values(PASSWORDS))
      ? []
      : [`qpdf accepts [${acceptedPasswords.join()}]`]),
    ...(isEqual(readContent(output), content) ? [] : ['content changed']),
    ...findClearTexts(outputFile.bytes, secrets).map((text) => `"${text}" is not encrypted`),
  ];
}

async function checkDecryption({
  engine,
  entry,
  file,
  source,
  tempDirectory,
}: PdfCheckInput): Promise<string[]> {
  const [outputFile] = (await engine.run(decryptDocument, [file], {})).outputFiles;
  const output = writeToDisk(outputFile, tempDirectory);
  return [
    ...findQpdfProblems(output, entry.expected.qpdfCheckExitStatus),
    ...(runQpdf(output, ['--is-encrypted']).status === QPDF_NOT_ENCRYPTED_STATUS
      ? []
      : ['still encrypted']),
    ...(isEqual(readContent(output), readContent(source)) ? [] : ['content changed']),
  ];
}

function readContent(pdf: PdfOnDisk): Content {
  const info = runPoppler('pdfinfo', pdf, []).toString();
  return {
    ...readPdfFeatures(pdf),
    title: /^Title: +(.*)$/m.exec(info)?.[1] ?? '',
    pageTexts: readTextWithPoppler(pdf, ['-l', String(MAX_TEXT_PAGE_COUNT)]),
  };
}

/** Names are never encrypted, so a word that only occurs in one, as in /Filter, does not count. */
function findClearTexts(bytes: Uint8Array, texts: string[]): string[] {
  const fileText = Buffer.from(bytes)
    .toString('latin1')
    .replace(/\/[\w#+,.-]+/g, '/');
  return texts.filter((text) => {
    const encodings = [Buffer.from(text, 'utf8'), Buffer.from(text, 'utf16le').swap16()];
    const spellings = encodings.flatMap((encoded) => [
      encoded.toString('latin1'),
      encoded.toString('hex').toUpperCase(),
    ]);
    return (
      text.length >= MIN_SECRET_LENGTH && spellings.some((spelling) => fileText.includes(spelling))
    );
  });
}
