import {
  getPlainText,
  type Block,
  type Cell,
  type PageLayout,
  type Paragraph,
  type Span,
  type Table,
} from '../layout/Block';
import { splitBetween } from '../splitBetween';
import { BULLET_PATTERN } from '../textPatterns';
import { joinBlocks } from './joinBlocks';

const LIST_INDENT = '    ';
const HARD_LINE_BREAK = '  \n';
const ORDERED_MARKER_PATTERN = /^\d+[.)]$/;
const INLINE_SYNTAX_PATTERN = /[\\`*_[\]<|~]|&(?=#?\w+;)/g;
const BLOCK_SYNTAX_PATTERN = /^[#>=]|^[-+](?!\d)|^:(?=-)|(?<=^\d+)[.)](?=\s|$)/gm;
const WORD_BOUNDARY_PATTERN = /\p{P}/u;
const HEADING_SUFFIX_PATTERN = /#$/;
const URL_SYNTAX_PATTERN = /[\s<>\\|]/g;
// CommonMark ignores a delimiter with a space on its inner side.
const EMPHASIZED_TEXT_PATTERN = /\S(.*\S)?/g;

/** Writes GitHub Flavored Markdown, without running headers and page numbers. */
export function writeMarkdown(pages: PageLayout[]): string {
  const blocks = pages
    .flatMap((page) => page.blocks)
    .filter((block) => block.kind === 'table' || !block.isPagination);
  return joinBlocks(blocks, writeBlock);
}

function writeBlock(block: Block): string {
  if (block.kind === 'table') {
    return writeTable(block);
  }
  if (block.isCode) {
    return writeCode(getPlainText(block.spans));
  }
  if (block.headingLevel !== undefined) {
    return `${'#'.repeat(block.headingLevel)} ${writeHeadingText(block)}`;
  }
  const text = writeSpans(block.spans)
    .replace(BLOCK_SYNTAX_PATTERN, '\\$&')
    .replaceAll('\n', HARD_LINE_BREAK);
  return block.marker === undefined
    ? text
    : `${LIST_INDENT.repeat(block.listLevel ?? 0)}${writeMarker(block.marker)} ${text}`;
}

function writeCode(code: string): string {
  let fence = '```';
  while (code.includes(fence)) {
    fence += '`';
  }
  return `${fence}\n${code}\n${fence}`;
}

function writeHeadingText({ marker = '', spans }: Paragraph): string {
  const text = writeSpans(spans.map((span) => ({ ...span, isBold: false, isItalic: false })));
  return `${escapeText(marker)} ${text}`
    .trim()
    .replaceAll('\n', ' ')
    .replace(HEADING_SUFFIX_PATTERN, '\\$&');
}

/** Markdown cannot count in letters, so "(a)" stays as text after a bullet. */
function writeMarker(marker: string): string {
  if (BULLET_PATTERN.test(marker)) {
    return '-';
  }
  return ORDERED_MARKER_PATTERN.test(marker) ? marker : `- ${escapeText(marker)}`;
}

function writeTable({ rows: [header, ...body] }: Table): string {
  const writeRow = (cells: Cell[]): string => `| ${cells.map(writeSpans).join(' | ')} |`;
  return [
    writeRow(header.map((cell) => cell.map((span) => ({ ...span, isBold: false })))),
    `|${' --- |'.repeat(header.length)}`,
    ...body.map(writeRow),
  ].join('\n');
}

function writeSpans(spans: Span[]): string {
  return splitBetween(omitPartialEmphasis(spans), (previous, next) => previous.url !== next.url)
    .map((group) => {
      const text = group.map(writeEmphasis).join('');
      const { url } = group[0];
      // "!" directly before a link would make it an image.
      return url === undefined ? text.replace(/!$/, '\\!') : writeLink(text, url);
    })
    .join('')
    .replace(/\\!$/, '!');
}

/** Parsers disagree on delimiters inside a word, so only whole words keep their emphasis. */
function omitPartialEmphasis(spans: Span[]): Span[] {
  const isBoundary = (neighbor: Span | undefined, adjacentText: string): boolean =>
    !neighbor ||
    /\s/.test(adjacentText) ||
    (!neighbor.isBold && !neighbor.isItalic && WORD_BOUNDARY_PATTERN.test(adjacentText));
  return spans.map((span, index) => {
    const [previous, next] = [index > 0 ? spans[index - 1] : undefined, spans.at(index + 1)];
    const isWholeWords =
      isBoundary(previous, previous?.text.slice(-1) ?? '') &&
      (/\s$/.test(span.text) || isBoundary(next, next?.text.charAt(0) ?? ''));
    return isWholeWords ? span : { ...span, isBold: false, isItalic: false };
  });
}

function writeLink(text: string, url: string): string {
  const label = text.trimEnd();
  const destination = url.replace(URL_SYNTAX_PATTERN, encodeURIComponent).replace(/[()]/g, '\\$&');
  return `[${label}](${destination})${text.slice(label.length)}`;
}

function writeEmphasis({ text, isBold, isItalic }: Span): string {
  const delimiter = (isBold ? '**' : '') + (isItalic ? '*' : '');
  return escapeText(text).replace(EMPHASIZED_TEXT_PATTERN, `${delimiter}$&${delimiter}`);
}

function escapeText(text: string): string {
  return text.replace(INLINE_SYNTAX_PATTERN, '\\$&');
}
