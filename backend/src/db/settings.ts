// Named values that all instances share.
import { randomBytes } from 'node:crypto';
import type { Db } from './tables';

export const readSetting = async (db: Db, name: string) =>
  (await db.selectFrom('settings').select('value').where('name', '=', name).executeTakeFirst())?.value ?? null;

export async function writeSetting(db: Db, name: string, value: string) {
  await db
    .insertInto('settings')
    .values({ name, value })
    .onConflict(clash => clash.column('name').doUpdateSet({ value }))
    .execute();
}

export const randomToken = (bytes = 32) => randomBytes(bytes).toString('base64url');

/** A random secret, made on first use and the same for every instance from then on. */
export async function sharedSecret(db: Db, purpose: string): Promise<string> {
  const name = `secret:${purpose}`;
  const known = await readSetting(db, name);
  if (known) return known;
  const { value } = await db
    .insertInto('settings')
    .values({ name, value: randomToken() })
    .onConflict(clash => clash.column('name').doUpdateSet({ name }))
    .returning('value')
    .executeTakeFirstOrThrow();
  return value;
}
