import { cropPages } from '../../src/core/operations/cropPages';
import type { EngineHarness, TestFile } from './EngineHarness';

/** Crops pages that are 200 points wide. */
export async function keepLeftHalf(
  engine: EngineHarness,
  file: TestFile,
): Promise<TestFile & { rasterizedPageCount: number }> {
  const { outputFiles, result } = await engine.run(cropPages, [file], { margins: { right: 100 } });
  return { ...outputFiles[0], ...result };
}
