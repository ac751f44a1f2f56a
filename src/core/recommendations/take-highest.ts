/** Returns the `count` items with the highest scores in descending order, and sorts only those. */
export function takeHighest<Item>(
  items: Item[],
  count: number,
  getScore: (item: Item) => number,
): Item[] {
  // A typed array sorts natively, without a comparator call for each pair.
  const minScore = new Float64Array(items.map(getScore)).sort().at(-count) ?? -Infinity;
  return items
    .filter((item) => getScore(item) >= minScore)
    .sort((a, b) => getScore(b) - getScore(a))
    .slice(0, count);
}
