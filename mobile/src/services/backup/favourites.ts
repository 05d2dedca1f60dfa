// Merges the phone's favourites with the account's, three ways, so that each keeps the other's additions and removals.
import type { AccountChange, User } from '@guide/core/model';
import type { AccountSession } from '../account/session';
import { signedInUser } from '../account/signedInUser';
import { favouriteParkIds } from '../favourites';
import { persisted } from '../persisted';
import { wording } from '../settings';

interface Ledger {
  userId?: string;
  /** What the server had at the last merge. */
  agreed: string[];
  /** Changes that were sent and may or may not have arrived. */
  unsure: string[];
  /** On the phone before the sign-in, and not the account's until the visitor says so. */
  unclaimed: string[];
}

const BLANK: Ledger = { agreed: [], unsure: [], unclaimed: [] };
export const favouriteLedger = persisted('favouriteLedger', BLANK);

const without = (ids: string[], unwanted: string[]) => ids.filter(id => !unwanted.includes(id));
const joined = (...lists: string[][]) => [...new Set(lists.flat())];
const amend = (change: Partial<Ledger>) => favouriteLedger.set({ ...favouriteLedger.get(), ...change });

export const unclaimedFavourites = () =>
  favouriteLedger.get().unclaimed.filter(id => favouriteParkIds.get().includes(id));

/** A returning user's favourites are still theirs. What was unstarred while they were away is not taken from them. */
export function startFavouriteLedger(user: User): Promise<void> {
  const onPhone = favouriteParkIds.get();
  const last = favouriteLedger.get();
  const agreed = last.userId === user.id ? last.agreed.filter(id => onPhone.includes(id)) : [];
  const unclaimed = without(onPhone, joined(agreed, user.favouriteParkIds));
  return favouriteLedger.set({ userId: user.id, agreed, unsure: [], unclaimed });
}

export const dropFavouriteLedger = () => favouriteLedger.set(BLANK);

export const claimFavourites = () => amend({ unclaimed: [] });

/** After a restore, each favourite is an addition again. */
export const offerFavouritesAgain = () => amend({ agreed: [] });

export const removeOwnFavourites = () => favouriteParkIds.set(unclaimedFavourites());

export function removeBackedUpFavourites(): Promise<void> {
  const { agreed, unsure } = favouriteLedger.get();
  return favouriteParkIds.set(without(favouriteParkIds.get(), without(agreed, unsure)));
}

/** Also brings the account's name up to date, and tells it the phone's language. */
export async function mergeFavourites(session: AccountSession): Promise<void> {
  const { agreed, unsure } = favouriteLedger.get();
  const before = favouriteParkIds.get();
  const addFavourites = without(before, joined(without(agreed, unsure), unclaimedFavourites()));
  const removeFavourites = without(joined(agreed, unsure), before);
  const changes = joined(addFavourites, removeFavourites);
  const { language } = wording.get();
  if (changes.length > 0) await amend({ unsure: changes });

  const user = await (changes.length > 0 || language !== signedInUser.get()?.language
    ? session.call<User>('PATCH', '/account', { addFavourites, removeFavourites, language } satisfies AccountChange)
    : session.call<User>('GET', '/account'));

  const now = favouriteParkIds.get();
  const theirs = without(user.favouriteParkIds, without(before, now));
  const wanted = joined(theirs, without(now, before), unclaimedFavourites());
  const merged = joined(without(now, without(now, wanted)), wanted);
  // All are set before any is awaited, so that a sign-out cannot come between them.
  await Promise.all([
    signedInUser.set(user),
    merged.join() === now.join() || favouriteParkIds.set(merged),
    amend({
      agreed: user.favouriteParkIds,
      unsure: [],
      unclaimed: without(unclaimedFavourites(), user.favouriteParkIds),
    }),
  ]);
}
