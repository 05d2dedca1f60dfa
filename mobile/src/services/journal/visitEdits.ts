// The visitor's title, note and choice of photos for each recap, by visit id.
import type { Recap, VisitEdits } from '@guide/core/model';
import { NO_VISIT_EDITS } from '@guide/core/visit';
import { newId } from '../../device/newId';
import { oneAtATime } from '../inTurn';
import { recapRecords } from '../records';

/** Two phones may each have made a recap for one visit. The later edit wins, as for any record. */
export function editsByVisit(recaps: readonly Recap[]): Record<string, VisitEdits> {
  const oldestFirst = [...recaps].reverse();
  return Object.fromEntries(
    oldestFirst.map(({ visitId, title, note, leftOutIds }) => [visitId, { title, note, leftOutIds }]),
  );
}

const inTurn = oneAtATime();
const recapOf = (visitId: string) => recapRecords.get().find(recap => recap.visitId === visitId);

export const editVisit = (visitId: string, change: Partial<VisitEdits>): Promise<void> =>
  inTurn(async () => {
    const id = recapOf(visitId)?.id;
    await (id
      ? recapRecords.update(id, change)
      : recapRecords.save({ id: newId(), visitId, ...NO_VISIT_EDITS, ...change }));
  });

/** For an archive: a visit that has its own words here keeps them. */
export const addVisitEdits = (edits: Record<string, VisitEdits>): Promise<void> =>
  inTurn(async () => {
    const fresh = Object.entries(edits).filter(([visitId]) => !recapOf(visitId));
    if (fresh.length > 0)
      await recapRecords.saveAll(fresh.map(([visitId, edit]) => ({ id: newId(), visitId, ...edit })));
  });
