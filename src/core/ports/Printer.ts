export interface HtmlPrintJob {
  /** A complete, self-contained document with a `head` and without an `@page` rule. */
  html: string;
  widthPt: number;
  heightPt: number;
  /** The same on all four sides. */
  marginPt: number;
}

export interface Printer {
  /** Opens the print dialog. Resolves once it has closed, on cancel too, and the file is free. */
  printPdf(uri: string): Promise<void>;
  /**
   * Returns the URI of a PDF in the cache directory, which the caller moves or deletes. It cannot
   * be cancelled. iOS runs the scripts in `html`, so escape all content.
   */
  printHtmlToPdf(job: HtmlPrintJob): Promise<string>;
}
