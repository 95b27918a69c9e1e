import { isFallbackFontLoaded } from './fallbackFont';
import type { Pdfium } from './loadPdfium';
import { allocateStruct, freeMemory } from './memory';

// PDFium keeps every stream that it has read until the document closes, and its heap never
// shrinks. Reopening after this many bytes bounds the heap for documents of any size.
const MAX_RETAINED_BYTES = 24_000_000;
const FORM_TYPE_NONE = 0;

export interface PdfiumPage {
  pdfium: Pdfium;
  handle: number;
  /** 0 for a document without a form. */
  formHandle: number;
}

/** A PDF that PDFium reads in place from `bytes`. PDFium never writes a file. */
export class PdfiumDocument {
  readonly pdfium: Pdfium;
  /** 0 when opening failed. Changes between `withPage` calls, so never store it. */
  handle = 0;
  pageCount = 0;
  /** Whether the CJK fallback font was available when the document was opened. */
  hasFallbackFont = false;
  private readonly password: string;
  private readonly readCallback: number;
  private readonly fileAccess: number;
  private formInfo = 0;
  private formHandle = 0;
  private retainedByteCount = 0;

  constructor(pdfium: Pdfium, bytes: Uint8Array, password = '') {
    this.pdfium = pdfium;
    this.password = password;
    this.readCallback = pdfium.pdfium.addFunction(
      (_parameter: number, position: number, pointer: number, byteCount: number): number => {
        pdfium.pdfium.HEAPU8.set(bytes.subarray(position, position + byteCount), pointer);
        this.retainedByteCount += byteCount;
        return 1;
      },
      'iiiii',
    );
    // FPDF_FILEACCESS: m_FileLen, m_GetBlock, m_Param.
    this.fileAccess = allocateStruct(pdfium, [bytes.length, this.readCallback, 0]);
    this.openHandles();
  }

  /** Loads a page for the duration of `callback`. Returns undefined when it cannot be loaded. */
  withPage<Result>(pageIndex: number, callback: (page: PdfiumPage) => Result): Result | undefined {
    if (this.retainedByteCount > MAX_RETAINED_BYTES) {
      this.reopen();
    }
    const { pdfium, formHandle } = this;
    const handle = pdfium.FPDF_LoadPage(this.handle, pageIndex);
    if (handle === 0) {
      return undefined;
    }
    // The FORM_ functions do nothing for a null form handle.
    pdfium.FORM_OnAfterLoadPage(handle, formHandle);
    try {
      return callback({ pdfium, handle, formHandle });
    } finally {
      pdfium.FORM_OnBeforeClosePage(handle, formHandle);
      pdfium.FPDF_ClosePage(handle);
    }
  }

  reopen(): void {
    this.closeHandles();
    this.openHandles();
  }

  close(): void {
    this.closeHandles();
    freeMemory(this.pdfium, this.fileAccess);
    this.pdfium.pdfium.removeFunction(this.readCallback);
  }

  private openHandles(): void {
    const { pdfium } = this;
    this.handle = pdfium.FPDF_LoadCustomDocument(this.fileAccess, this.password);
    this.pageCount = pdfium.FPDF_GetPageCount(this.handle);
    this.hasFallbackFont = isFallbackFontLoaded();
    if (pdfium.FPDF_GetFormType(this.handle) !== FORM_TYPE_NONE) {
      // Field values are drawn only through the form environment.
      this.formInfo = pdfium.PDFiumExt_OpenFormFillInfo();
      this.formHandle = pdfium.PDFiumExt_InitFormFillEnvironment(this.handle, this.formInfo);
    }
    this.retainedByteCount = 0;
  }

  private closeHandles(): void {
    if (this.formHandle !== 0) {
      this.pdfium.PDFiumExt_ExitFormFillEnvironment(this.formHandle);
      this.pdfium.PDFiumExt_CloseFormFillInfo(this.formInfo);
      this.formHandle = 0;
    }
    this.pdfium.FPDF_CloseDocument(this.handle);
  }
}
