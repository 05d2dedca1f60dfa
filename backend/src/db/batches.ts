// Keeps statements and pages to a bounded size.
import { chunk } from 'es-toolkit/array/chunk';

/** Keeps a statement within the number of bound values that both databases accept. */
export const inBatches = <Item>(items: readonly Item[], size = 500): Item[][] => chunk(items, size);

/** Where a page of changes ends: at the last one that fits, and never before the first. */
export function lastStampWithin(changes: { stamp: number; bytes: number }[], bytesMax: number) {
  let total = 0;
  return changes.filter(({ bytes }, index) => (total += bytes) <= bytesMax || index === 0).at(-1)?.stamp;
}
