/**
 * PDFium draws Chinese, Japanese and Korean text without an embedded font only if the system
 * offers one. Its font callbacks are synchronous, so the first request is recorded and refused;
 * the caller then loads the font and opens the document again.
 */
import type { WrappedPdfiumModule } from '@embedpdf/pdfium';

import type { TaskContext } from '../../runtime/OperationContext';
import { allocateStruct } from './memory';

// FXFONT_SHIFTJIS_CHARSET, _HANGEUL_, _GB2312_ and _CHINESEBIG5_ in fpdf_sysfontinfo.h.
const CJK_CHARSETS = new Set([128, 129, 134, 136]);
const FONT_HANDLE = 1;
const NULL_POINTER = 0;
const WHOLE_FONT_TABLE = 0;
const INTERFACE_VERSION = 1;

let fontBytes: Uint8Array | undefined;
let isFontRequested = false;

export function installFallbackFontProvider(module: WrappedPdfiumModule): void {
  const mapFont = (_self: number, _weight: number, _italic: number, charset: number): number => {
    if (!CJK_CHARSETS.has(charset)) {
      return NULL_POINTER;
    }
    isFontRequested = true;
    return fontBytes ? FONT_HANDLE : NULL_POINTER;
  };

  const getFontData = (
    _self: number,
    _font: number,
    table: number,
    pointer: number,
    byteCount: number,
  ): number => {
    if (!fontBytes || table !== WHOLE_FONT_TABLE) {
      return 0;
    }
    if (byteCount >= fontBytes.length) {
      module.pdfium.HEAPU8.set(fontBytes, pointer);
    }
    return fontBytes.length;
  };

  // FPDF_SYSFONTINFO. A signature has one "i" for the result and one per C parameter.
  const systemFontInfo = {
    version: INTERFACE_VERSION,
    Release: NULL_POINTER,
    EnumFonts: NULL_POINTER,
    MapFont: module.pdfium.addFunction(mapFont, 'iiiiiiii'),
    GetFont: NULL_POINTER,
    GetFontData: module.pdfium.addFunction(getFontData, 'iiiiii'),
    GetFaceName: NULL_POINTER,
    GetFontCharset: NULL_POINTER,
    DeleteFont: NULL_POINTER,
  };
  module.FPDF_SetSystemFontInfo(allocateStruct(module, Object.values(systemFontInfo)));
}

export function isFallbackFontLoaded(): boolean {
  return fontBytes !== undefined;
}

export async function loadFallbackFontIfRequested(context: TaskContext): Promise<void> {
  if (isFontRequested) {
    fontBytes ??= await context.readAsset('cjkFallbackFont');
  }
}
