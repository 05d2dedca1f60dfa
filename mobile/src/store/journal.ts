// The visitor's records, gathered into visits.
import { editsByVisit, gatherVisits, NO_VISIT_EDITS, totalsOf } from '@guide/core/visit';
import { createSelector } from '@reduxjs/toolkit';
import type { StoreState } from './appStore';
import { selectGuideInfo, selectParksById } from './catalogSelectors';
import { selectRecaps, selectTracks, selectTrips, selectWaypoints } from './recordSelectors';

const selectAllVisitEdits = createSelector(selectRecaps, editsByVisit);

export const selectVisits = createSelector(
  [selectTracks, selectWaypoints, selectTrips, selectParksById, selectGuideInfo],
  (tracks, waypoints, trips, parks, guide) =>
    gatherVisits({ tracks, waypoints, trips }, parkId => parks.get(parkId ?? '')?.timeZone || guide.timeZone),
);

export const selectJournalTotals = createSelector(selectVisits, totalsOf);
export const selectVisit = (state: StoreState, visitId: string) =>
  selectVisits(state).find(visit => visit.id === visitId);
export const selectVisitEdits = (state: StoreState, visitId: string) =>
  selectAllVisitEdits(state)[visitId] ?? NO_VISIT_EDITS;
