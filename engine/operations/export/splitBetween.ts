/** Splits `items` into consecutive groups, wherever `isBoundary` holds for two neighbours. */
export function splitBetween<Item>(
  items: Item[],
  isBoundary: (previous: Item, next: Item) => boolean,
): Item[][] {
  const groups: Item[][] = [];
  let startIndex = 0;
  for (let index = 1; index <= items.length; index += 1) {
    if (index === items.length || isBoundary(items[index - 1], items[index])) {
      groups.push(items.slice(startIndex, index));
      startIndex = index;
    }
  }
  return groups;
}
