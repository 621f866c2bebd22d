/** Sorts by ascending key, computing each key once. */
export function sortByKey<Item>(
  items: readonly Item[],
  getKey: (item: Item) => number | string,
): Item[] {
  return items
    .map(item => ({ item, key: getKey(item) }))
    .sort(
      (first, second) =>
        Number(first.key > second.key) - Number(first.key < second.key),
    )
    .map(({ item }) => item);
}

export function sortNewestFirst<Item extends { createdAt: string }>(
  items: readonly Item[],
): Item[] {
  return sortByKey(items, ({ createdAt }) => -Date.parse(createdAt));
}
