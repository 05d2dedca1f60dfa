// Map packs, for screens.
import { createSelector } from '@reduxjs/toolkit';
import { packStatusOf } from '../services/packs/packStatus';
import { savedPacks } from '../services/packs/savedPacks';
import { transfers } from '../services/packs/transfers';
import { mirror } from './appStore';
import { selectMapPacks } from './catalogSelectors';

export const selectSavedPacks = mirror('savedPacks', savedPacks);
const selectTransfers = mirror('packTransfers', transfers);

export const selectPackStatus = createSelector(
  [(_: unknown, parkId: string) => parkId, selectMapPacks, selectSavedPacks, selectTransfers],
  packStatusOf,
);

/** Every pack that takes room on the phone: new downloads, then saved ones, the newest first. */
export const selectHeldPacks = createSelector(
  [selectMapPacks, selectSavedPacks, selectTransfers],
  (published, saved, coming) => {
    const savedIds = saved.map(({ parkId }) => parkId);
    const newIds = coming.map(({ pack }) => pack.parkId).filter(parkId => !savedIds.includes(parkId));
    return [...newIds.sort(), ...savedIds].map(parkId => packStatusOf(parkId, published, saved, coming));
  },
);
