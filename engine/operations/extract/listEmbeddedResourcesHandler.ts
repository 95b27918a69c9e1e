import {
  listEmbeddedResources,
  type EmbeddedImage,
} from '../../../src/core/operations/listEmbeddedResources';
import { describeImage } from '../../pdf/images/describeImage';
import { findSizeError } from '../../pdf/images/findSizeError';
import { implementOperation } from '../../runtime/implementOperation';
import { predictFormat } from './exportImage';
import { getImageFileName, loadResources, type NamedImage } from './loadResources';

export const listEmbeddedResourcesHandler = implementOperation(
  listEmbeddedResources,
  async (_options, context) => {
    const { images, embeddedFiles } = await loadResources(context, 'read');
    return {
      images: images.map(summarizeImage),
      attachments: embeddedFiles.map(({ attachment }) => attachment),
    };
  },
);

function summarizeImage(image: NamedImage): EmbeddedImage {
  const { hasTransparency, fullSize, mask } = describeImage(image.stream);
  const format = predictFormat(image);
  // A JPEG is only copied, so its size has no limit.
  const error = format === 'png' ? findSizeError(image.stream) : undefined;
  return {
    ...fullSize,
    fileName: getImageFileName(image, format),
    pageIndexes: image.pageIndexes,
    format,
    hasTransparency,
    sizeBytes: image.stream.getContentsSize() + (mask?.getContentsSize() ?? 0),
    error: error && { code: error.code, details: error.details },
  };
}
