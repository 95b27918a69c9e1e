import { getViewSize } from '../../../src/core/geometry/pageGeometry';
import { readPageSizes } from '../../../src/core/operations/readPageSizes';
import { getPageGeometry } from '../../pdf/getPageGeometry';
import { loadPdf } from '../../pdf/loadPdf';
import { implementOperation } from '../../runtime/implementOperation';

export const readPageSizesHandler = implementOperation(readPageSizes, async (_options, context) => {
  const { document } = await loadPdf(context.getInputFile(), 'read');
  return { pageSizes: document.getPages().map((page) => getViewSize(getPageGeometry(page))) };
});
