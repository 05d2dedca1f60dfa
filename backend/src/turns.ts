// Long work on the API's thread, cut into turns so that phones' requests go in between.
import { setImmediate as letOthersRun } from 'node:timers/promises';

const TURN_MS = 15;

export async function mapInTurns<Item, Result>(
  items: readonly Item[],
  change: (item: Item, at: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let endMs = performance.now() + TURN_MS;
  for (const item of items) {
    results.push(change(item, results.length));
    if (performance.now() < endMs) continue;
    await letOthersRun();
    endMs = performance.now() + TURN_MS;
  }
  return results;
}
