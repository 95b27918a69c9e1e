import { createResultHtml, createResultText, type AiResult } from '../../core/ai/resultFiles';
import { toTitle, toUniqueTitle, type Document } from '../../core/entities/Document';
import { copyProtection } from '../../core/operations/copyProtection';
import type { LocalFile } from '../../core/ports/FileStore';
import { getRegionalPageSize, PAPER_SIZES } from '../../core/scan/pageLayout';
import type { OutputFile } from '../../engine-client/EngineClient';
import { runOnDocuments } from '../documents/runOnDocuments';
import { summarizePdf } from '../documents/summarizePdf';
import type { Runtime } from '../Runtime';

const MARGIN_PT = 54;

/** Opens the share sheet, from which the user saves the file. */
export async function shareResultAsText(
  { services, storage }: Runtime,
  result: AiResult,
): Promise<void> {
  const uri = storage.files.createExportUri(`${result.title}.txt`);
  await services.fileStore.writeText(uri, createResultText(result));
  await services.fileSharer.shareFile(uri, 'text/plain');
}

/** Adds a PDF to the Library, in the folder and with the protection of its source. */
export function saveResultAsPdf(
  runtime: Runtime,
  sourceDocumentId: string,
  result: AiResult,
): Promise<Document> {
  const { createId, fileStore, printer, systemSettings } = runtime.services;
  const { documents, files } = runtime.storage;
  const paperSize = PAPER_SIZES[getRegionalPageSize(systemSettings.getLocale().regionCode)];
  return files.withTempDirectory(async (directoryUri) => {
    const source = documents.getDocument(sourceDocumentId);
    // The system's print engine has the fonts and the shaping for every script.
    const printedUri = await printer.printHtmlToPdf({
      html: createResultHtml(result),
      widthPt: paperSize.width,
      heightPt: paperSize.height,
      marginPt: MARGIN_PT,
    });
    const uri = `${directoryUri}printed.pdf`;
    await fileStore.moveFile(printedUri, uri);
    const sizeBytes = (await fileStore.getFileSize(uri)) ?? 0;
    const printedFile = { uri, name: `${result.title}.pdf`, sizeBytes };

    const file = await inheritProtection(runtime, source, printedFile, directoryUri);
    const pdfSummary = file.pdfSummary ?? (await summarizePdf(runtime, file));
    const usedTitles = new Set(documents.listDocuments().map(({ title }) => title));
    const title = toUniqueTitle(toTitle(result.title), usedTitles);
    return documents.createDocument(
      { id: createId(), title, source: 'tool', folderId: source.folderId },
      { ...file, pdfSummary },
    );
  });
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
  const request = { documents: [source], extraFiles: [file], options: {}, outputDirectoryUri };
  const { outputFiles } = await runOnDocuments(runtime, copyProtection, request);
  return outputFiles[0];
}
