import { AppError } from '../core/AppError';
import { isSameFont, type FontAsset } from '../core/entities/FontAsset';
import { inspectFont } from '../core/operations/inspectFont';
import type { LocalFile } from '../core/ports/FileStore';
import { deleteFiles } from './deleteFiles';
import type { DocumentRuntime } from './Runtime';

const FONT_NAME_PATTERN = /\.(ttf|otf)$/i;

/** Adds a picked font unless it is there already. The picked copy is moved or deleted. */
export async function importFont(runtime: DocumentRuntime, file: LocalFile): Promise<FontAsset> {
  const { engine, services, storage } = runtime;
  const { name: fileName, sizeBytes } = file;
  try {
    if (!FONT_NAME_PATTERN.test(fileName)) {
      throw new AppError('invalidFont', 'fileName ends with neither .ttf nor .otf', { fileName });
    }
    const { result } = await engine.run(inspectFont, { inputFiles: [file], options: {} });
    const fields = { ...result, id: services.createId(), sizeBytes };
    const existingFont = storage.fonts.listRecords().find((font) => isSameFont(font, fields));
    return existingFont ?? (await addFont(runtime, fields, file.uri));
  } finally {
    await deleteFiles(runtime, [file]);
  }
}

/** Moves the file at `tempUri` into the fonts directory, then writes its record. */
export async function addFont(
  runtime: DocumentRuntime,
  { id, family, format, sizeBytes }: Omit<FontAsset, 'filePath'>,
  tempUri: string,
): Promise<FontAsset> {
  const { fileStore } = runtime.services;
  const font = { id, family, format, sizeBytes, filePath: `fonts/${id}.${format}` };
  // An interrupted restore can have left the file without its record.
  await fileStore.deleteEntry(getFontUri(runtime, font));
  await fileStore.moveFile(tempUri, getFontUri(runtime, font));
  await runtime.storage.fonts.putRecord(font);
  return font;
}

/** Saved documents keep their own subsets of the font. */
export async function deleteFont(runtime: DocumentRuntime, font: FontAsset): Promise<void> {
  await runtime.storage.fonts.deleteRecord(font.id);
  await runtime.services.fileStore.deleteEntry(getFontUri(runtime, font));
}

/** Deletes what an interrupted import or deletion left. No import may run meanwhile. */
export function deleteUnusedFontFiles(runtime: DocumentRuntime): Promise<void> {
  const { files, fonts } = runtime.storage;
  const usedUris = fonts.listRecords().map((font) => getFontUri(runtime, font));
  return files.deleteEntriesExcept(files.fontsDirectoryUri, usedUris);
}

/** Returns the imported fonts among `fontIds` as engine inputs, each named by its id. */
export function listFontFiles(runtime: DocumentRuntime, fontIds: string[]): LocalFile[] {
  return runtime.storage.fonts
    .listRecords()
    .filter((font) => fontIds.includes(font.id))
    .map((font) => ({ uri: getFontUri(runtime, font), name: font.id, sizeBytes: font.sizeBytes }));
}

function getFontUri({ services }: DocumentRuntime, { filePath }: FontAsset): string {
  return services.fileStore.documentDirectoryUri + filePath;
}
