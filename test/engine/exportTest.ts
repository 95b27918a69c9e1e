import { exportDocument, type TextExportOptions } from '../../src/core/operations/exportDocument';
import type { TestFile } from './EngineHarness';
import { test as engineTest } from './engineTest';

type ExportText = (file: TestFile, format: TextExportOptions['format']) => Promise<string>;

export const test = engineTest.extend<{ exportText: ExportText }>({
  /** Returns the content of the first exported file, without its final line break. */
  exportText: ({ engine }, provide) =>
    provide(async (file, format) => {
      const { outputFiles } = await engine.run(exportDocument, [file], { format });
      return new TextDecoder().decode(outputFiles[0].bytes).trimEnd();
    }),
});
