/** Text of one page, exactly as it was sent to a provider. */
export interface Excerpt {
  pageIndex: number;
  text: string;
}

/** What a provider received for one answer, besides the question. */
export interface SentContent {
  host: string;
  excerpts: Excerpt[];
  earlierMessageCount: number;
  /** The text that showed the model which language the search keywords had to be in. */
  languageSample?: Excerpt;
}

export interface ChatMessage {
  id: number;
  role: 'user' | 'assistant';
  text: string;
  /** The 1-based numbers of the pages that an answer cites, among those that were sent. */
  pages: number[];
  at: string;
  isCutOff: boolean;
  /** Null for a question. */
  sentContent: SentContent | null;
}

/** A document has at most one thread. */
export interface ChatThread {
  id: string;
  documentId: string;
  /** The provider that was asked last. */
  providerId: string;
  messages: ChatMessage[];
}
