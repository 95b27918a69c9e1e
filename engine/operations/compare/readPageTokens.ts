import { transformRect } from '../../../src/core/geometry/matrix';
import type { Rect } from '../../../src/core/geometry/shapes';
import { readUtf16String } from '../../pdf/pdfium/memory';
import { readPdfToViewMatrix, readRect } from '../../pdf/pdfium/pageRects';
import type { PdfiumPage } from '../../pdf/pdfium/PdfiumDocument';
import { mapAnnotations, readAnnotationText } from '../../pdf/pdfium/readPageText';
import { readPageWords } from '../../pdf/pdfium/readPageWords';

// Scripts that put no spaces between words, and their punctuation, compare character by character.
const UNSPACED = String.raw`\p{sc=Han}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}\u3001-\u30ff\uff00-\uffef`;
const TOKEN_PATTERN = new RegExp(String.raw`[${UNSPACED}]\p{M}*|[^\s${UNSPACED}]+`, 'gu');
const CHECK_MARK = '✓';

/** One unit of a comparison. */
export interface Token {
  /** Tokens with equal keys are the same word. */
  key: string;
  /** With the space that follows it. */
  text: string;
  /** In view space. A word that is hyphenated at a line's end has two. */
  boxes: Rect[];
}

/** Returns the words of a page's text, field values and annotations, and its ticked boxes. */
export function readPageTokens(page: PdfiumPage): Token[] {
  const pdfToView = readPdfToViewMatrix(page);
  const annotationTokens = mapAnnotations(page, (annotation) => {
    const rect = readRect(page.pdfium, (pointer) =>
      page.pdfium.FPDFAnnot_GetRect(annotation, pointer),
    );
    return readAnnotationTokens(page, annotation, transformRect(pdfToView, rect));
  });
  return [...readContentTokens(page), ...annotationTokens.flat()];
}

function readContentTokens(page: PdfiumPage): Token[] {
  const tokens: Token[] = [];
  let continuesLastToken = false;
  for (const { text, box, isHyphenated } of readPageWords(page)) {
    for (const token of splitIntoTokens(text, (start, end) => sliceBox(box, start, end))) {
      const firstPart = continuesLastToken ? tokens.pop() : undefined;
      tokens.push(firstPart ? joinTokens(firstPart, token) : token);
      continuesLastToken = false;
    }
    continuesLastToken = isHyphenated;
  }
  return tokens;
}

function readAnnotationTokens(page: PdfiumPage, annotation: number, box: Rect): Token[] {
  const { pdfium, formHandle } = page;
  if (!pdfium.FPDFAnnot_IsChecked(formHandle, annotation)) {
    return splitIntoTokens(readAnnotationText(page, annotation), () => box);
  }
  // The key names the field and its option, so that a tick that moved is a change.
  const key = [pdfium.FPDFAnnot_GetFormFieldName, pdfium.FPDFAnnot_GetFormFieldExportValue]
    .map((getString) =>
      readUtf16String(pdfium, (pointer, byteCount) =>
        getString(formHandle, annotation, pointer, byteCount),
      ),
    )
    .join(CHECK_MARK);
  return [{ key, text: `${CHECK_MARK} `, boxes: [box] }];
}

/** `getBox` receives a token's start and end as fractions of the text's length. */
function splitIntoTokens(text: string, getBox: (start: number, end: number) => Rect): Token[] {
  return Array.from(text.matchAll(TOKEN_PATTERN), ({ 0: word, index }) => {
    const end = index + word.length;
    const isFollowedBySpace = text.charAt(end).trim() === '';
    return {
      // A ligature equals its letters. A hyphen between letters is ignored, because text that flows
      // differently cannot tell "self-employed" from "self-" and "employed" on two lines.
      key: word
        .replace(/[\ufb00-\ufb06]/g, (ligature) => ligature.normalize('NFKC'))
        .replace(/(?<=\p{L})-(?=\p{L})/gu, '')
        .normalize('NFC'),
      text: isFollowedBySpace ? `${word} ` : word,
      boxes: [getBox(index / text.length, end / text.length)],
    };
  });
}

function joinTokens(first: Token, second: Token): Token {
  return {
    key: first.key + second.key,
    text: first.text.trimEnd() + second.text,
    boxes: [...first.boxes, ...second.boxes],
  };
}

/** Returns the part of a run's box between two fractions of its longer side. */
function sliceBox(box: Rect, start: number, end: number): Rect {
  if (box.width >= box.height) {
    return { ...box, x: box.x + box.width * start, width: box.width * (end - start) };
  }
  return { ...box, y: box.y + box.height * start, height: box.height * (end - start) };
}
