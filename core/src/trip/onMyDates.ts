// The advisories and events that touch some parks on some days of their own calendar.
import { advisoriesInForce, type Advisory, type ParkEvent, type Trip } from '../model';
import { addDays, dateIn, instantIn } from '../time';

export type Stay = Pick<Trip, 'parkIds' | 'startDate' | 'endDate'>;

/** With `nowMs`, those that have already ended are left out. */
export function advisoriesDuring(advisories: readonly Advisory[], stay: Stay, timeZone: string, nowMs = 0): Advisory[] {
  const fromMs = instantIn(stay.startDate, '00:00', timeZone);
  const toMs = instantIn(addDays(stay.endDate, 1), '00:00', timeZone) - 1;
  const relevant = advisories.filter(({ parkId }) => parkId === null || stay.parkIds.includes(parkId));
  return advisoriesInForce(relevant, nowMs <= toMs ? Math.max(fromMs, nowMs) : fromMs, toMs);
}

/** The first and last day of an event. One that ends at midnight does not reach into the next day. */
export function eventDates({ allDay, startsAt, endsAt }: ParkEvent, timeZone: string): [first: string, last: string] {
  if (allDay) return [startsAt.slice(0, 10), endsAt.slice(0, 10)];
  const startMs = Date.parse(startsAt);
  return [dateIn(startMs, timeZone), dateIn(Math.max(startMs, Date.parse(endsAt) - 1), timeZone)];
}

export function eventsDuring(events: readonly ParkEvent[], stay: Stay, timeZone: string): ParkEvent[] {
  return events
    .filter(event => {
      if (!stay.parkIds.includes(event.parkId)) return false;
      const [first, last] = eventDates(event, timeZone);
      return first <= stay.endDate && last >= stay.startDate;
    })
    .sort((a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt));
}
