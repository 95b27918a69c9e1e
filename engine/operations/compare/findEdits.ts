import diffSequences from 'diff-sequences';
import { intersection } from 'es-toolkit';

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
  const idsByKey = new Map(intersection(originalKeys, revisedKeys).map((key, id) => [key, id]));
  const original = findSharedItems(originalKeys, idsByKey);
  const revised = findSharedItems(revisedKeys, idsByKey);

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
    original.ids.length,
    revised.ids.length,
    (originalIndex, revisedIndex) => original.ids[originalIndex] === revised.ids[revisedIndex],
    (matchCount, originalIndex, revisedIndex) => {
      for (let offset = 0; offset < matchCount; offset += 1) {
        addMatch(original.indexes[originalIndex + offset], revised.indexes[revisedIndex + offset]);
      }
    },
  );
  // The two ends match, which closes a trailing edit.
  addMatch(originalKeys.length, revisedKeys.length);
  return edits;
}

/** Returns the indexes of the keys that have an id, and those ids, which compare faster. */
function findSharedItems(
  keys: string[],
  idsByKey: Map<string, number>,
): { indexes: number[]; ids: number[] } {
  const indexes = [];
  const ids = [];
  for (const [index, key] of keys.entries()) {
    const id = idsByKey.get(key);
    if (id !== undefined) {
      indexes.push(index);
      ids.push(id);
    }
  }
  return { indexes, ids };
}
