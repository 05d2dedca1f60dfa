// Runs one of core's long jobs without freezing the screen.
import type { Work } from '@guide/core/formats';
import { breathe } from './inTurn';

/** The share done so far, from 0 to 1. It may throw to abandon the job. */
export type OnProgress = (share: number) => void;

const SLICE_MS = 24;

export async function inSlices<Result>(work: Work<Result>, onProgress?: OnProgress): Promise<Result> {
  for (let sliceStart = Date.now(); ;) {
    const step = work.next();
    if (step.done) return step.value;
    if (Math.abs(Date.now() - sliceStart) >= SLICE_MS) {
      onProgress?.(step.value);
      await breathe();
      sliceStart = Date.now();
    }
  }
}

/** Reports a step's own progress as the stretch `from`..`to` of the whole. */
export const stretchOf =
  (onProgress: OnProgress | undefined, from: number, to: number): OnProgress =>
  share =>
    onProgress?.(from + share * (to - from));
