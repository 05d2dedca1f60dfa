// One pass of the backup, as steps of which any may fail without stopping the others.
import { MINUTE_MS } from '@guide/core/time';
import { isAxiosError } from 'axios';
import { SignedOutError, type AccountSession } from '../account/session';
import { connection } from '../connection';

/** For a long track or a photo on one bar of signal. */
export const SLOW_TRANSFER = { timeout: 5 * MINUTE_MS };

/** After this many requests in a row with no answer, the fault is the line's and not the items'. */
const SILENCES_MAX = 3;

export type BackupRound = ReturnType<typeof startRound>;

export function startRound(session: AccountSession) {
  const errors: unknown[] = [];
  let silences = 0;
  return {
    session,
    errors,
    /** Says whether the step succeeded. It throws only when there is no use in going on. */
    async step(work: () => Promise<unknown>): Promise<boolean> {
      try {
        await work();
        silences = 0;
        return true;
      } catch (error) {
        silences = isAxiosError(error) && !error.response ? silences + 1 : 0;
        if (error instanceof SignedOutError || silences >= SILENCES_MAX || !connection.get().online) throw error;
        errors.push(error);
        return false;
      }
    },
  };
}
