import type { LocalFile } from '../../core/ports/FileStore';
import type { Runtime } from '../Runtime';

const MAX_PIXEL_COUNT = 2_000_000;

/** Replaces a picked image with an upright JPEG or PNG, which lasts until the next launch. */
export async function prepareWatermarkImage(
  { services, storage }: Runtime,
  pickedFile: LocalFile,
): Promise<LocalFile> {
  try {
    const image = await services.imageScaler.scaleImage(pickedFile, MAX_PIXEL_COUNT);
    const uri = storage.files.tempDirectoryUri + services.createId();
    await services.fileStore.moveFile(image.uri, uri);
    return { uri, name: pickedFile.name, sizeBytes: image.sizeBytes };
  } finally {
    await services.fileStore.deleteEntry(pickedFile.uri);
  }
}
