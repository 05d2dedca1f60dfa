// Editors, their passwords, and the one-time links that set them.
import { DAY_MS } from '@guide/core/time';
import { hash } from 'node:crypto';
import type { Context } from '../../context';
import { randomToken, withLock, type Db } from '../../db';
import { GuideError } from '../../errors';
import { hashPassword, passwordMatches } from '../../passwords';

export interface Editor {
  email: string;
  name: string;
}

export const PASSWORD_MIN = 12;
export const PASSWORD_MAX = 200;
const LINK_LIFE_MS = 3 * DAY_MS;

/** Only hashes are stored, so a copy of the database opens no door. */
export const hashOfToken = (token: string): string => hash('sha256', token);

export const emailKey = (email: string): string => email.trim().toLowerCase();

export const listEditors = (db: Db): Promise<Editor[]> =>
  db.selectFrom('editors').select(['email', 'name']).orderBy('email').execute();

export const passwordFault = (password: string): string | undefined =>
  password.length < PASSWORD_MIN || password.length > PASSWORD_MAX
    ? `must have ${PASSWORD_MIN} to ${PASSWORD_MAX} characters.`
    : undefined;

/** Ends the editor's sessions, and any link for them or for a first editor. */
async function closeDoors(tx: Db, email: string) {
  await tx.deleteFrom('editor_sessions').where('email', '=', email).execute();
  await tx
    .deleteFrom('editor_links')
    .where(where => where.or([where('email', '=', email), where('email', 'is', null)]))
    .execute();
}

/** Makes the editor, or resets their password. With a `linkToken`, only if that link is still good. */
export async function saveEditor(context: Context, { email, name }: Editor, password: string, linkToken?: string) {
  const password_hash = await hashPassword(password);
  await withLock(context.db, 'editors', async tx => {
    if (linkToken !== undefined) await requireLink({ ...context, db: tx }, linkToken);
    await tx
      .insertInto('editors')
      .values({ email, name, password_hash })
      .onConflict(clash => clash.column('email').doUpdateSet({ name, password_hash }))
      .execute();
    await closeDoors(tx, email);
  });
}

/** False if there was neither such an editor nor a link for one. */
export const removeEditor = ({ db }: Context, email: string): Promise<boolean> =>
  withLock(db, 'editors', async tx => {
    const links = await tx.deleteFrom('editor_links').where('email', '=', email).returning('email').execute();
    const editors = await tx.deleteFrom('editors').where('email', '=', email).returning('email').execute();
    await tx.deleteFrom('editor_sessions').where('email', '=', email).execute();
    return links.length + editors.length > 0;
  });

export async function editorWithPassword({ db }: Context, email: string, password: string): Promise<Editor | null> {
  const row = await db.selectFrom('editors').selectAll().where('email', '=', email).executeTakeFirst();
  const matches = await passwordMatches(row?.password_hash, password);
  return row && matches ? { email, name: row.name } : null;
}

/** The path of a link for choosing a password. With no email it makes the first editor. */
export async function createLink({ db, now }: Context, email: string | null): Promise<string> {
  const token = randomToken();
  await db.deleteFrom('editor_links').where('expires_at', '<=', now()).execute();
  await db
    .insertInto('editor_links')
    .values({ token_hash: hashOfToken(token), email, expires_at: now() + LINK_LIFE_MS })
    .execute();
  return `/console/setup?token=${token}`;
}

export async function requireLink({ db, now }: Context, token: string): Promise<{ email: string | null }> {
  const link = await db
    .selectFrom('editor_links')
    .select('email')
    .where('token_hash', '=', hashOfToken(token))
    .where('expires_at', '>', now())
    .executeTakeFirst();
  if (link) return link;
  throw new GuideError(
    410,
    'gone',
    'This link has been used or has expired. Ask whoever runs the server for a new one.',
  );
}

/** The path of a one-time set-up link, or null once there is an editor. */
export const createSetupPath = async (context: Context): Promise<string | null> =>
  (await listEditors(context.db)).length > 0 ? null : createLink(context, null);
