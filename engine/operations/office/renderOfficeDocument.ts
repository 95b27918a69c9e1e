import type {
  OfficeOptions,
  OfficeResult,
} from '../../../src/core/operations/convertOfficeDocument';
import { createFileError } from '../../runtime/createFileError';
import type { OperationContext } from '../../runtime/OperationContext';
import { renderWordDocument } from './docx/renderWordDocument';
import { PageWriter } from './html/PageWriter';
import { PictureStore } from './html/PictureStore';
import { loadSubstituteFonts } from './html/substituteFonts';
import { openOfficePackage } from './package/openOfficePackage';
import { renderPresentation } from './pptx/renderPresentation';
import type { RenderContext } from './RenderContext';
import { renderWorkbook } from './xlsx/renderWorkbook';

type Renderer = (root: Element, context: RenderContext) => Promise<void>;

const RENDERERS_BY_ROOT_NAME = new Map<string, Renderer>([
  ['document', renderWordDocument],
  ['workbook', renderWorkbook],
  ['presentation', renderPresentation],
]);

/** The file's content selects the renderer, so templates and misnamed files convert too. */
export async function renderOfficeDocument(
  options: OfficeOptions,
  context: OperationContext,
): Promise<OfficeResult> {
  const file = context.getInputFile();
  const { officePackage, mainPartPath } = await openOfficePackage(file);
  const root = officePackage.readXml(mainPartPath);
  const renderPages = RENDERERS_BY_ROOT_NAME.get(root.localName);
  if (!renderPages) {
    throw createFileError('notOfficeFile', file, `unknown root element "${root.localName}"`);
  }

  await loadSubstituteFonts(context);
  const layoutRoot = document.body.appendChild(document.createElement('div'));
  const pictureStore = new PictureStore(officePackage, context.imageCodec);
  try {
    const pageWriter = new PageWriter(context, options, layoutRoot);
    const reportProgress = (fraction: number): void => context.reportProgress(fraction);
    await renderPages(root, {
      fileName: file.name,
      officePackage,
      mainPartPath,
      options,
      layoutRoot,
      pictureStore,
      pageWriter,
      reportProgress,
    });
    const result = await pageWriter.close();
    if (result.printJobs.length === 0) {
      throw createFileError('emptyOfficeFile', file, 'no visible slide or non-empty sheet');
    }
    return result;
  } finally {
    layoutRoot.remove();
    pictureStore.revokeUrls();
  }
}
