// Gives a waypoint its place: by GPS at the shutter, or by hand.
import type { Fix, LatLng } from '@guide/core/model';
import { settle, SETTLING_MS, startSettling } from '@guide/core/waypoint';
import { oneAtATime } from '../inTurn';
import { observable } from '../observable';
import { attempt } from '../prompts';
import { tripRecords } from '../records';
import { holdLocation, latestFix } from '../whereabouts';
import { changeDraft, draftOrSaved, editDraftOrSaved, findDraft } from './drafts';
import { placedFields, placingByFix, placingOnTrack, timedFields, UNPLACED, type Placing } from './surroundings';

/** The waypoints whose place may still improve. */
export const settlingIds = observable<string[]>([]);

const stoppers = new Map<string, () => void>();
const inTurn = oneAtATime();

export const stopSettling = (id: string) => stoppers.get(id)?.();

export const placeWaypoint = (id: string, placing: Placing) =>
  inTurn(async () => {
    const fields = await placedFields(placing, Date.parse(draftOrSaved(id)?.createdAt ?? '') || Date.now());
    await editDraftOrSaved(id, ({ tripId, undated }) => {
      const trip = tripRecords.find(tripId ?? '');
      const sameTrip = trip && (!fields.parkId || trip.parkIds.includes(fields.parkId));
      return sameTrip || undated ? { ...fields, tripId } : fields;
    });
  });

/** Forgets a place that came with an earlier photo. One that the visitor chose stays. */
export function unplaceWaypoint(id: string) {
  stopSettling(id);
  return inTurn(() => editDraftOrSaved(id, ({ placedBy }) => (placedBy === 'hand' ? null : UNPLACED)));
}

/** Sets when it was taken. With no place of its own, it goes where the visitor's track was at that moment. */
export async function dateWaypoint(id: string, timeMs: number): Promise<void> {
  await editDraftOrSaved(id, ({ parkId }) => ({ ...timedFields(timeMs, parkId), undated: undefined }));
  if (findDraft(id)?.undated) await changeDraft(id, () => ({ undated: false }));
  const placing = (draftOrSaved(id)?.placedBy ?? 'track') === 'track' && (await placingOnTrack(timeMs));
  if (placing) await placeWaypoint(id, placing);
}

export function placeByHand(id: string, { lat, lng }: LatLng) {
  stopSettling(id);
  return placeWaypoint(id, { lat, lng, placedBy: 'hand' });
}

/** Places a waypoint by the fix at its shutter, then keeps improving that, even after Save, while the visitor stays put. */
export function settleWaypoint(id: string, fixes: readonly Fix[], shutterMs: number): Promise<void> {
  stopSettling(id);
  let state = startSettling(fixes, shutterMs);

  async function placeAt(fix: Fix) {
    await placeWaypoint(id, placingByFix(fix));
    if (findDraft(id)) await changeDraft(id, () => ({ fixAgeMs: shutterMs - fix.t }));
  }

  if (!state.done) {
    const release = holdLocation();
    const timer = setTimeout(() => stopSettling(id), SETTLING_MS);
    const unsubscribe = latestFix.subscribe(fix => {
      const { best } = state;
      if (fix) state = settle(state, fix);
      const better = state.best !== best && state.best;
      if (better) void attempt(() => placeAt(better));
      if (state.done || !draftOrSaved(id)) stopSettling(id);
    });
    stoppers.set(id, () => {
      clearTimeout(timer);
      unsubscribe();
      release();
      stoppers.delete(id);
      settlingIds.set([...stoppers.keys()]);
    });
    settlingIds.set([...stoppers.keys()]);
  }
  return state.best ? placeAt(state.best) : Promise.resolve();
}
