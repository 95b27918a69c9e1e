/** Returns where the item at `index` shows while the one at `fromIndex` hovers over `toIndex`. */
export function getShiftedIndex(index: number, fromIndex: number, toIndex: number): number {
  'worklet';
  if (index === fromIndex) {
    return toIndex;
  }
  const indexAfterRemoval = index > fromIndex ? index - 1 : index;
  return indexAfterRemoval >= toIndex ? indexAfterRemoval + 1 : indexAfterRemoval;
}
