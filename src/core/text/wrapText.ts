const LINE_BREAK_PATTERN = /\r\n|[\n\r\u2028\u2029]/;
// A line can break after spaces or a hyphen, and around a CJK character.
const WORD_PATTERN = /[\u2e80-\u9fff][、。，]? *|[^ \u2e80-\u9fff-]+-* *|[ -]+/g;
const CHARACTER_PATTERN = /\P{M}\p{M}*|\p{M}+/gu;

function splitLines(text: string): string[] {
  return text.split(LINE_BREAK_PATTERN);
}

/** Breaks `text` at its line breaks, between words, and inside a word wider than `maxWidth`. */
export function wrapText(
  text: string,
  maxWidth: number,
  measureLine: (line: string) => number,
): string[] {
  const isTooWide = (line: string): boolean => measureLine(line.trimEnd()) > maxWidth;
  const lines: string[] = [];
  for (const paragraph of splitLines(text)) {
    const segments = (paragraph.match(WORD_PATTERN) ?? []).flatMap((word) =>
      isTooWide(word) ? (word.match(CHARACTER_PATTERN) ?? []) : [word],
    );
    let line = '';
    for (const segment of segments) {
      if (line !== '' && segment.trim() !== '' && isTooWide(line + segment)) {
        lines.push(line.trimEnd());
        line = '';
      }
      line += segment;
    }
    lines.push(line.trimEnd());
  }
  return lines;
}
