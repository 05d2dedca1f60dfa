// Making and changing a trip. Each function returns a new trip and leaves the old one alone.
import { TRIP_PARKS_MAX, TRIP_STOPS_MAX, type Trip, type TripStop } from '../model';
import { addDays, daysFrom } from '../time';

export const nightsOf = (trip: Pick<Trip, 'startDate' | 'endDate'>): number => daysFrom(trip.startDate, trip.endDate);

export const datesOf = (trip: Pick<Trip, 'startDate' | 'endDate'>): string[] =>
  Array.from({ length: nightsOf(trip) + 1 }, (_, day) => addDays(trip.startDate, day));

/** The coming Saturday and Sunday; on a weekend, what is left of it. */
export function weekendFrom(today: string): Pick<Trip, 'startDate' | 'endDate'> {
  const endDate = addDays(today, (7 - new Date(today).getUTCDay()) % 7);
  return { startDate: endDate === today ? today : addDays(endDate, -1), endDate };
}

const inDayOrder = (stops: TripStop[]) => [...stops].sort((a, b) => a.day - b.day);

/** Stops on days that no longer exist move to the last day. */
export function withDates(trip: Trip, startDate: string, endDate: string): Trip {
  const lastDay = daysFrom(startDate, endDate);
  return {
    ...trip,
    startDate,
    endDate,
    stops: trip.stops.map(stop => ({ ...stop, day: Math.min(stop.day, lastDay) })),
  };
}

/** Takes the park's stops with it. */
export const withoutPark = (trip: Trip, parkId: string): Trip => ({
  ...trip,
  parkIds: trip.parkIds.filter(id => id !== parkId),
  stops: trip.stops.filter(stop => stop.parkId !== parkId),
});

const needsPark = (trip: Trip, parkId: string | null): parkId is string =>
  parkId !== null && !trip.parkIds.includes(parkId);

/** Which limit, if any, keeps a stop in this park out of the trip. */
export function limitReached(trip: Trip, parkId: string | null): 'stops' | 'parks' | null {
  if (trip.stops.length >= TRIP_STOPS_MAX) return 'stops';
  return needsPark(trip, parkId) && trip.parkIds.length >= TRIP_PARKS_MAX ? 'parks' : null;
}

/** Adds the stop at the end of its day, or replaces the one with its id. Its park joins the trip. */
export function withStop(trip: Trip, stop: TripStop): Trip {
  const placed = { ...stop, day: Math.min(stop.day, nightsOf(trip)) };
  const staysPut = trip.stops.some(({ id, day }) => id === placed.id && day === placed.day);
  const stops = staysPut
    ? trip.stops.map(other => (other.id === placed.id ? placed : other))
    : inDayOrder([...trip.stops.filter(other => other.id !== placed.id), placed]);
  return { ...trip, stops, parkIds: needsPark(trip, stop.parkId) ? [...trip.parkIds, stop.parkId] : trip.parkIds };
}

export const withoutStop = (trip: Trip, stopId: string): Trip => ({
  ...trip,
  stops: trip.stops.filter(stop => stop.id !== stopId),
});

/** One place earlier or later. At the edge of its day a stop crosses into the next or the one before. */
export function withStopMoved(trip: Trip, stopId: string, step: -1 | 1): Trip {
  const stops = inDayOrder(trip.stops);
  const index = stops.findIndex(stop => stop.id === stopId);
  if (index < 0) return trip;
  const [stop, neighbour] = [stops[index], stops[index + step]];
  if (neighbour?.day === stop.day) [stops[index], stops[index + step]] = [neighbour, stop];
  else stops[index] = { ...stop, day: Math.max(0, Math.min(nightsOf(trip), stop.day + step)) };
  return { ...trip, stops };
}

/** The same plan for other dates, without what belonged to that one visit: its events, booking and ticks. */
export function copyOfTrip(trip: Trip, name: string, startDate: string, newId: () => string): Trip {
  return {
    ...trip,
    id: newId(),
    name,
    startDate,
    endDate: addDays(startDate, nightsOf(trip)),
    revision: 0,
    synced: false,
    stops: trip.stops.filter(stop => stop.kind !== 'event').map(stop => ({ ...stop, id: newId() })),
    packing: { ...trip.packing, packed: [] },
    booking: { confirmation: '', campsite: '', place: null, note: '' },
    backBy: null,
  };
}

/** Trips that are under way or still to come, soonest first. */
export const tripsAhead = (trips: readonly Trip[], todayAt: (trip: Trip) => string): Trip[] =>
  trips
    .filter(trip => trip.endDate >= todayAt(trip))
    .sort((a, b) => daysFrom(b.startDate, a.startDate) || daysFrom(b.endDate, a.endDate));

/** The day of the plan that applies today: the first before the trip, and the last after it. */
export const currentDayOf = (trip: Trip, today: string): number =>
  Math.max(0, Math.min(nightsOf(trip), daysFrom(trip.startDate, today)));
