/** Splits `items` into consecutive groups, wherever `isBoundary` holds for two neighbours. */
export function splitBetween<Item>(
  items: Item[],
  isBoundary: (previous: Item, next: Item) => boolean,
): Item[][] {
  const groups: Item[][] = [];
  for (const [index, item] of items.entries()) {
    if (index === 0 || isBoundary(items[index - 1], item)) {
      groups.push([item]);
    } else {
      groups[groups.length - 1].push(item);
    }
  }
  return groups;
}
