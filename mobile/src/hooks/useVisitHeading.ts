// How a visit is named and pictured in the journal.
import { totalsOf, type Visit } from '@guide/core/visit';
import { useMemo } from 'react';
import { dotted } from '../i18n/wording';
import { datesOf, parksUnsaidBy, visitTitle } from '../services/sharing/story';
import { withoutLeftOut } from '../services/sharing/subjects';
import { useAppSelector } from '../store/appStore';
import { selectParksById } from '../store/catalogSelectors';
import { selectVisitEdits } from '../store/journal';
import { useWords } from './useWords';

export function useVisitHeading(visit: Visit) {
  const { say } = useWords();
  const edits = useAppSelector(state => selectVisitEdits(state, visit.id));
  const parksById = useAppSelector(selectParksById);
  const parks = visit.parkIds.flatMap(id => parksById.get(id) ?? []);
  const title = visitTitle({ ...visit, ownTitle: edits.title, name: visit.trip?.name ?? null }, parks[0], say);

  const waypoints = useMemo(() => withoutLeftOut(visit.waypoints, edits.leftOutIds), [visit, edits]);
  return {
    title,
    edits,
    /** Those that the visitor has not left out. */
    waypoints,
    subtitle: dotted(...parksUnsaidBy(title, parks, say), datesOf(visit, say)),
    totals: totalsOf([{ ...visit, waypoints }]),
  };
}
