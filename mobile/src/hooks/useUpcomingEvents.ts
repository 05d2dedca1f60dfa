// The events that have not yet ended, soonest first.
import type { ParkEvent } from '@guide/core/model';
import { addDays, instantIn } from '@guide/core/time';
import { useMemo } from 'react';
import { zoneOf } from '../services/catalog';
import { useAppSelector } from '../store/appStore';
import { selectEvents, selectParksById } from '../store/catalogSelectors';
import { useNow } from './useNow';

/** An all-day event runs from midnight to midnight in its park's zone. */
function spanOf({ startsAt, endsAt, allDay }: ParkEvent, zone: string): [number, number] {
  return allDay
    ? [instantIn(startsAt, '00:00', zone), instantIn(addDays(endsAt, 1), '00:00', zone)]
    : [Date.parse(startsAt), Date.parse(endsAt)];
}

/** Of one park, or with no `parkId` of all. */
export function useUpcomingEvents(parkId?: string): ParkEvent[] {
  const now = useNow();
  const events = useAppSelector(selectEvents);
  const parks = useAppSelector(selectParksById);
  const timed = useMemo(
    () =>
      events
        .filter(event => parkId === undefined || event.parkId === parkId)
        .map(event => ({ event, span: spanOf(event, zoneOf(parks.get(event.parkId))) }))
        .sort((a, b) => a.span[0] - b.span[0]),
    [events, parks, parkId],
  );
  return timed.filter(({ span }) => span[1] > now).map(({ event }) => event);
}
