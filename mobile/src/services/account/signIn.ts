// The three ways in: a password, a new account and a recovery code.
import type { Recovery, SignedIn, SignedUp, SignIn, SignUp, User } from '@guide/core/model';
import { keychain } from '../../device/keychain';
import { startFavouriteLedger } from '../backup/favourites';
import { observable } from '../observable';
import { attempt } from '../prompts';
import { serverClient } from '../serverClient';
import { wording } from '../settings';
import { offerAdoption, rememberOwner } from './adoption';
import { sendSignOuts } from './refreshTokens';
import { accountSession, openSession } from './session';
import { currentOwnerId, signedInUser } from './signedInUser';

/** The server shows a recovery code once, so the keychain holds it until the visitor says that they have it. */
export const unsavedRecoveryCode = observable<string | null>(null);
const codeKey = (userId: string) => `recovery.${userId}`;

export async function loadRecoveryCode(): Promise<void> {
  const userId = currentOwnerId();
  unsavedRecoveryCode.set(null);
  const code = userId && (await keychain.get(codeKey(userId)));
  if (userId === currentOwnerId()) unsavedRecoveryCode.set(code);
}

export async function forgetRecoveryCode(userId: string): Promise<void> {
  await keychain.remove(codeKey(userId));
  unsavedRecoveryCode.set(null);
}

async function enter(path: string, body: object) {
  // A sign-out ends its user's live shares, so one that is still queued must not arrive after new ones start.
  await sendSignOuts();
  const { data } = await serverClient.post<SignedIn | SignedUp>(path, body);
  if ('recoveryCode' in data) await keychain.set(codeKey(data.user.id), data.recoveryCode);
  await rememberOwner(data.user);
  await startFavouriteLedger(data.user);
  await openSession(data);
  void attempt(offerAdoption);
}

export const signIn = (form: SignIn) => enter('/auth/signin', form);
export const signUp = (form: Omit<SignUp, 'language'>) =>
  enter('/auth/signup', { ...form, language: wording.get().language });
export const recoverAccount = (form: Recovery) => enter('/auth/recover', form);

export const renameAccount = async (displayName: string) =>
  signedInUser.set(await accountSession().call<User>('PATCH', '/account', { displayName }));
