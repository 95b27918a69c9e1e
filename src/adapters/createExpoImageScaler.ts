import { toFileError } from '../core/AppError';
import type { FileStore } from '../core/ports/FileStore';
import type { ImageScaler } from '../core/ports/ImageScaler';
import { saveScaledImage } from './saveScaledImage';

export function createExpoImageScaler(fileStore: FileStore): ImageScaler {
  return {
    async scaleImage({ uri, name }, maxPixelCount) {
      try {
        return await saveScaledImage(fileStore, uri, name, maxPixelCount);
      } catch (error) {
        throw toFileError(error, name, 'unreadableImage');
      }
    },
  };
}
