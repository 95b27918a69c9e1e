import { fitSize } from '../../../src/core/geometry/shapes';
import { renderWatermark } from '../../../src/core/operations/renderWatermark';
import { createPdf } from '../../pdf/createPdf';
import { renderForm } from '../../pdf/renderForm';
import { implementOperation } from '../../runtime/implementOperation';
import { embedMark } from './embedMark';

const IMAGE_BOUNDS_PX = { width: 900, height: 900 };

export const renderWatermarkHandler = implementOperation(
  renderWatermark,
  async (options, context) => {
    const pdf = await createPdf();
    const mark = await embedMark(pdf.document, options, context.inputFiles.at(0), context);
    const widthPx = Math.ceil(fitSize(mark, IMAGE_BOUNDS_PX).width);
    await context.writeFile('watermark.png', await renderForm(pdf, mark, widthPx, context));
    return { width: mark.width, height: mark.height };
  },
);
