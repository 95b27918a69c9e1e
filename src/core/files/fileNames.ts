import sanitizeFilename from 'sanitize-filename';

import { truncateUtf8 } from '../text/truncateUtf8';

// File systems allow 255 bytes. The rest is room for an extension and a " (2)" suffix.
const MAX_STEM_BYTES = 200;
const EXTENSION_PATTERN = /\.[a-z0-9]{1,10}$/i;
// Direction overrides can make "fdp.exe" read as "exe.pdf".
const BIDI_CONTROL_PATTERN = /[\u202a-\u202e\u2066-\u2069]/g;

/** Splits "a.b.pdf" into the stem "a.b" and the extension ".pdf". */
export function splitFileName(fileName: string): { stem: string; extension: string } {
  const extension = EXTENSION_PATTERN.exec(fileName)?.[0] ?? '';
  return { stem: fileName.slice(0, fileName.length - extension.length), extension };
}

/** Returns a name without directories, control characters or excess length, valid on any system. */
export function toSafeFileName(fileName: string): string {
  const { stem, extension } = splitFileName(fileName.replace(BIDI_CONTROL_PATTERN, ''));
  const safeStem = truncateUtf8(sanitizeFilename(stem, { replacement: '_' }), MAX_STEM_BYTES);
  const visibleStem = safeStem.replace(/^[\s.]+/, '').trimEnd();
  return (visibleStem || 'file') + extension;
}

/** Makes each name safe and appends " (2)", " (3)", ... to repeats, ignoring case. */
export function toUniqueFileNames(fileNames: string[]): string[] {
  const usedNames = new Set<string>();
  return fileNames.map((fileName) => {
    const { stem, extension } = splitFileName(toSafeFileName(fileName));
    const isUsed = (candidate: string): boolean =>
      usedNames.has((candidate + extension).toLowerCase());
    const uniqueName = appendCopyNumber(stem, isUsed) + extension;
    usedNames.add(uniqueName.toLowerCase());
    return uniqueName;
  });
}

/** Returns the first of "name", "name (2)", "name (3)", ... that is not in use. */
export function appendCopyNumber(name: string, isUsed: (candidate: string) => boolean): string {
  let candidate = name;
  for (let copyNumber = 2; isUsed(candidate); copyNumber += 1) {
    candidate = `${name} (${copyNumber})`;
  }
  return candidate;
}
