// Ordering of asynchronous work.

/** A queue whose jobs run one at a time. A job that fails does not stop the next. */
export function oneAtATime() {
  let last: Promise<unknown> = Promise.resolve();
  return <T>(job: () => Promise<T>): Promise<T> => {
    const result = last.then(job);
    last = result.catch(() => undefined);
    return result;
  };
}

/** Lets the screen draw and answer taps between the slices of a long job. */
export const breathe = () => new Promise<void>(resolve => setTimeout(resolve, 0));

/** For work begun before it is needed: its failure is reported when it is awaited, and not at all if it never is. */
export function startAhead<T>(work: Promise<T>): Promise<T> {
  work.catch(() => undefined);
  return work;
}
