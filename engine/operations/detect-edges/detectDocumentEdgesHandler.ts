import { detectDocumentEdges } from '../../../src/core/operations/detectDocumentEdges';
import { isValidOutline } from '../../../src/core/scan/corners';
import { openInputImage } from '../../image/openInputImage';
import { implementOperation } from '../../runtime/implementOperation';
import { confineToFrame } from './confineToFrame';
import { detectDocument } from './detectDocument';

export const detectDocumentEdgesHandler = implementOperation(
  detectDocumentEdges,
  async ({ extrapolatesCorners }, context) => {
    const image = await openInputImage(context.getInputFile(), context.imageCodec);
    const photo = await image.decode();
    const corners = detectDocument(photo);
    photo.close();
    if (!corners || !isValidOutline(corners)) {
      return { corners: null };
    }
    return { corners: extrapolatesCorners ? corners : confineToFrame(corners) };
  },
);
