// Ordering of asynchronous work.
import { limitAsync } from 'es-toolkit/promise/limitAsync';

/** A queue whose jobs run one at a time. A job that fails does not stop the next. */
export const oneAtATime = () => limitAsync(<T>(job: () => Promise<T>) => job(), 1);

/** Lets the screen draw and answer taps between the slices of a long job. */
export const breathe = () => new Promise<void>(resolve => setTimeout(resolve, 0));

/** For work begun before it is needed: its failure is reported when it is awaited, and not at all if it never is. */
export function startAhead<T>(work: Promise<T>): Promise<T> {
  work.catch(() => undefined);
  return work;
}
