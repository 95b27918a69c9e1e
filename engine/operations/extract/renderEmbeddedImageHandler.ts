import { renderEmbeddedImage } from '../../../src/core/operations/renderEmbeddedImage';
import { replaceJpegIccProfile } from '../../image/jpeg/jpegIccProfile';
import { scaleJpeg } from '../../image/jpeg/scaleJpeg';
import { limitSize } from '../../image/limitSize';
import { decodeImageStream } from '../../pdf/images/decodeImageStream';
import { describeImage } from '../../pdf/images/describeImage';
import { findSizeError } from '../../pdf/images/findSizeError';
import { readPlainJpeg } from '../../pdf/images/readPlainJpeg';
import { implementOperation } from '../../runtime/implementOperation';
import { getImageFileName, loadResources, selectItems } from './loadResources';
import { readIccProfile } from './readIccProfile';

const PREVIEW_QUALITY = 0.9;

export const renderEmbeddedImageHandler = implementOperation(
  renderEmbeddedImage,
  async ({ imageIndex, maxSizePx }, context) => {
    const { imageCodec } = context;
    const [image] = selectItems((await loadResources(context, 'read')).images, [imageIndex]);
    const description = describeImage(image.stream);
    const size = limitSize(description.fullSize, maxSizePx);
    const format = description.hasTransparency ? 'png' : 'jpeg';
    const fileName = getImageFileName(image, format);

    const jpeg = format === 'jpeg' && !findSizeError(image.stream) && readPlainJpeg(image.stream);
    if (jpeg) {
      const taggedJpeg = replaceJpegIccProfile(jpeg, readIccProfile(description.displayColorSpace));
      const bytes = await scaleJpeg(taggedJpeg, { ...size, quality: PREVIEW_QUALITY }, imageCodec);
      await context.writeFile(fileName, bytes);
    } else {
      const pixels = await decodeImageStream(image.stream, context, {
        size,
        fillColor: image.fillColor,
      });
      const bytes = await imageCodec.encodePixels(pixels, { format, quality: PREVIEW_QUALITY });
      await context.writeFile(fileName, bytes);
    }
    return {};
  },
);
