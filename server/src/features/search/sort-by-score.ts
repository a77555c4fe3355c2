/** Scores are compared to six decimal places. */
const SCORE_SCALE = 1e6;

/**
 * `items` in descending order of score, with equal scores in their original order. Each score and index
 * is packed into one integer, because a typed array sorts several times faster than a comparator does.
 */
export function sortByScore<Item extends { score: number }>(items: Item[]): Item[] {
  const itemCount = items.length;
  const keys = new Float64Array(itemCount);
  items.forEach(({ score }, index) => {
    keys[index] = Math.round(-score * SCORE_SCALE) * itemCount + index;
  });

  const sortedItems: Item[] = [];
  for (const key of keys.sort()) {
    const item = items[key - Math.floor(key / itemCount) * itemCount];
    if (item) sortedItems.push(item);
  }
  return sortedItems;
}
