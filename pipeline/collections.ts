export function getUniqueValues<T>(values: T[]): T[] {
  return [...new Set(values)];
}

/** Keeps the first item of each key. */
export function getUniqueItems<T>(items: T[], getKey: (item: T) => string): T[] {
  return [...groupItems(items, (item) => [getKey(item)]).values()].map(([firstItem]) => firstItem);
}

/** Adds each item to the group of each of its keys, in the order of `items`. */
export function groupItems<T>(items: T[], getKeys: (item: T) => string[]): Map<string, [T, ...T[]]> {
  const groups = new Map<string, [T, ...T[]]>();
  for (const item of items) {
    for (const key of getKeys(item)) {
      const group = groups.get(key);
      if (group) group.push(item);
      else groups.set(key, [item]);
    }
  }
  return groups;
}
