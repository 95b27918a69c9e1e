/**
 * Returns `name`, or the first of "name_2", "name_3", ... for which `isUsed` is false. Suffixes
 * start after `sourceIndex`, so that hundreds of sources with equal names do not try them all.
 */
export function findUnusedName(
  name: string,
  isUsed: (candidate: string) => boolean,
  sourceIndex = 1,
): string {
  // The suffix of a byte string that holds UTF-16 needs two bytes per character as well.
  const highByte = name.startsWith('\xFE\xFF') ? '\0' : '';
  let candidate = name;
  for (let copyNumber = Math.max(2, sourceIndex + 1); isUsed(candidate); copyNumber += 1) {
    candidate = name + `_${copyNumber}`.replace(/./g, `${highByte}$&`);
  }
  return candidate;
}
