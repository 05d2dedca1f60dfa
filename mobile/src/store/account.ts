// The signed-in account and its backup.
import type { Owned } from '@guide/core/model';
import { createSelector } from '@reduxjs/toolkit';
import { adoptableCount } from '../services/account/adoption';
import { lapsedEmail, signedInUser } from '../services/account/signedInUser';
import { unsavedRecoveryCode } from '../services/account/signIn';
import { backupState } from '../services/backup/backUp';
import { favouriteLedger } from '../services/backup/favourites';
import { backupProgress } from '../services/backup/progress';
import { refusedRecords } from '../services/backup/push';
import { mirror, type StoreState } from './appStore';
import { selectFavouriteParkIds } from './catalogSelectors';
import { selectRecaps, selectTracks, selectTrips, selectWaypoints } from './recordSelectors';

export const selectSignedInUser = mirror('signedInUser', signedInUser);
export const selectLapsedEmail = mirror('lapsedEmail', lapsedEmail);
export const selectRecoveryCode = mirror('recoveryCode', unsavedRecoveryCode);
export const selectBackupState = mirror('backupState', backupState);
const selectProgress = mirror('backupProgress', backupProgress);
const selectRefusals = mirror('refusedRecords', refusedRecords);
const selectFavouriteLedger = mirror('favouriteLedger', favouriteLedger);

export const selectBackedUpAt = (state: StoreState) =>
  selectProgress(state)[selectSignedInUser(state)?.id ?? '']?.finishedAt;

/** Why the server refused this version of a record, if it did. */
export function selectRefusal(state: StoreState, { id, revision, synced }: Owned): unknown {
  const refusal = selectRefusals(state)[id];
  return !synced && refusal?.revision === revision ? refusal.error : undefined;
}

export const selectBackupTally = createSelector(
  [selectSignedInUser, selectTracks, selectWaypoints, selectTrips, selectRecaps, selectRefusals],
  (user, tracks, waypoints, trips, recaps, refusals) => {
    const own = [...trips, ...tracks, ...waypoints, ...recaps].filter(record => record.userId === user?.id);
    const waiting = own.filter(record => !record.synced);
    const refused = waiting.filter(record => refusals[record.id]?.revision === record.revision);
    return { total: own.length, waiting: waiting.length, refused };
  },
);

export const selectAdoptableCount = createSelector(
  [
    selectSignedInUser,
    selectTracks,
    selectWaypoints,
    selectTrips,
    selectRecaps,
    selectFavouriteParkIds,
    selectFavouriteLedger,
  ],
  user => (user ? adoptableCount(user) : 0),
);
