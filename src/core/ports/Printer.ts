export interface Printer {
  /** Opens the print dialog. Resolves on cancel too, and Android reads the file after that. */
  printPdf(uri: string): Promise<void>;
}
