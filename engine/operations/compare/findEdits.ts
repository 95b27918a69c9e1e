import diffSequences from 'diff-sequences';

/** Replaces the original's items from `originalStart` up to `originalEnd` with the revision's. */
export interface Edit {
  originalStart: number;
  originalEnd: number;
  revisedStart: number;
  revisedEnd: number;
}

/** Returns the fewest deletions and insertions that turn one sequence into the other. */
export function findEdits(originalKeys: string[], revisedKeys: string[]): Edit[] {
  // The search is quadratic in the number of differences. A key that one side lacks can never
  // match, so leaving it out keeps the result and makes unrelated pages quick.
  const originalIndexes = findSharedIndexes(originalKeys, revisedKeys);
  const revisedIndexes = findSharedIndexes(revisedKeys, originalKeys);

  const edits: Edit[] = [];
  let originalStart = 0;
  let revisedStart = 0;
  function addMatch(originalEnd: number, revisedEnd: number): void {
    if (originalEnd > originalStart || revisedEnd > revisedStart) {
      edits.push({ originalStart, originalEnd, revisedStart, revisedEnd });
    }
    originalStart = originalEnd + 1;
    revisedStart = revisedEnd + 1;
  }

  diffSequences(
    originalIndexes.length,
    revisedIndexes.length,
    (original, revised) =>
      originalKeys[originalIndexes[original]] === revisedKeys[revisedIndexes[revised]],
    (matchCount, original, revised) => {
      for (let offset = 0; offset < matchCount; offset += 1) {
        addMatch(originalIndexes[original + offset], revisedIndexes[revised + offset]);
      }
    },
  );
  // The two ends match, which closes a trailing edit.
  addMatch(originalKeys.length, revisedKeys.length);
  return edits;
}

function findSharedIndexes(keys: string[], otherKeys: string[]): number[] {
  const otherKeySet = new Set(otherKeys);
  return [...keys.keys()].filter((index) => otherKeySet.has(keys[index]));
}
