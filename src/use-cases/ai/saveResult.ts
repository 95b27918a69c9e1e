import { createResultHtml, createResultText, type AiResult } from '../../core/ai/resultFiles';
import { toTitle, toUniqueTitle, type Document } from '../../core/entities/Document';
import { copyProtection } from '../../core/operations/copyProtection';
import type { LocalFile } from '../../core/ports/FileStore';
import { getRegionalPageSize, PAPER_SIZES } from '../../core/scan/pageLayout';
import type { OutputFile } from '../../engine-client/EngineClient';
import { toEngineInput, withPasswords } from '../documents/runOnDocuments';
import { toPendingPdf } from '../documents/summarizePdf';
import { printToFile } from '../printToFile';
import type { Runtime } from '../Runtime';
import { shareText } from '../sharing/shareText';

const MARGIN_PT = 54;

/** Opens the share sheet, from which the user saves the file. */
export async function shareResultAsText(
  runtime: Runtime,
  sourceDocumentId: string,
  result: AiResult,
): Promise<void> {
  const isConfidential = runtime.storage.documents.getDocument(sourceDocumentId).encrypted;
  await shareText(runtime, `${result.title}.txt`, createResultText(result), { isConfidential });
}

/** Adds a PDF to the Library, in the folder and with the protection of its source. */
export async function saveResultAsPdf(
  runtime: Runtime,
  sourceDocumentId: string,
  result: AiResult,
): Promise<Document> {
  const { documents, files } = runtime.storage;
  const source = documents.getDocument(sourceDocumentId);
  // The system prints only to a file, which must not exist while a password prompt is open.
  return withPasswords(runtime, [source], () =>
    files.withTempDirectory(async (directoryUri) => {
      const printedFile = await printResult(runtime, result, directoryUri);
      const file = await inheritProtection(runtime, source, printedFile, directoryUri);
      const pdf = await toPendingPdf(runtime, file);
      const usedTitles = new Set(documents.listDocuments().map(({ title }) => title));
      const title = toUniqueTitle(toTitle(result.title), usedTitles);
      return documents.createDocument(
        { id: runtime.services.createId(), title, source: 'tool', folderId: source.folderId },
        pdf,
      );
    }),
  );
}

/** The system's print engine has the fonts and the shaping for every script. */
async function printResult(
  runtime: Runtime,
  result: AiResult,
  directoryUri: string,
): Promise<LocalFile> {
  const { regionCode } = runtime.services.systemSettings.getLocale();
  const { width: widthPt, height: heightPt } = PAPER_SIZES[getRegionalPageSize(regionCode)];
  const printJob = { html: createResultHtml(result), widthPt, heightPt, marginPt: MARGIN_PT };
  const file = await printToFile(runtime.services, printJob, `${directoryUri}printed.pdf`);
  return { ...file, name: `${result.title}.pdf` };
}

async function inheritProtection(
  runtime: Runtime,
  source: Document,
  file: LocalFile,
  outputDirectoryUri: string,
): Promise<OutputFile> {
  if (!source.encrypted) {
    return file;
  }
  const inputFiles = [toEngineInput(runtime, source), file];
  const request = { inputFiles, options: {}, outputDirectoryUri };
  return (await runtime.engine.run(copyProtection, request)).outputFiles[0];
}
