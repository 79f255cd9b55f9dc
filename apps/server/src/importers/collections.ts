export function groupBy<Item, Key>(items: Item[], getKey: (item: Item) => Key): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

/** Keeps the first item of each key. */
export function removeDuplicates<Item>(items: Item[], getKey: (item: Item) => string): Item[] {
  return [...groupBy(items, getKey).values()].map(([first]) => first);
}
