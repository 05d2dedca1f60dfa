// Reads and changes a user's own row.
import { FAVOURITES_MAX, type AccountChange, type User } from '@guide/core/model';
import { lock, type Db, type Tx } from '../../db';
import type { UserRow } from '../../db/migrations/004-accounts';
import { badInput, GuideError } from '../../errors';

export const signedOut = () => new GuideError(401, 'unauthorized', 'Sign in to do this');

/** Everything that a user has uploaded lies under this prefix. */
export const filesOfUser = (userId: string) => `users/${userId}/`;

export const userOf = (row: UserRow): User => ({
  id: row.id,
  providerSub: row.provider_sub,
  email: row.email,
  displayName: row.display_name,
  language: row.language,
  favouriteParkIds: JSON.parse(row.favourite_park_ids),
  pushToken: row.push_token,
});

export const userRow = (db: Db, id: string) =>
  db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirstOrThrow(signedOut);

/** One user's writes take turns, and none can land after their account is erased. */
export const asUser = <Result>(db: Db, userId: string, work: (tx: Tx, user: UserRow) => Promise<Result>) =>
  db.transaction().execute(async tx => {
    await lock(tx, `user ${userId}`);
    return work(tx, await userRow(tx, userId));
  });

export const changeAccount = (db: Db, userId: string, change: AccountChange) =>
  asUser(db, userId, async (tx, row) => {
    const { addFavourites = [], removeFavourites = [], ...replaced } = change;
    const user = { ...userOf(row), ...replaced };
    const favourites = new Set([...user.favouriteParkIds, ...addFavourites]);
    for (const parkId of removeFavourites) favourites.delete(parkId);
    if (favourites.size > FAVOURITES_MAX)
      throw badInput(`At most ${FAVOURITES_MAX} favourites are kept`, 'addFavourites');
    const values = {
      display_name: user.displayName,
      language: user.language,
      push_token: user.pushToken,
      favourite_park_ids: JSON.stringify([...favourites]),
    };
    await tx.updateTable('users').set(values).where('id', '=', userId).execute();
    return userOf({ ...row, ...values });
  });
