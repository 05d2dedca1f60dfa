// A session is one phone's sign-in. Every request checks that it still exists, so ending it takes effect at once.
import { randomUUID } from 'node:crypto';
import type { SignedIn } from '@guide/core/model';
import { DAY_MS, MINUTE_MS } from '@guide/core/time';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../../context';
import { reusable, type Db } from '../../db';
import type { UserRow } from '../../db/migrations/004-accounts';
import { GuideError } from '../../errors';
import { bearerTokenOf, type Api } from '../../http';
import { openTokens, type Session, type Tokens } from './tokens';
import { signedOut, userOf, userRow } from './users';

/** Many people open a park guide once a summer. */
const IDLE_MS_MAX = 400 * DAY_MS;
/** A replaced token that arrives this soon is a slow request, not a stolen copy. */
const STRAGGLER_MS = 2 * MINUTE_MS;

declare module 'fastify' {
  interface FastifyRequest {
    /** Set only on routes behind `requireSignIn`. */
    userId: string;
  }
}

const signedIn = async (tokens: Tokens, user: UserRow, id: string, generation: number): Promise<SignedIn> => ({
  accessToken: await tokens.accessToken({ id, userId: user.id }),
  refreshToken: tokens.refreshToken(id, generation),
  user: userOf(user),
});

export async function startSession(db: Db, tokens: Tokens, user: UserRow, nowMs: number) {
  const id = randomUUID();
  await db.insertInto('sessions').values({ id, user_id: user.id, generation: 0, rotated_at: nowMs }).execute();
  return signedIn(tokens, user, id, 0);
}

/** A refresh token works until its successor is used. After that, using it ends the session, since a copy is loose. */
export async function refreshSession({ db, now }: Context, tokens: Tokens, token: string) {
  const ended = new GuideError(401, 'session_ended', 'This sign-in has ended. Sign in again');
  const claim = tokens.readRefreshToken(token);
  if (!claim) throw ended;
  const { sessionId, generation } = claim;
  const session = await db
    .updateTable('sessions')
    .set({ generation, rotated_at: now() })
    .where('id', '=', sessionId)
    .where('generation', '<=', generation)
    .where('rotated_at', '>', now() - IDLE_MS_MAX)
    .returning('user_id')
    .executeTakeFirst();
  if (session) return signedIn(tokens, await userRow(db, session.user_id), sessionId, generation + 1);
  await db
    .deleteFrom('sessions')
    .where('id', '=', sessionId)
    .where('rotated_at', '<', now() - STRAGGLER_MS)
    .execute();
  throw ended;
}

/** Signing out also ends the user's live shares. */
export const endSession = (db: Db, sessionId: string) =>
  db.transaction().execute(async tx => {
    const session = await tx.deleteFrom('sessions').where('id', '=', sessionId).returning('user_id').executeTakeFirst();
    if (session) await tx.deleteFrom('shares').where('user_id', '=', session.user_id).execute();
  });

export const endIdleSessions = ({ db, now }: Context) =>
  db
    .deleteFrom('sessions')
    .where('rotated_at', '<=', now() - IDLE_MS_MAX)
    .execute();

export const claimedSession = (tokens: Tokens, request: FastifyRequest): Promise<Session | null> =>
  tokens.readAccessToken(bearerTokenOf(request));

const sessionById = reusable((db, { id }: { id: string }) =>
  db.selectFrom('sessions').select('user_id').where('id', '=', id),
);

/** Makes every route of this scope refuse, before it reads the body, a request that has no live session. */
export async function requireSignIn(api: Api, context: Context) {
  const tokens = await openTokens(context);
  api.decorateRequest('userId', '');
  api.addHook('onRoute', route => void (route.schema = { ...route.schema, security: [{ visitor: [] }] }));
  api.addHook('onRequest', async (request, reply) => {
    const claim = await claimedSession(tokens, request);
    const [session] = claim ? await sessionById(context.db, claim) : [];
    if (!session) throw signedOut();
    request.userId = session.user_id;
    reply.header('cache-control', 'private, no-store');
  });
}
