// The visit that is under way, and the trip that new tracks and waypoints belong to.
import type { Trip } from '@guide/core/model';
import { persisted } from '../persisted';
import { tripRecords } from '../records';
import { todayAt } from './tripEdits';

export interface StartedVisit {
  tripId: string;
  /** The park's date when it was started. */
  on: string;
}

export const startedVisit = persisted<StartedVisit | null>('startedVisit', null);

export const startVisit = (trip: Trip) => startedVisit.set({ tripId: trip.id, on: todayAt(trip) });

export const endVisit = () => startedVisit.set(null);

const covers = (trip: Trip, date: string) => trip.startDate <= date && date <= trip.endDate;

/** A visit lasts to its trip's last day. One started on some other date lasts for that day. */
export function tripOfVisit(visit: StartedVisit | null, trips: readonly Trip[], timeMs: number): Trip | undefined {
  const trip = trips.find(({ id }) => id === visit?.tripId);
  if (!trip || !visit) return undefined;
  const date = todayAt(trip, timeMs);
  return date === visit.on || (covers(trip, visit.on) && covers(trip, date)) ? trip : undefined;
}

/** The started visit, unless this is another park. Failing that, a trip planned for this park on this day. */
export function currentTripId(parkId: string | null | undefined, timeMs: number): string | null {
  const trips = tripRecords.get();
  const started = tripOfVisit(startedVisit.get(), trips, timeMs);
  if (started && (!parkId || started.parkIds.includes(parkId))) return started.id;
  return trips.find(trip => trip.parkIds.includes(parkId ?? '') && covers(trip, todayAt(trip, timeMs)))?.id ?? null;
}
