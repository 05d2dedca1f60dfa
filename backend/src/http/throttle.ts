// Limits on attempts, counted in the database so that all instances share them.
import { hash } from 'node:crypto';
import { sql } from 'kysely';
import type { Context } from '../context';
import { GuideError } from '../errors';

export interface Limit {
  attempts: number;
  windowMs: number;
}

/** Hashed, so that the table holds no email or network address. */
const nameOf = (subject: string) => hash('sha256', subject, 'base64url');

/** Counts an attempt before it is made, so that a burst cannot slip through, and throws a 429 past the limit. */
export async function countAttempt({ db, now }: Context, subject: string, limit: Limit) {
  const time = now();
  const lapsed = sql`throttles.resets_at <= ${time}`;
  const { attempts, resets_at } = await db
    .insertInto('throttles')
    .values({ name: nameOf(subject), attempts: 1, resets_at: time + limit.windowMs })
    .onConflict(clash =>
      clash.column('name').doUpdateSet({
        attempts: sql`case when ${lapsed} then 1 else throttles.attempts + 1 end`,
        resets_at: sql`case when ${lapsed} then excluded.resets_at else throttles.resets_at end`,
      }),
    )
    .returning(['attempts', 'resets_at'])
    .executeTakeFirstOrThrow();
  if (attempts <= limit.attempts) return;
  const retryAfterS = Math.ceil((resets_at - time) / 1000);
  const message = `Too many attempts. Try again in ${Math.ceil(retryAfterS / 60)} min`;
  throw Object.assign(new GuideError(429, 'throttled', message), { retryAfterS });
}

/** Takes back an attempt that succeeded, so that only failures add up. */
export async function forgiveAttempt({ db }: Context, subject: string) {
  await db
    .updateTable('throttles')
    .set({ attempts: sql`attempts - 1` })
    .where('name', '=', nameOf(subject))
    .where('attempts', '>', 0)
    .execute();
}

/** Runs the work within each subject's limit. Only work that fails uses the limits up. */
export async function limitFailures<Result>(
  context: Context,
  limits: Record<string, Limit>,
  work: () => Promise<Result>,
) {
  for (const [subject, limit] of Object.entries(limits)) await countAttempt(context, subject, limit);
  const result = await work();
  for (const subject of Object.keys(limits)) await forgiveAttempt(context, subject);
  return result;
}
