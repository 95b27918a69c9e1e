import { getViewSize } from '../../../src/core/geometry/pageGeometry';
import { listAnnotations } from '../../../src/core/operations/listAnnotations';
import { readOwnAnnotations } from '../../pdf/annotations/readOwnAnnotations';
import { getPageGeometry } from '../../pdf/getPageGeometry';
import { loadPdf } from '../../pdf/loadPdf';
import { implementOperation } from '../../runtime/implementOperation';

export const listAnnotationsHandler = implementOperation(
  listAnnotations,
  async (_options, context) => {
    const { document } = await loadPdf(context.getInputFile(), 'read');
    return {
      annotations: [...readOwnAnnotations(document).values()].map(({ annotation }) => annotation),
      pageSizes: document.getPages().map((page) => getViewSize(getPageGeometry(page))),
    };
  },
);
