/** Splits `items` into runs, starting a new run wherever `isSameGroup` is false. */
export function groupAdjacent<Item>(
  items: Item[],
  isSameGroup: (previous: Item, current: Item) => boolean,
): Item[][] {
  const groups: Item[][] = [];
  for (const item of items) {
    const group = groups.at(-1) ?? [];
    const previous = group.at(-1);
    if (previous !== undefined && isSameGroup(previous, item)) group.push(item);
    else groups.push([item]);
  }
  return groups;
}
