// Long jobs are generators, so that a phone can draw between their steps.

/** Yields the share done so far, from 0 to 1, every few milliseconds of work. */
export type Work<Result> = Generator<number, Result, void>;

/** Points handled between two yields. */
export const POINTS_A_STEP = 500;

/** Runs a job to its end at once. */
export function finish<Result>(work: Work<Result>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}

/** Runs a job as the stretch `from`..`to` of a larger one. */
export function* asPart<Result>(work: Work<Result>, from: number, to: number): Work<Result> {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
    yield from + step.value * (to - from);
  }
}
