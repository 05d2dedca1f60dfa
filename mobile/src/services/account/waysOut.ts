// The two ways out: signing out, which needs no signal, and deleting the account.
import type { Owned } from '@guide/core/model';
import { dropDeletions } from '../../db/deletionsTable';
import { t } from '../../i18n';
import { inBackupTurn } from '../backup/backUp';
import { dropFavouriteLedger, removeBackedUpFavourites, removeOwnFavourites } from '../backup/favourites';
import { changeProgress, dropProgress } from '../backup/progress';
import { noticeRestore } from '../backup/pull';
import { friendState, latestEnd } from '../friends/state';
import { toast } from '../prompts';
import { allRecords, recapsLeftFrom, visitsOf } from '../records';
import { wording } from '../settings';
import { forgetOwner } from './adoption';
import { retireRefreshToken, sendSignOuts } from './refreshTokens';
import { accountSession, closeSession } from './session';
import { forgetRecoveryCode } from './signIn';

async function forgetRecords(mayGo: (record: Owned) => boolean) {
  for (const records of allRecords) {
    for (const { id } of records.get().filter(mayGo)) await records.forget(id, mayGo);
  }
}

/** What is not backed up always stays, and waits for this account's next sign-in. */
export async function endSignIn(backedUpItems: 'keep' | 'remove'): Promise<void> {
  const session = accountSession();
  const { userId } = session;
  const { shares, stops } = friendState.get();
  const visibleUntilMs = latestEnd([...shares, ...stops]);
  // A server that was restored since the last backup may no longer hold what the phone believes it does.
  if (backedUpItems === 'remove') await noticeRestore(session);
  await closeSession();
  await retireRefreshToken(userId);
  sendSignOuts().catch(() => {
    if (visibleUntilMs > Date.now()) toast(t('friends.banner.lingering', { time: wording.get().time(visibleUntilMs) }));
  });
  if (backedUpItems === 'keep') return;
  await inBackupTurn(async () => {
    await changeProgress(userId, { cursors: {} });
    await forgetRecords(record => record.userId === userId && record.synced);
    await removeBackedUpFavourites();
  });
}

export async function deleteAccount(password: string, keepOnPhone: boolean): Promise<void> {
  const session = accountSession();
  const { userId } = session;
  await session.call('DELETE', '/account', { password });
  await closeSession();
  await retireRefreshToken(userId);
  await forgetRecoveryCode(userId);
  await inBackupTurn(async () => {
    if (keepOnPhone) {
      for (const records of allRecords) {
        await records.reconcileAll(record =>
          record.userId === userId ? { ...record, userId: null, synced: false } : undefined,
        );
      }
    } else {
      const visits = visitsOf();
      await forgetRecords(record => record.userId === userId);
      // Words written while signed out belong to no account, but are about its visits.
      const stranded = new Set<Owned>(recapsLeftFrom(visits));
      await forgetRecords(record => record.userId === null && stranded.has(record));
      await removeOwnFavourites();
    }
    await dropProgress(userId, [dropDeletions(userId)]);
    await dropFavouriteLedger();
    await forgetOwner(userId);
  });
}
