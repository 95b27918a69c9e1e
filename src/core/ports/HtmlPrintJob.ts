export interface HtmlPrintJob {
  /** A complete, self-contained document with a `head` and without an `@page` rule. */
  html: string;
  widthPt: number;
  heightPt: number;
  /** The same on all four sides. */
  marginPt: number;
}
