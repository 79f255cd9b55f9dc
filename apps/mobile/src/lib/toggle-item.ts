/** Returns `items` with or without `item`. By default it is added when absent and removed when present. */
export function toggleItem<Item>(items: readonly Item[], item: Item, isIncluded = !items.includes(item)): Item[] {
  const otherItems = items.filter((other) => other !== item);
  return isIncluded ? [...otherItems, item] : otherItems;
}
