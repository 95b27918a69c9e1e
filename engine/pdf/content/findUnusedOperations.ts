import {
  CLIPPING_OPERATORS,
  PAINTING_OPERATORS,
  PATH_CONSTRUCTION_OPERATORS,
  PATH_ENDING_OPERATORS,
} from './operators';
import type { ContentOperation } from './parseContent';

/** These select a font or a pattern, which replaces the previous one. */
const SELECTING_OPERATORS = new Set(['Tf', 'scn', 'SCN']);
/** These set a clipping path or a soft mask, which lasts until the next `Q`. */
const MASKING_OPERATORS = new Set([
  ...PATH_CONSTRUCTION_OPERATORS,
  ...CLIPPING_OPERATORS,
  ...PATH_ENDING_OPERATORS,
  'gs',
]);

/**
 * Returns the operations that only prepare for painting that no longer happens. Their clipping
 * paths, masks, patterns and fonts would give removed content away.
 */
export function findUnusedOperations(
  operations: ContentOperation[],
  removedOperations: ReadonlySet<ContentOperation>,
): Set<ContentOperation> {
  const unusedOperations = new Set<ContentOperation>();
  // The masking operations since the last painting, with the `q` of each block that is still open.
  const pendingOperations: ContentOperation[] = [];
  const savedSelections: ContentOperation[][] = [];
  let selections: ContentOperation[] = [];
  for (const operation of operations) {
    const { operator } = operation;
    if (PAINTING_OPERATORS.has(operator) && !removedOperations.has(operation)) {
      pendingOperations.splice(0).forEach((pending) => unusedOperations.delete(pending));
      selections.forEach((selection) => unusedOperations.delete(selection));
      selections = [];
    } else if (MASKING_OPERATORS.has(operator)) {
      unusedOperations.add(operation);
      pendingOperations.push(operation);
    } else if (SELECTING_OPERATORS.has(operator)) {
      unusedOperations.add(operation);
      selections = [...selections.filter((other) => other.operator !== operator), operation];
    } else if (operator === 'q') {
      savedSelections.push(selections);
      pendingOperations.push(operation);
    } else if (operator === 'Q' && savedSelections.length > 0) {
      selections = savedSelections.pop() ?? [];
      const blockStart = pendingOperations.findLastIndex((pending) => pending.operator === 'q');
      pendingOperations.splice(Math.max(0, blockStart));
    }
  }
  return unusedOperations;
}
