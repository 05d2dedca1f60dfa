// Runs slow jobs side by side without holding all their pictures in memory.
import { availableParallelism } from 'node:os';

export async function mapFewAtOnce<Item, Result>(items: readonly Item[], work: (item: Item) => Promise<Result>) {
  const results: Result[] = [];
  const queue = items.entries();
  const lanes = Array.from({ length: Math.min(8, availableParallelism()) }, async () => {
    for (const [at, item] of queue) results[at] = await work(item);
  });
  await allSettled(lanes);
  return results;
}

/** Like Promise.all, but a failure waits for the rest, so that nothing is still writing when the caller cleans up. */
export async function allSettled<Jobs extends readonly unknown[] | []>(jobs: Jobs) {
  await Promise.allSettled(jobs);
  return Promise.all(jobs);
}
