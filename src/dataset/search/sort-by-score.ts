/**
 * Returns `indexes` by descending score, and in their given order within one score. It is a bucket sort: there
 * are few distinct scores, and a comparator over thousands of matches takes longer than a frame on Hermes.
 */
export function sortByScore(indexes: number[], scores: ArrayLike<number>): number[] {
  const buckets = new Map<number, number[]>();
  indexes.forEach((index) => {
    const score = scores[index] ?? 0;
    const bucket = buckets.get(score);
    if (bucket) bucket.push(index);
    else buckets.set(score, [index]);
  });

  const [bestBucket = [], ...otherBuckets] = Array.from(buckets.keys())
    .sort((first, second) => second - first)
    .map((score) => buckets.get(score) ?? []);
  return bestBucket.concat(...otherBuckets);
}
