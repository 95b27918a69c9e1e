import type { PDFStream } from '@cantoo/pdf-lib';

/** Copies the dictionary entries whose key satisfies `isCopied`, and returns `target`. */
export function copyStreamEntries<Target extends PDFStream>(
  source: PDFStream,
  target: Target,
  isCopied: (key: string) => boolean,
): Target {
  for (const [key, value] of source.dict.entries()) {
    if (isCopied(key.decodeText())) {
      target.dict.set(key, value);
    }
  }
  return target;
}
