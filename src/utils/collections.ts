/** Removes `item` if present, else appends it. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item)
    ? items.filter(other => other !== item)
    : [...items, item];
}

export function removeDuplicates<Item>(items: readonly Item[]): Item[] {
  return [...new Set(items)];
}

export function sumBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Keeps the order of `items` within and between groups. */
export function groupItems<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

export function indexById<Item extends { id: string }>(
  items: readonly Item[],
): Map<string, Item> {
  return new Map(items.map(item => [item.id, item]));
}

export function splitIntoChunks<Item>(
  items: readonly Item[],
  chunkSize: number,
): Item[][] {
  const chunks: Item[][] = [];
  for (let start = 0; start < items.length; start += chunkSize) {
    chunks.push(items.slice(start, start + chunkSize));
  }
  return chunks;
}

export function moveItem<Item>(
  items: readonly Item[],
  fromIndex: number,
  toIndex: number,
): Item[] {
  const result = items.filter((_, index) => index !== fromIndex);
  result.splice(toIndex, 0, items[fromIndex]);
  return result;
}
