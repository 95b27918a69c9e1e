import { init, type Methods, type WrappedPdfiumModule } from '@embedpdf/pdfium';
import { pick } from 'es-toolkit';

import type { EnginePlatform } from '../../runtime/OperationContext';
import { installFallbackFontProvider } from './fallbackFont';

export type Pdfium = WrappedPdfiumModule;

// The library's wrapper costs several times what these functions do. They take only numbers and
// are called once per character or page object, so they are called as WebAssembly exports.
const DIRECT_FUNCTION_NAMES = [
  'FPDFPage_GetObject',
  'FPDFPageObj_GetMatrix',
  'FPDFPageObj_GetType',
  'FPDFPath_CountSegments',
  'FPDFPath_GetDrawMode',
  'FPDFPath_GetPathSegment',
  'FPDFPathSegment_GetPoint',
  'FPDFPathSegment_GetType',
  'FPDFText_GetCharBox',
  'FPDFText_GetCharOrigin',
  'FPDFText_GetFontSize',
  'FPDFText_GetLooseCharBox',
  'FPDFText_GetMatrix',
  'FPDFText_GetTextObject',
  'FPDFText_GetUnicode',
  'FPDFText_IsGenerated',
  'FPDFTextObj_GetFont',
] as const;

declare module '@embedpdf/pdfium' {
  interface PdfiumModule {
    wasmExports: Pick<Methods, (typeof DIRECT_FUNCTION_NAMES)[number]>;
  }
}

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
  return { ...pdfium, ...pick(pdfium.pdfium.wasmExports, DIRECT_FUNCTION_NAMES) };
}
