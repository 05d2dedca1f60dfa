// Stores the visitor's title, note and choice of photos for each recap.
import type { VisitEdits } from '@guide/core/model';
import { editsByVisit, joinEdits, NO_VISIT_EDITS } from '@guide/core/visit';
import { newId } from '../../device/newId';
import { currentOwnerId } from '../account/signedInUser';
import { oneAtATime } from '../inTurn';
import { noteOutboxChange } from '../ownedRecords';
import { recapRecords, visitsOf } from '../records';

const inTurn = oneAtATime();
const recapOf = (visitId: string) => recapRecords.get().find(recap => recap.visitId === visitId);
const editsOf = (visitId: string) => editsByVisit(recapRecords.get())[visitId] ?? NO_VISIT_EDITS;

type Change = Partial<VisitEdits>;

export const editVisit = (visitId: string, change: Change | ((latest: VisitEdits) => Change)): Promise<void> =>
  inTurn(async () => {
    const latest = editsOf(visitId);
    const changed = typeof change === 'function' ? change(latest) : change;
    await recapRecords.save({ id: recapOf(visitId)?.id ?? newId(), visitId, ...latest, ...changed });
  });

/** Before a trip is deleted, and its visit falls into days: the first day takes its words, and each its choice of photos. */
export async function handOnTripEdits(tripId: string): Promise<void> {
  if (!recapOf(tripId)) return;
  const edits = editsOf(tripId);
  const days = visitsOf({ trips: [] }).filter(day =>
    [...day.tracks, ...day.waypoints].some(record => record.tripId === tripId),
  );
  for (const [index, { id }] of days.reverse().entries()) {
    const share = index === 0 ? edits : { ...NO_VISIT_EDITS, leftOutIds: edits.leftOutIds };
    await editVisit(id, own => joinEdits(own, share));
  }
}

/** An archive does not date its words, so they yield to any edit here or in a backup that is still to come. */
export const addVisitEdits = (edits: Record<string, VisitEdits>): Promise<void> =>
  inTurn(async () => {
    const undated = { userId: currentOwnerId(), revision: 1, synced: false };
    await recapRecords.reconcileEach(
      Object.entries(edits).map(([visitId, edit]) => ({ id: newId(), ...undated, visitId, ...edit })),
      recap => (recapOf(recap.visitId) ? undefined : recap),
      () => [],
    );
    noteOutboxChange();
  });
