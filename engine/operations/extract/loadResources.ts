import { AppError } from '../../../src/core/AppError';
import { splitFileName, toSafeFileName } from '../../../src/core/fileNames';
import type { EmbeddedImage } from '../../../src/core/operations/listEmbeddedResources';
import { truncateUtf8 } from '../../../src/core/truncateUtf8';
import type { Permission } from '../../pdf/encryption/isPermitted';
import { FileResultCache } from '../../pdf/FileResultCache';
import { loadPdf } from '../../pdf/loadPdf';
import type { OperationContext } from '../../runtime/OperationContext';
import { findAttachments, type EmbeddedFile } from './findAttachments';
import { findImages, type PaintedImage } from './findImages';

const MAX_TITLE_BYTES = 100;
const EXTENSIONS_BY_FORMAT = { jpeg: '.jpg', png: '.png' };

export interface NamedImage extends PaintedImage {
  /** The file name without its extension. */
  stem: string;
}

interface Resources {
  images: NamedImage[];
  embeddedFiles: EmbeddedFile[];
}

// Each thumbnail is a request of its own, and must not search the whole document again.
const resourceCache = new FileResultCache<Resources>();

export function loadResources(
  context: OperationContext,
  permission: Permission,
): Promise<Resources> {
  const file = context.getInputFile();
  return resourceCache.getOrCompute(file, permission, async () => {
    const { document } = await loadPdf(file, context, permission);
    return {
      images: nameImages(findImages(document), file.name, document.getPageCount()),
      embeddedFiles: findAttachments(document),
    };
  });
}

export function getImageFileName({ stem }: NamedImage, format: EmbeddedImage['format']): string {
  return stem + EXTENSIONS_BY_FORMAT[format];
}

/** Returns every item without `indexes`. */
export function selectItems<Item>(items: Item[], indexes: number[] | undefined): Item[] {
  const invalidIndex = indexes?.find((index) => index >= items.length);
  if (invalidIndex !== undefined) {
    throw new AppError('invalidOptions', `index ${invalidIndex} exceeds itemCount ${items.length}`);
  }
  return indexes?.map((index) => items[index]) ?? items;
}

/** Numbers are padded, so that sorting the files by name keeps them in page order. */
function nameImages(images: PaintedImage[], fileName: string, pageCount: number): NamedImage[] {
  const title = truncateUtf8(splitFileName(toSafeFileName(fileName)).stem, MAX_TITLE_BYTES);
  const formatIndex = (index: number, count: number): string =>
    String(index + 1).padStart(String(count).length, '0');
  return images.map((image, index) => ({
    ...image,
    stem: `${title}-p${formatIndex(image.pageIndexes[0], pageCount)}-${formatIndex(index, images.length)}`,
  }));
}
