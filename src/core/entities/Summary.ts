export const SUMMARY_LENGTHS = ['short', 'medium', 'long'] as const;

export interface SummaryOptions {
  length: (typeof SUMMARY_LENGTHS)[number];
  /** Null for the language of the document. */
  languageCode: string | null;
}

/** A document's latest summary. */
export interface Summary extends SummaryOptions {
  documentId: string;
  revisionId: string;
  /** Markdown. */
  text: string;
  /** The pages that had no text. */
  omittedPageIndexes: number[];
}
