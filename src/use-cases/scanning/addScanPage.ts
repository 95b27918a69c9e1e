import type { ScanPage } from '../../core/entities/ScanDraft';
import type { LocalFile } from '../../core/ports/FileStore';
import type { ImageFile } from '../../core/ports/ImageScaler';
import { getIdGuideCorners } from '../../core/scan/getIdGuideCorners';
import type { IdFormat } from '../../core/scan/pageLayout';
import { deleteFiles } from '../deleteFiles';
import type { Runtime } from '../Runtime';
import { detectCorners } from './detectCorners';

/** A page that fills half of such a photo still has the scan's 200 dots per inch. */
export const MAX_SCAN_PHOTO_PIXELS = 8_000_000;

export interface NewPageOptions {
  idFormat: IdFormat | null;
  /** Set for a retake. */
  replacedPageId?: string;
  /** Whether the user aimed with the camera's ID guide. */
  isFromCamera?: boolean;
}

/** Moves `photo` into the scan draft, cropped to the document in it. */
export async function addScanPage(
  runtime: Runtime,
  photo: ImageFile,
  { idFormat, replacedPageId, isFromCamera }: NewPageOptions,
): Promise<ScanPage> {
  // A failure of the engine must not cost the photo: the user can still crop it.
  const detectedCorners = await detectCorners(runtime, photo).catch(() => null);
  const guideCorners = idFormat && isFromCamera ? getIdGuideCorners(idFormat, photo) : null;
  const page: ScanPage = {
    id: runtime.services.createId(),
    photoSize: { width: photo.width, height: photo.height },
    photoSizeBytes: photo.sizeBytes,
    corners: detectedCorners ?? guideCorners,
    detectedCorners,
    quarterTurns: 0,
    // Whitening the paper would bleach an ID's portrait and security print.
    filter: idFormat ? 'original' : 'auto',
    idFormat,
  };
  await runtime.storage.scanDraft.addPage(page, photo.uri, replacedPageId);
  return page;
}

interface PhotoImport {
  pages: ScanPage[];
  /** One for each photo that could not be added. */
  errors: unknown[];
}

/** Adds photos from the picker and deletes them. A photo that fails stops no other. */
export async function addScanPagesFromPhotos(
  runtime: Runtime,
  photos: LocalFile[],
  options: NewPageOptions,
): Promise<PhotoImport> {
  const { imageScaler } = runtime.services;
  const result: PhotoImport = { pages: [], errors: [] };
  for (const photo of photos) {
    try {
      const scaledPhoto = await imageScaler.scaleImage(photo, MAX_SCAN_PHOTO_PIXELS);
      result.pages.push(await addScanPage(runtime, scaledPhoto, options));
    } catch (error) {
      result.errors.push(error);
    }
    await deleteFiles(runtime, [photo]);
  }
  return result;
}
