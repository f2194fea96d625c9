/** Returns the index of the first of `sortedKeys` that is not less than `key`. */
export function findLowerBound(sortedKeys: string[], key: string): number {
  let low = 0;
  let high = sortedKeys.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((sortedKeys[middle] ?? '') < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Calls `visitKey` for each of `sortedKeys` that starts with `prefix`. */
export function visitPrefixRange(
  sortedKeys: string[],
  prefix: string,
  visitKey: (key: string, index: number) => void,
): void {
  for (let index = findLowerBound(sortedKeys, prefix); index < sortedKeys.length; index += 1) {
    const key = sortedKeys[index];
    if (!key?.startsWith(prefix)) return;
    visitKey(key, index);
  }
}
