// Long jobs that only one instance may run at a time. A lease lapses soon after its holder dies.
// Leases go by the real clock, since real timers renew them.
import { randomUUID } from 'node:crypto';
import { hostname } from 'node:os';
import { codeOf, GuideError } from '../errors';
import { isPostgres } from './locks';
import type { Db } from './tables';

const LEASE_MS = 30_000;

/** On one machine a dead holder can be seen at once, so a job that was interrupted need not wait to run again. */
function hasDied(db: Db, holder: string) {
  const [host, pid] = holder.split(' ');
  if (isPostgres(db) || host !== hostname()) return false;
  try {
    return !process.kill(Number(pid), 0);
  } catch (error) {
    return codeOf(error) === 'ESRCH';
  }
}

const leaseNamed = (db: Db, name: string) =>
  db.selectFrom('leases').selectAll().where('name', '=', name).executeTakeFirst();

export async function isLeased(db: Db, name: string) {
  const lease = await leaseNamed(db, name);
  return !!lease && lease.expires_at > Date.now() && !hasDied(db, lease.holder);
}

/** Runs the work under the named lease, or throws a 409 with the code `busy` if another holds it. */
export async function withLease<Result>(db: Db, name: string, work: () => Promise<Result>): Promise<Result> {
  const release = (holder: string) => db.deleteFrom('leases').where('holder', '=', holder).execute();
  const last = await leaseNamed(db, name);
  if (last && hasDied(db, last.holder)) await release(last.holder);

  const holder = `${hostname()} ${process.pid} ${randomUUID()}`;
  const term = () => ({ holder, expires_at: Date.now() + LEASE_MS });
  const won = await db
    .insertInto('leases')
    .values({ name, ...term() })
    .onConflict(clash => clash.column('name').doUpdateSet(term()).where('leases.expires_at', '<=', Date.now()))
    .returning('name')
    .executeTakeFirst();
  if (!won) throw new GuideError(409, 'busy', `"${name}" is already running. Try again when it has finished`);

  // A failed renewal or release only lets the lease lapse.
  const ignore = () => undefined;
  const renew = () => db.updateTable('leases').set(term()).where('holder', '=', holder).execute().catch(ignore);
  const timer = setInterval(renew, LEASE_MS / 6).unref();
  try {
    return await work();
  } finally {
    clearInterval(timer);
    await release(holder).catch(ignore);
  }
}
