// One sign-in's line to the server. It is bound to its user and dies with the sign-in, so work that was begun for one
// account can never go out with another's token.
import type { SignedIn } from '@guide/core/model';
import { isAxiosError, type AxiosRequestConfig } from 'axios';
import { DownloadStatusError } from '../../device/errors';
import { files } from '../../device/files';
import { t } from '../../i18n';
import { toast, VisitorError } from '../prompts';
import { refusalOf, serverAddress, serverClient } from '../serverClient';
import { dropRefreshToken, keepRefreshToken, readRefreshToken } from './refreshTokens';
import { currentOwnerId, lapsedEmail, signedInUser } from './signedInUser';

export class SignedOutError extends VisitorError {
  constructor() {
    super(t('account.errors.signedOut'));
  }
}

export type AccountSession = ReturnType<typeof createSession>;

const isUnauthorized = (error: unknown) =>
  (error instanceof DownloadStatusError ? error.status : isAxiosError(error) && error.response?.status) === 401;

function createSession(userId: string, firstAccessToken?: string) {
  const ending = new AbortController();
  const { signal } = ending;
  let accessToken = firstAccessToken;
  let refreshing: Promise<string> | undefined;

  function stopIfEnded() {
    if (signal.aborted) throw new SignedOutError();
  }

  /** The visitor's records stay, since the server may have lost them. */
  async function lapse(): Promise<never> {
    stopIfEnded();
    await lapsedEmail.set(signedInUser.get()?.email ?? null);
    await closeSession();
    await dropRefreshToken(userId);
    toast(t('account.lapsed'));
    throw new SignedOutError();
  }

  async function refresh() {
    const refreshToken = await readRefreshToken(userId);
    // A new phone restored from an old one has the database but not the keychain.
    if (!refreshToken) return lapse();
    const { data } = await serverClient
      .post<SignedIn>('/auth/refresh', { refreshToken }, { signal })
      .catch((error: unknown) => (refusalOf(error)?.code === 'session_ended' ? lapse() : Promise.reject(error)));
    stopIfEnded();
    await keepRefreshToken(userId, data.refreshToken);
    return (accessToken = data.accessToken);
  }

  const tokenOtherThan = (stale?: string) =>
    accessToken && accessToken !== stale
      ? accessToken
      : (refreshing ??= refresh().finally(() => (refreshing = undefined)));

  async function withToken<T>(send: (headers: Record<string, string>) => Promise<T>): Promise<T> {
    const sendWith = (token: string) => send({ Authorization: `Bearer ${token}` });
    stopIfEnded();
    try {
      const token = await tokenOtherThan();
      return await sendWith(token).catch(async (error: unknown) =>
        isUnauthorized(error) ? sendWith(await tokenOtherThan(token)) : Promise.reject(error),
      );
    } catch (error) {
      stopIfEnded();
      throw error;
    }
  }

  return {
    userId,
    end: () => ending.abort(),
    async call<T = void>(method: string, url: string, data?: unknown, options: AxiosRequestConfig = {}): Promise<T> {
      const reply = await withToken(headers =>
        serverClient.request<T>({ ...options, method, url, data, signal, headers: { ...options.headers, ...headers } }),
      );
      stopIfEnded();
      return reply.data;
    },
    download: (url: string, to: string) =>
      withToken(headers => files.download(serverAddress(url), to, { headers, signal })),
  };
}

let session: AccountSession | undefined;

/** Throws SignedOutError when nobody is signed in. */
export function accountSession(): AccountSession {
  const userId = currentOwnerId();
  if (!userId) throw new SignedOutError();
  if (session?.userId !== userId) session = createSession(userId);
  return session;
}

export async function openSession({ user, accessToken, refreshToken }: SignedIn): Promise<void> {
  await keepRefreshToken(user.id, refreshToken);
  session = createSession(user.id, accessToken);
  await signedInUser.set(user);
  await lapsedEmail.set(null);
}

export async function closeSession(): Promise<void> {
  session?.end();
  session = undefined;
  await signedInUser.set(null);
}
