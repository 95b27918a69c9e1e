import { sumBy } from 'es-toolkit';
import fc from 'fast-check';

import { findEdits } from './findEdits';

const sequences = fc.array(fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f'), { maxLength: 8 });

function countCommonItems([first, ...rest], other) {
  if (first === undefined) {
    return 0;
  }
  const index = other.indexOf(first);
  const countWithFirst = index < 0 ? 0 : 1 + countCommonItems(rest, other.slice(index + 1));
  return Math.max(countWithFirst, countCommonItems(rest, other));
}

it('returns edits that turn the original into the revision', () => {
  fc.assert(
    fc.property(sequences, sequences, (original, revised) => {
      const edited = [...original];
      for (const edit of findEdits(original, revised).reverse()) {
        const insertedItems = revised.slice(edit.revisedStart, edit.revisedEnd);
        edited.splice(edit.originalStart, edit.originalEnd - edit.originalStart, ...insertedItems);
      }

      expect(edited).toEqual(revised);
    }),
    { seed: 1, numRuns: 500 },
  );
});

it('deletes no more items than necessary', () => {
  fc.assert(
    fc.property(sequences, sequences, (original, revised) => {
      const deletionCount = sumBy(
        findEdits(original, revised),
        (edit) => edit.originalEnd - edit.originalStart,
      );

      expect(deletionCount).toBe(original.length - countCommonItems(original, revised));
    }),
    { seed: 1, numRuns: 500 },
  );
});
