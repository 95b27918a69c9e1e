import type { TestFile } from './engine/EngineHarness';
import { createRecognizedLine } from './fixtures/createRecognizedLine';
import { importTestFile, startTestRuntime } from './testRuntime';

/** Imports `file` into a runtime whose OCR reads "Invoice" on every page. */
export async function startOcrRuntime(file: TestFile) {
  const runtime = await startTestRuntime();
  const recognizeText = jest
    .spyOn(runtime.services.textRecognizer, 'recognizeText')
    .mockResolvedValue([createRecognizedLine(['Invoice'])]);
  const { id } = await importTestFile(runtime, file);
  return { runtime, id, recognizeText };
}
