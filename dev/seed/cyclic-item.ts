/** Returns `items[index]`, wrapping around at the end. It varies the sample data without randomness. */
export function getCyclicItem<Item>(items: Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) {
    throw new Error(`No item at index=${index} in a list of length=${items.length}`);
  }
  return item;
}
