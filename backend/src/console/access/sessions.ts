// Editors' sessions: a random cookie, whose hash the database holds.
import { DAY_MS } from '@guide/core/time';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../../context';
import { randomToken } from '../../db';
import { hashOfToken, type Editor } from './editors';

const SESSION_COOKIE = 'console_session';
const SESSION_LIFE_MS = 14 * DAY_MS;
/** A session's last day saves forms but opens none, so that it never runs out under someone's typing. */
const SAVING_ONLY_MS = DAY_MS;

export const cookieOptions = ({ config }: Context) =>
  ({
    path: '/console',
    httpOnly: true,
    sameSite: 'lax',
    secure: config.publicUrl?.startsWith('https:') ? true : 'auto',
  }) as const;

/** Blank before signing in. */
export const sessionTokenOf = (request: FastifyRequest): string => request.cookies[SESSION_COOKIE] ?? '';

export async function startSession(context: Context, reply: FastifyReply, { email }: Editor) {
  const { db, now } = context;
  const token = randomToken();
  await db.deleteFrom('editor_sessions').where('expires_at', '<=', now()).execute();
  await db
    .insertInto('editor_sessions')
    .values({ token_hash: hashOfToken(token), email, expires_at: now() + SESSION_LIFE_MS })
    .execute();
  reply.setCookie(SESSION_COOKIE, token, { ...cookieOptions(context), maxAge: SESSION_LIFE_MS / 1000 });
}

export async function endSession(context: Context, request: FastifyRequest, reply: FastifyReply) {
  await context.db
    .deleteFrom('editor_sessions')
    .where('token_hash', '=', hashOfToken(sessionTokenOf(request)))
    .execute();
  reply.clearCookie(SESSION_COOKIE, cookieOptions(context));
}

export const signedInEditor = ({ db, now }: Context, request: FastifyRequest): Promise<Editor | undefined> =>
  db
    .selectFrom('editor_sessions')
    .innerJoin('editors', 'editors.email', 'editor_sessions.email')
    .select(['editors.email', 'editors.name'])
    .where('token_hash', '=', hashOfToken(sessionTokenOf(request)))
    .where('expires_at', '>', now() + (request.method === 'POST' ? 0 : SAVING_ONLY_MS))
    .executeTakeFirst();

/** Ties a form's CSRF token to the session that it was shown to. */
export const csrfSubjectOf = (request: FastifyRequest): string => `session:${sessionTokenOf(request)}`;
