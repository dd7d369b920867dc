/** Compressed sparse rows: the items of `group` are at `firstItems[group]` to `firstItems[group + 1]`, exclusive. */
export interface Grouping {
  firstItems: Uint32Array;
  items: Uint32Array;
}

/** Groups the integers below `itemCount` with a stable counting sort. */
export function groupItems(itemCount: number, groupCount: number, getGroup: (item: number) => number): Grouping {
  const firstItems = new Uint32Array(groupCount + 1);
  for (let item = 0; item < itemCount; item++) firstItems[getGroup(item) + 1]++;
  for (let group = 0; group < groupCount; group++) firstItems[group + 1] += firstItems[group];
  const nextIndexes = firstItems.slice();
  const items = new Uint32Array(itemCount);
  for (let item = 0; item < itemCount; item++) items[nextIndexes[getGroup(item)]++] = item;
  return { firstItems, items };
}

export function appendToGroup<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

/** The index of the first element of `sortedValues` that is not less than `value`. */
export function findLowerBound(sortedValues: ArrayLike<number>, value: number): number {
  let lowIndex = 0;
  let highIndex = sortedValues.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if (sortedValues[middleIndex] < value) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}
