import { AppError } from '../../../src/core/AppError';
import type { EmbeddedImage } from '../../../src/core/operations/listEmbeddedResources';
import type { Permission } from '../../pdf/encryption/isPermitted';
import { FileResultCache } from '../../pdf/FileResultCache';
import { loadPdf } from '../../pdf/loadPdf';
import type { OperationContext } from '../../runtime/OperationContext';
import { formatFileNumber, getOutputStem } from '../../runtime/outputNames';
import { findAttachments, type EmbeddedFile } from './findAttachments';
import { findImages, type PaintedImage } from './findImages';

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
    const { document } = await loadPdf(file, permission);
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

function nameImages(images: PaintedImage[], fileName: string, pageCount: number): NamedImage[] {
  const title = getOutputStem(fileName);
  return images.map((image, index) => ({
    ...image,
    stem: `${title}-p${formatFileNumber(image.pageIndexes[0], pageCount)}-${formatFileNumber(index, images.length)}`,
  }));
}
