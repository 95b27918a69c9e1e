import { rejectOnAbort } from '../../core/async/rejectOnAbort';
import { splitFileName } from '../../core/files/fileNames';
import {
  convertOfficeDocument,
  type OfficeOptions,
  type Omission,
} from '../../core/operations/convertOfficeDocument';
import { mergeDocuments } from '../../core/operations/mergeDocuments';
import type { LocalFile } from '../../core/ports/FileStore';
import { printToFile } from '../printToFile';
import type { Tool } from '../tools/Tool';

interface OfficeToPdfOptions extends OfficeOptions {
  file: LocalFile;
}

const RENDER_PROGRESS_SHARE = 0.5;
const PRINT_PROGRESS_SHARE = 0.45;

/** Renders the file to HTML, prints each run of equal pages, and joins the printed parts. */
export const officeToPdfTool: Tool<OfficeToPdfOptions, { omissions: Omission[] }> = {
  id: 'officeToPdf',
  async execute(job) {
    const { services } = job.runtime;
    const { file, ...options } = job.options;
    const { result, outputFiles } = await job.runOperation(convertOfficeDocument, options, {
      extraFiles: [file],
      onProgress: (fraction) => job.reportProgress(fraction * RENDER_PROGRESS_SHARE),
    });

    const parts: LocalFile[] = [];
    for (const [index, { widthPt, heightPt }] of result.printJobs.entries()) {
      const html = await services.fileStore.readText(outputFiles[index].uri);
      const printing = printToFile(
        services,
        { html, widthPt, heightPt, marginPt: 0 },
        `${job.tempDirectoryUri}printed-${index}.pdf`,
      );
      parts.push({ name: file.name, ...(await rejectOnAbort(printing, job.signal)) });
      job.reportProgress(
        RENDER_PROGRESS_SHARE + (PRINT_PROGRESS_SHARE * parts.length) / outputFiles.length,
      );
    }

    const [pdf] =
      parts.length > 1
        ? (await job.runOperation(mergeDocuments, {}, { extraFiles: parts, onProgress: undefined }))
            .outputFiles
        : parts;
    return {
      outputs: [
        { kind: 'newDocument', file: pdf, title: splitFileName(file.name).stem, source: 'convert' },
      ],
      details: { omissions: result.omissions },
    };
  },
};
