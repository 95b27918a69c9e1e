import { sortBy } from 'es-toolkit';

import type { FieldLocation } from '../entities/FormField';
import type { Rect } from '../geometry/shapes';

/** Whether two boxes share more than half of the height of the shorter one. */
export function isOnSameRow(first: Rect, second: Rect): boolean {
  const top = Math.max(first.y, second.y);
  const bottom = Math.min(first.y + first.height, second.y + second.height);
  return bottom - top > Math.min(first.height, second.height) / 2;
}

/** Sorts by page, then by row from the top, then from the left. Hidden items come last. */
export function sortInReadingOrder<Item extends { location: FieldLocation | null }>(
  items: Item[],
): Item[] {
  const entries = items.flatMap((item) => (item.location ? { item, ...item.location } : []));
  const rows: (FieldLocation & { item: Item })[][] = [];
  for (const entry of sortBy(entries, ['pageIndex', ({ rect }) => rect.y])) {
    const row = rows.at(-1);
    const belongsToRow = row?.every(
      ({ pageIndex, rect }) => pageIndex === entry.pageIndex && isOnSameRow(rect, entry.rect),
    );
    if (row && belongsToRow) {
      row.push(entry);
    } else {
      rows.push([entry]);
    }
  }
  return rows
    .flatMap((row) => sortBy(row, [({ rect }) => rect.x]).map(({ item }) => item))
    .concat(items.filter((item) => !item.location));
}
