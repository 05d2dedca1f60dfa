// The routes of sign-in and of the account itself.
import {
  AccountChangeSchema,
  AccountDeletionSchema,
  RecoverySchema,
  RefreshSchema,
  SignedInSchema,
  SignedUpSchema,
  SignInSchema,
  SignUpSchema,
  UserSchema,
} from '@guide/core/model';
import * as v from 'valibot';
import { described, networkOf, type Routes } from '../../http';
import { confirmPassword, recoverAccount, signIn, signUp } from './credentials';
import { eraseAccount } from './erase';
import { claimedSession, endSession, refreshSession, requireSignIn } from './sessions';
import { openTokens } from './tokens';
import { changeAccount, signedOut, userOf, userRow } from './users';

export const signInRoutes: Routes = async (api, context) => {
  const tokens = await openTokens(context);
  api.addHook('onRequest', async (_, reply) => void reply.header('cache-control', 'private, no-store'));

  api.post('/auth/signup', described('Makes an account', { body: SignUpSchema }, SignedUpSchema), request =>
    signUp(context, tokens, request.body, networkOf(request)),
  );

  api.post('/auth/signin', described('Signs in', { body: SignInSchema }, SignedInSchema), request =>
    signIn(context, tokens, request.body, networkOf(request)),
  );

  api.post(
    '/auth/recover',
    described('Redeems a recovery code for a new password', { body: RecoverySchema }, SignedUpSchema),
    request => recoverAccount(context, tokens, request.body, networkOf(request)),
  );

  api.post('/auth/refresh', described('Replaces both tokens', { body: RefreshSchema }, SignedInSchema), request =>
    refreshSession(context, tokens, request.body.refreshToken),
  );

  api.post(
    '/auth/signout',
    described('Ends the sign-in that either token names, and live shares', {
      body: v.nullish(v.partial(RefreshSchema)),
    }),
    async (request, reply) => {
      const sessionId =
        tokens.readRefreshToken(request.body?.refreshToken ?? '')?.sessionId ??
        (await claimedSession(tokens, request))?.id;
      if (!sessionId) throw signedOut();
      await endSession(context.db, sessionId);
      return reply.status(204).send();
    },
  );
};

export const accountRoutes: Routes = async (api, context) => {
  await requireSignIn(api, context);

  api.get('/account', described('The signed-in user', {}, UserSchema), async ({ userId }) =>
    userOf(await userRow(context.db, userId)),
  );

  api.patch('/account', described('Changes the given fields', { body: AccountChangeSchema }, UserSchema), request =>
    changeAccount(context.db, request.userId, request.body),
  );

  api.delete(
    '/account',
    described('Erases the account and all of its data', { body: AccountDeletionSchema }),
    async ({ userId, body }, reply) => {
      await confirmPassword(context, userId, body.password);
      await eraseAccount(context, userId);
      return reply.status(204).send();
    },
  );
};
