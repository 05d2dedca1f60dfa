// A phone may be shared, so what was made without an account joins one only when the visitor agrees.
import type { Owned, User } from '@guide/core/model';
import { t } from '../../i18n';
import { claimFavourites, unclaimedFavourites } from '../backup/favourites';
import { noteOutboxChange } from '../ownedRecords';
import { persisted } from '../persisted';
import { askYesOrNo } from '../prompts';
import { allRecords } from '../records';
import { signedInUser } from './signedInUser';

/** By user id. A server restored from a backup may have lost an account, which its owner then makes again. */
const ownerEmails = persisted<Record<string, string>>('ownerEmails', {});

export const rememberOwner = ({ id, email }: User) => ownerEmails.set({ ...ownerEmails.get(), [id]: email });

export function forgetOwner(userId: string): Promise<void> {
  const { [userId]: _gone, ...others } = ownerEmails.get();
  return ownerEmails.set(others);
}

export const mayAdopt = (user: User, { userId }: Owned) =>
  userId === null || (userId !== user.id && ownerEmails.get()[userId] === user.email);

export const adoptableCount = (user: User) =>
  allRecords.flatMap(records => records.get()).filter(record => mayAdopt(user, record)).length +
  unclaimedFavourites().length;

export async function offerAdoption(): Promise<void> {
  const user = signedInUser.get();
  const count = user ? adoptableCount(user) : 0;
  if (!user || count === 0) return;
  const agreed = await askYesOrNo({
    title: t('account.adopt.title', { count }),
    body: t('account.adopt.body', { email: user.email }),
    yes: t('account.adopt.yes'),
    cancelLabel: t('account.adopt.no'),
  });
  if (!agreed || signedInUser.get()?.id !== user.id) return;
  for (const records of allRecords) {
    await records.reconcileAll(record =>
      mayAdopt(user, record) ? { ...record, userId: user.id, synced: false } : undefined,
    );
  }
  await claimFavourites();
  noteOutboxChange();
}
