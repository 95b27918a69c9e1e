import type { EditablePdf } from '../../engine/pdf/EditablePdf';
import type { Permission } from '../../engine/pdf/encryption/isPermitted';
import { loadPdf } from '../../engine/pdf/loadPdf';
import { serializePdf } from '../../engine/pdf/savePdf';
import type { TestFile } from './EngineHarness';

/** Runs the engine's loader in the test's own process. */
export function loadFile(
  { name, bytes, password }: TestFile,
  permission: Permission = 'read',
): Promise<EditablePdf> {
  const file = {
    index: 0,
    name,
    password,
    sizeBytes: bytes.length,
    readBytes: async () => new Uint8Array(bytes),
    readRange: async (position: number, length: number) =>
      new Uint8Array(bytes.subarray(position, position + length)),
  };
  return loadPdf(file, permission);
}

/** Loads and saves without an edit. */
export async function rewriteFile(file: TestFile): Promise<TestFile & { bytes: Buffer }> {
  return { ...file, bytes: Buffer.from(await serializePdf(await loadFile(file))) };
}
