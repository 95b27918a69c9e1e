import type { Box, Interval } from '../Box';

/** A run of text in one style, with the space or line break that follows it. */
export interface Span {
  text: string;
  isBold: boolean;
  isItalic: boolean;
  url: string | undefined;
}

export interface Paragraph extends Box {
  kind: 'paragraph';
  spans: Span[];
  fontSize: number;
  lineCount: number;
  /** Whether it is source code, which keeps its line breaks and indents. */
  isCode?: boolean;
  /** The bullet or number of a list item. `spans` omits it. */
  marker?: string;
  /** From the start of the text column to the start of the first line. */
  indent: number;
  /** From 0, for a list item. */
  listLevel?: number;
  /** From 1, for a heading. */
  headingLevel?: number;
  /** Whether it is a running header, a running footer or a page number. */
  isPagination?: boolean;
}

export type Cell = Span[];

export interface Table extends Box {
  kind: 'table';
  columns: Interval[];
  /** Each row has one cell per column. A merged cell's text is in its first row and column. */
  rows: Cell[][];
}

export type Block = Paragraph | Table;

export interface PageLayout {
  pageIndex: number;
  box: Box;
  /** In reading order. A block that continues on later pages belongs to the page where it starts. */
  blocks: Block[];
  characterCountsByFontSize: Map<number, number>;
}

export function getPlainText(spans: Span[]): string {
  return spans.map(({ text }) => text).join('');
}

export function listParagraphs(pages: PageLayout[]): Paragraph[] {
  return pages.flatMap(({ blocks }) => blocks.filter((block) => block.kind === 'paragraph'));
}
