// Signing up, signing in and recovering an account, with limits on guessing.
import { hash, randomUUID } from 'node:crypto';
import type { Recovery, SignedUp, SignIn, SignUp } from '@guide/core/model';
import { HOUR_MS, MINUTE_MS } from '@guide/core/time';
import { readableCode } from '../../codes';
import type { Context } from '../../context';
import type { UserRow } from '../../db/migrations/004-accounts';
import { GuideError } from '../../errors';
import { countAttempt, limitFailures } from '../../http';
import { hashPassword, passwordMatches } from '../../passwords';
import { startSession } from './sessions';
import type { Tokens } from './tokens';
import { asUser, userRow } from './users';

// A campground shares one address, so the tight limit is on one account from one address.
const GUESSES_AT_ONE_ACCOUNT = { attempts: 10, windowMs: 15 * MINUTE_MS };
const GUESSES_FROM_ONE_ADDRESS = { attempts: 500, windowMs: 15 * MINUTE_MS };
const GUESSES_FROM_EVERYWHERE = { attempts: 100, windowMs: HOUR_MS };
const SIGN_UPS_FROM_ONE_ADDRESS = { attempts: 1000, windowMs: HOUR_MS };

/** A recovery code has 99 random bits, so a fast hash is enough. */
const hashCode = (code: string) => hash('sha256', code, 'base64url');

function newRecoveryCode() {
  const groups = Array.from({ length: 5 }, () => readableCode(4));
  return { recoveryCode: groups.join('-'), recovery_hash: hashCode(groups.join('')) };
}

export async function signUp(context: Context, tokens: Tokens, form: SignUp, network: string): Promise<SignedUp> {
  await countAttempt(context, `sign-up from ${network}`, SIGN_UPS_FROM_ONE_ADDRESS);
  const { recoveryCode, recovery_hash } = newRecoveryCode();
  const user: UserRow = {
    id: randomUUID(),
    provider_sub: randomUUID(),
    email: form.email,
    password_hash: await hashPassword(form.password),
    recovery_hash,
    display_name: form.displayName,
    language: form.language,
    favourite_park_ids: '[]',
    push_token: null,
    last_stamp: 0,
    stored_bytes: 0,
  };
  return context.db.transaction().execute(async tx => {
    await tx
      .insertInto('users')
      .values(user)
      .onConflict(clash => clash.column('email').doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => new GuideError(409, 'email_taken', 'This email already has an account', 'email'));
    return { ...(await startSession(tx, tokens, user, context.now())), recoveryCode };
  });
}

const userByEmail = ({ db }: Context, email: string) =>
  db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

export function signIn(context: Context, tokens: Tokens, { email, password }: SignIn, network: string) {
  const wrong = new GuideError(401, 'wrong_credentials', 'The email or password is wrong');
  const limits = {
    [`password of ${email} from ${network}`]: GUESSES_AT_ONE_ACCOUNT,
    [`password from ${network}`]: GUESSES_FROM_ONE_ADDRESS,
    [`password of ${email}`]: GUESSES_FROM_EVERYWHERE,
  };
  return limitFailures(context, limits, async () => {
    const found = await userByEmail(context, email);
    if (!(await passwordMatches(found?.password_hash, password)) || !found) throw wrong;
    return asUser(context.db, found.id, (tx, user) => {
      // The account may have been recovered while the old password was being checked.
      if (user.password_hash !== found.password_hash) throw wrong;
      return startSession(tx, tokens, user, context.now());
    });
  });
}

/** Sets a new password, ends every other sign-in and share, and replaces the code. */
export function recoverAccount(context: Context, tokens: Tokens, form: Recovery, network: string): Promise<SignedUp> {
  const wrong = new GuideError(401, 'wrong_credentials', 'The email or recovery code is wrong');
  const limits = {
    [`recovery of ${form.email} from ${network}`]: GUESSES_AT_ONE_ACCOUNT,
    [`recovery from ${network}`]: GUESSES_FROM_ONE_ADDRESS,
  };
  return limitFailures(context, limits, async () => {
    const found = await userByEmail(context, form.email);
    if (found?.recovery_hash !== hashCode(form.recoveryCode)) throw wrong;
    const password_hash = await hashPassword(form.password);
    const { recoveryCode, recovery_hash } = newRecoveryCode();
    return asUser(context.db, found.id, async (tx, user) => {
      if (user.recovery_hash !== found.recovery_hash) throw wrong;
      await tx.updateTable('users').set({ password_hash, recovery_hash }).where('id', '=', user.id).execute();
      await tx.deleteFrom('sessions').where('user_id', '=', user.id).execute();
      await tx.deleteFrom('shares').where('user_id', '=', user.id).execute();
      return { ...(await startSession(tx, tokens, user, context.now())), recoveryCode };
    });
  });
}

/** A 403, since a 401 would tell the phone that its sign-in had lapsed. */
export const confirmPassword = (context: Context, userId: string, password: string) =>
  limitFailures(context, { [`password of user ${userId}`]: GUESSES_AT_ONE_ACCOUNT }, async () => {
    if (await passwordMatches((await userRow(context.db, userId)).password_hash, password)) return;
    throw new GuideError(403, 'wrong_password', 'The password is wrong', 'password');
  });
