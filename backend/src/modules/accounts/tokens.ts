// Access and refresh tokens, signed with a key that is made on first start.
import { createHmac, subtle, timingSafeEqual } from 'node:crypto';
import { MINUTE_MS } from '@guide/core/time';
import { jwtVerify, SignJWT } from 'jose';
import { sharedSecret } from '../../db';
import type { Context } from '../../context';

const ACCESS_TOKEN_MS = 15 * MINUTE_MS;
/** Checking a signature costs more than answering a poll, so a token is checked once. */
const VERIFIED_TOKENS_KEPT = 50_000;

export interface Session {
  id: string;
  userId: string;
}

export async function openTokens({ db, now }: Context) {
  const refreshKey = await sharedSecret(db, 'refresh-tokens');
  const accessSecret = Buffer.from(await sharedSecret(db, 'access-tokens'));
  const accessKey = await subtle.importKey('raw', accessSecret, { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]);

  /** The same session and generation always give the same token, so a lost reply can simply be sent again. */
  function refreshToken(sessionId: string, generation: number) {
    const claim = `${sessionId}.${generation}`;
    return `${claim}.${createHmac('sha256', refreshKey).update(claim).digest('base64url')}`;
  }

  const verified = new Map<string, Session & { expiresAt: number }>();

  async function verify(token: string) {
    const options = { algorithms: ['HS256'], currentDate: new Date(now()) };
    const { payload } = (await jwtVerify(token, accessKey, options).catch(() => null)) ?? {};
    if (!payload) return null;
    const claim = { id: String(payload.sid), userId: String(payload.sub), expiresAt: Number(payload.exp) * 1000 };
    if (verified.size >= VERIFIED_TOKENS_KEPT) verified.clear();
    verified.set(token, claim);
    return claim;
  }

  return {
    refreshToken,

    readRefreshToken(token: string) {
      const [sessionId, generation] = token.split('.');
      const [given, right] = [Buffer.from(token), Buffer.from(refreshToken(sessionId, Number(generation)))];
      return given.length === right.length && timingSafeEqual(given, right)
        ? { sessionId, generation: Number(generation) }
        : null;
    },

    accessToken: (session: Session) =>
      new SignJWT({ sid: session.id })
        .setProtectedHeader({ alg: 'HS256' })
        .setSubject(session.userId)
        .setExpirationTime(new Date(now() + ACCESS_TOKEN_MS))
        .sign(accessKey),

    async readAccessToken(token: string): Promise<Session | null> {
      const claim = verified.get(token) ?? (await verify(token));
      return claim && claim.expiresAt > now() ? claim : null;
    },
  };
}
export type Tokens = Awaited<ReturnType<typeof openTokens>>;
