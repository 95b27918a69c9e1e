import { getHeight } from '../Box';
import { getPlainText, listParagraphs, type PageLayout, type Paragraph } from './Block';

const MARGIN_RATIO = 0.12;
// LaTeX prints its page numbers this far up.
const PAGE_NUMBER_MARGIN_RATIO = 0.2;
const MAX_LINE_COUNT = 3;
const MAX_FONT_SIZE_RATIO = 1.35;
// Left and right pages can have different headers.
const NEIGHBOR_DISTANCE = 2;
const NUMBER_PATTERN = /\d+/g;
const PAGE_NUMBER_PATTERN =
  /^[-–— ]*((page|p[aá]gina|seite|p\.) )?(\d{1,4}|[ivx]{1,6})( ?(\/|of|de|von|sur|di) ?\d+)?[-–— ]*$/i;

interface Candidate {
  paragraph: Paragraph;
  pageIndex: number;
  /** The text without its numbers. */
  template: string;
  numbers: number[];
}

/** Marks page numbers, and margin text that a nearby page repeats at the same height. */
export function markPagination(pages: PageLayout[], bodyFontSize: number): void {
  const candidatesByPage = pages.map((page) => listCandidates(page, bodyFontSize));
  for (const [index, page] of pages.entries()) {
    const neighbors = candidatesByPage
      .slice(Math.max(0, index - NEIGHBOR_DISTANCE), index + NEIGHBOR_DISTANCE + 1)
      .flat();
    const paragraphs = candidatesByPage[index]
      .filter(
        (candidate) =>
          isEvidentPageNumber(candidate) ||
          neighbors.some((neighbor) => isRepetition(candidate, neighbor)),
      )
      .map(({ paragraph }) => paragraph);
    markOutsideBody(page, paragraphs);
  }
}

function listCandidates(page: PageLayout, bodyFontSize: number): Candidate[] {
  const marginTexts = listMarginParagraphs(page, MARGIN_RATIO).filter(
    ({ fontSize }) => fontSize <= MAX_FONT_SIZE_RATIO * bodyFontSize,
  );
  const pageNumbers = listMarginParagraphs(page, PAGE_NUMBER_MARGIN_RATIO).filter(({ spans }) =>
    PAGE_NUMBER_PATTERN.test(getPlainText(spans)),
  );
  return [...marginTexts, ...pageNumbers].map((paragraph) =>
    createCandidate(paragraph, page.pageIndex),
  );
}

/** A bare number above the page's position can be a year or an amount, unless nearby pages count on. */
function isEvidentPageNumber({ paragraph, pageIndex }: Candidate): boolean {
  const text = getPlainText(paragraph.spans);
  const exceedsPosition = Math.abs(Number(text)) > pageIndex + 1;
  return PAGE_NUMBER_PATTERN.test(text) && !exceedsPosition;
}

/** Text that has body text both above and below it, or is all that its page holds, is content. */
function markOutsideBody(page: PageLayout, paragraphs: Paragraph[]): void {
  const body = page.blocks.filter((block) => block.kind === 'table' || !paragraphs.includes(block));
  for (const paragraph of paragraphs) {
    const hasBodyAbove = body.some(({ bottom }) => bottom < paragraph.top);
    const hasBodyBelow = body.some(({ top }) => top > paragraph.bottom);
    paragraph.isPagination = hasBodyAbove !== hasBodyBelow;
  }
}

function listMarginParagraphs(page: PageLayout, marginRatio: number): Paragraph[] {
  const margin = marginRatio * getHeight(page.box);
  return listParagraphs([page]).filter(
    ({ top, bottom, lineCount }) =>
      lineCount <= MAX_LINE_COUNT &&
      (top < page.box.top + margin || bottom > page.box.bottom - margin),
  );
}

function createCandidate(paragraph: Paragraph, pageIndex: number): Candidate {
  const text = getPlainText(paragraph.spans);
  const numbers = (text.match(NUMBER_PATTERN) ?? []).map(Number);
  return { paragraph, pageIndex, template: text.replace(NUMBER_PATTERN, '').trim(), numbers };
}

/** Only a number that counts with the pages may differ, so a subtotal on each page is content. */
function isRepetition(candidate: Candidate, neighbor: Candidate): boolean {
  const pageDistance = neighbor.pageIndex - candidate.pageIndex;
  return (
    pageDistance !== 0 &&
    candidate.template === neighbor.template &&
    Math.abs(candidate.paragraph.top - neighbor.paragraph.top) <= candidate.paragraph.fontSize &&
    candidate.numbers.every(
      (number) =>
        neighbor.numbers.includes(number) || neighbor.numbers.includes(number + pageDistance),
    )
  );
}
