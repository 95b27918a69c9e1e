import { range } from 'es-toolkit';

import { organizePages } from '../../../src/core/operations/organizePages';
import { copyPages, type PageRequest } from '../../pdf/copier/copyPages';
import { SourceDocument } from '../../pdf/copier/SourceDocument';
import { createPdf } from '../../pdf/createPdf';
import { savePdf } from '../../pdf/savePdf';
import { implementOperation } from '../../runtime/implementOperation';
import { assertOutputPageCount, loadInputs } from './loadInputs';

export const organizePagesHandler = implementOperation(
  organizePages,
  async ({ pages }, context) => {
    const { name } = context.getInputFile();
    const inputs = await loadInputs(context);
    const sources = inputs.map(({ document }) => new SourceDocument(document));
    const requests: PageRequest[] =
      pages?.map((page) => ({
        ...page,
        source: sources[context.getInputFile(page.inputIndex).index],
      })) ?? range(sources[0].pages.length).map((pageIndex) => ({ source: sources[0], pageIndex }));
    assertOutputPageCount(requests.length);

    // Pages of a document that needs a password must not become readable without one.
    const { document, encryption = inputs[0].encryption } = await createPdf(inputs);
    copyPages(document, requests, new Map([[sources[0], 'edited']]));
    await savePdf({ document, encryption }, name, context);
    return { pageCount: requests.length };
  },
);
