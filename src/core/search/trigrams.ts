import { windowed } from 'es-toolkit';

export const TRIGRAM_LENGTH = 3;

/** The trigram index cannot find shorter text, so that takes a scan. */
export function isIndexable(text: string): boolean {
  return Array.from(text).length >= TRIGRAM_LENGTH;
}

/** Returns every run of `size` code points, or `text` itself when it is shorter. */
export function getNgrams(text: string, size: number): string[] {
  const characters = Array.from(text);
  return characters.length <= size
    ? [text]
    : windowed(characters, size).map((ngram) => ngram.join(''));
}
