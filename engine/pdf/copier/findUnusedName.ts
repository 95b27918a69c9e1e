/** Returns `name`, or the first of "name_2", "name_3", ... for which `isUsed` is false. */
export function findUnusedName(name: string, isUsed: (candidate: string) => boolean): string {
  // The suffix of a byte string that holds UTF-16 needs two bytes per character as well.
  const highByte = name.startsWith('\xFE\xFF') ? '\0' : '';
  let candidate = name;
  for (let copyNumber = 2; isUsed(candidate); copyNumber += 1) {
    candidate = name + `_${copyNumber}`.replace(/./g, `${highByte}$&`);
  }
  return candidate;
}
