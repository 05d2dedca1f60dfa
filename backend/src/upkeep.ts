// The chores that every instance repeats while it serves. Each is safe to run on several at once.
import { MINUTE_MS } from '@guide/core/time';
import type { Context } from './context';
import { endIdleSessions } from './modules/accounts';
import { deleteExpiredShares } from './modules/friends';
import { discardUnusedPictures } from './modules/pictures';
import { sweepFiles } from './storage';

const forgetOldAttempts = ({ db, now }: Context) =>
  db.deleteFrom('throttles').where('resets_at', '<=', now()).execute();

const CHORES = [deleteExpiredShares, endIdleSessions, forgetOldAttempts, discardUnusedPictures, sweepFiles];

export async function doChores(context: Context) {
  for (const chore of CHORES) await chore(context).catch(err => context.log.warn({ err }, 'a chore failed'));
}

/** Does the chores now and each minute. It returns a function that stops them and waits for the last round. */
export function startUpkeep(context: Context) {
  let round: Promise<unknown> | null = null;
  const begin = () => (round ??= doChores(context).finally(() => (round = null)));
  const timer = setInterval(begin, MINUTE_MS);
  void begin();
  return async () => {
    clearInterval(timer);
    await round;
  };
}
