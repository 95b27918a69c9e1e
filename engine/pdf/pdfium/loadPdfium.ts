import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';

import type { EnginePlatform } from '../../runtime/OperationContext';
import { installFallbackFontProvider } from './fallbackFont';

export type Pdfium = WrappedPdfiumModule;

let instance: Promise<Pdfium> | undefined;

/** Returns this thread's PDFium instance, which starts on first use. */
export function loadPdfium(platform: EnginePlatform): Promise<Pdfium> {
  instance ??= startPdfium(platform);
  return instance;
}

async function startPdfium(platform: EnginePlatform): Promise<Pdfium> {
  // Without `locateFile` the loader resolves a URL against `import.meta`, which a Blob lacks.
  const pdfium = await init({
    wasmBinary: await platform.loadPdfiumBinary(),
    locateFile: (fileName) => fileName,
  });
  pdfium.PDFiumExt_Init();
  installFallbackFontProvider(pdfium);
  return pdfium;
}
