// Refresh tokens in the keychain: one under its user's id, and those of sign-outs that the server has yet to hear of.
import { keychain } from '../../device/keychain';
import { oneAtATime } from '../inTurn';
import { isPassing, serverClient } from '../serverClient';

const RETIRED_KEY = 'retired';
const keyOf = (userId: string) => `refresh.${userId}`;
const inTurn = oneAtATime();
const inSendingTurn = oneAtATime();

export const readRefreshToken = (userId: string) => inTurn(() => keychain.get(keyOf(userId)));
export const keepRefreshToken = (userId: string, token: string) => inTurn(() => keychain.set(keyOf(userId), token));
export const dropRefreshToken = (userId: string) => inTurn(() => keychain.remove(keyOf(userId)));

const readRetired = async (): Promise<string[]> => JSON.parse((await keychain.get(RETIRED_KEY)) ?? '[]');
const writeRetired = (tokens: string[]) =>
  tokens.length > 0 ? keychain.set(RETIRED_KEY, JSON.stringify(tokens)) : keychain.remove(RETIRED_KEY);

export const retireRefreshToken = (userId: string) =>
  inTurn(async () => {
    const token = await keychain.get(keyOf(userId));
    if (token) await writeRetired([...(await readRetired()), token]);
    await keychain.remove(keyOf(userId));
  });

/** Rejects if the server cannot be told yet. */
export const sendSignOuts = () =>
  inSendingTurn(async () => {
    for (const refreshToken of await inTurn(readRetired)) {
      await serverClient.post('/auth/signout', { refreshToken }).catch((error: unknown) => {
        if (isPassing(error)) throw error;
      });
      await inTurn(async () => writeRetired((await readRetired()).filter(token => token !== refreshToken)));
    }
  });
