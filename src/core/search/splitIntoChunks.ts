const MAX_CHUNK_LENGTH = 2000;
const MAX_BOUNDARY_DISTANCE = 300;

/** Ends of sentences first, then line breaks that split no word, then spaces. */
const BOUNDARY_PATTERNS = [/[.!?।؟]\s|[。！？]/g, /[^-]\n/g, / /g];

export interface TextRange {
  start: number;
  end: number;
}

/** Splits a page's text into consecutive ranges of similar length, at most 2,000 characters. */
export function splitIntoChunks(text: string): TextRange[] {
  const chunks: TextRange[] = [];
  let start = 0;
  while (start < text.length) {
    const remainingLength = text.length - start;
    const remainingChunkCount = Math.ceil(remainingLength / MAX_CHUNK_LENGTH);
    const targetEnd = start + Math.ceil(remainingLength / remainingChunkCount);
    const end = remainingChunkCount === 1 ? text.length : findBoundaryBefore(text, targetEnd);
    chunks.push({ start, end });
    start = end;
  }
  return chunks;
}

function findBoundaryBefore(text: string, index: number): number {
  const windowStart = index - MAX_BOUNDARY_DISTANCE;
  const windowText = text.slice(windowStart, index);
  for (const pattern of BOUNDARY_PATTERNS) {
    const lastMatch = [...windowText.matchAll(pattern)].at(-1);
    if (lastMatch) {
      return windowStart + lastMatch.index + lastMatch[0].length;
    }
  }
  const isInsideSurrogatePair = /[\udc00-\udfff]/.test(text.charAt(index));
  return isInsideSurrogatePair ? index - 1 : index;
}
