import { detectDocumentEdges } from '../../../src/core/operations/detectDocumentEdges';
import { isValidOutline } from '../../../src/core/scan/corners';
import { withImageBitmap } from '../../image/withImageBitmap';
import { implementOperation } from '../../runtime/implementOperation';
import { confineToFrame } from './confineToFrame';
import { detectDocument } from './detectDocument';

export const detectDocumentEdgesHandler = implementOperation(
  detectDocumentEdges,
  async ({ extrapolatesCorners }, context) => {
    const corners = await withImageBitmap(context.getInputFile(), context, detectDocument);
    if (!corners || !isValidOutline(corners)) {
      return { corners: null };
    }
    return { corners: extrapolatesCorners ? corners : confineToFrame(corners) };
  },
);
