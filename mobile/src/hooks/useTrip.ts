// A trip, and its days worked out on today's trails and closures.
import type { Advisory, Park, Trip, TripStop } from '@guide/core/model';
import { addDays, MINUTE_MS } from '@guide/core/time';
import type { TrailNetwork } from '@guide/core/trails';
import { campsitePlaceOf, currentDayOf, datesOf, planDay, type DayPlan } from '@guide/core/trip';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { loadParkNetwork } from '../services/parkLines';
import { tripOfVisit } from '../services/trips/currentTrip';
import { todayAt } from '../services/trips/tripEdits';
import { useAppSelector } from '../store/appStore';
import {
  selectAdvisories,
  selectCatalog,
  selectFacilities,
  selectGuideInfo,
  selectParks,
  selectTrails,
} from '../store/catalogSelectors';
import { selectTrips } from '../store/recordSelectors';
import { selectStartedVisit } from '../store/trips';
import { useLoaded } from './useLoaded';
import { useNow } from './useNow';

/** How long a plan may go on avoiding a closure that has just ended. */
const REPLAN_MS = 10 * MINUTE_MS;

export const useTrip = (tripId: string | undefined) =>
  useAppSelector(state => selectTrips(state).find(({ id }) => id === tripId));

/** Shared by every screen that shows the trip, so that one change is routed once. */
const plansOf = weakMapMemoize(
  (
    stops: TripStop[],
    parks: Park[],
    advisories: Advisory[],
    settings: string,
    ...loaded: TrailNetwork[]
  ): DayPlan[] => {
    const { timeZone, nowMs, ...trip } = JSON.parse(settings) as Omit<Trip, 'stops'> & {
      timeZone: string;
      nowMs: number;
    };
    const networks = new Map(loaded.map((network, i) => [trip.parkIds[i], network]));
    return datesOf(trip).map((_, day) =>
      planDay({ ...trip, stops }, day, { parks, networks, advisories, timeZone, nowMs }),
    );
  },
);

/** `days` is undefined while the parks' trails load. */
export function useTripDays(trip: Trip | undefined): { days: DayPlan[] | undefined; error: unknown; retry(): void } {
  const parks = useAppSelector(selectParks);
  const trails = useAppSelector(selectTrails);
  const advisories = useAppSelector(selectAdvisories);
  const sitesLoaded = useAppSelector(state => selectCatalog(state).sitesLoaded);
  const { timeZone } = useAppSelector(selectGuideInfo);
  const nowMs = Math.floor(useNow() / REPLAN_MS) * REPLAN_MS;
  const parkList = trip?.parkIds.join() ?? '';
  const { value, error, retry } = useLoaded(
    () => (trails && parkList ? Promise.all(parkList.split(',').map(loadParkNetwork)) : []),
    [parkList, trails],
  );
  if (!trip || !value || !sitesLoaded) return { days: undefined, error, retry };
  const { parkIds, startDate, endDate, pace } = trip;
  const settings = JSON.stringify({ parkIds, startDate, endDate, pace, timeZone, nowMs });
  return { days: plansOf(trip.stops, parks, advisories, settings, ...value), error, retry };
}

export function useCampsitePlace(trip: Trip | undefined) {
  const facilities = useAppSelector(selectFacilities);
  return useMemo(() => (trip ? campsitePlaceOf(trip, facilities) : null), [trip, facilities]);
}

/** The visit under way. Its day is planned for today's closures and light, even if it was meant for another date. */
export function useVisit(): { trip: Trip; plan: DayPlan } | null {
  const nowMs = useNow();
  const trip = useAppSelector(state =>
    tripOfVisit(selectStartedVisit(state), selectTrips(state), Math.max(nowMs, Date.now())),
  );
  const today = trip ? todayAt(trip, nowMs) : '';
  const day = trip ? currentDayOf(trip, today) : 0;
  const { days } = useTripDays(trip && { ...trip, startDate: addDays(today, -day), endDate: today });
  return trip && days ? { trip, plan: days[day] } : null;
}
