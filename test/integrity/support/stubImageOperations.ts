import { rectifyImage } from '../../../src/core/operations/rectifyImage';
import { renderPages } from '../../../src/core/operations/renderPages';
import type { TestRuntime } from '../../testRuntime';

/**
 * Makes `rectifyImage`, which needs a canvas, and `renderPages`, which is too slow to repeat
 * hundreds of times, output a copy of their input. Every other operation stays real.
 */
export function stubImageOperations({ engine, services }: TestRuntime): void {
  const runOperation = engine.run.bind(engine);
  engine.run = async (operation, request) => {
    if (operation !== rectifyImage && operation !== renderPages) {
      return runOperation(operation, request);
    }
    const [inputFile] = request.inputFiles;
    const uri = request.outputDirectoryUri + services.createId();
    await services.fileStore.copyFile(inputFile.uri, uri);
    const result = { pages: [{ widthPx: 600, heightPx: 800 }] };
    return { result, outputFiles: [{ ...inputFile, uri }] };
  };
}
