// The progress of one long action at a time.
import { useState } from 'react';
import type { OnProgress } from '../services/inSlices';

/** `progress` is null while nothing runs. It moves in whole steps, so that drawing it does not slow the work. */
export function useProgress() {
  const [progress, setProgress] = useState<number | null>(null);
  async function run<T>(action: (onProgress: OnProgress) => Promise<T>): Promise<T | undefined> {
    if (progress !== null) return undefined;
    setProgress(0);
    try {
      return await action(share => setProgress(Math.round(share * 25) / 25));
    } finally {
      setProgress(null);
    }
  }
  return { progress, run };
}
