// What making or suggesting a walk needs: the park's network, and the closures and pace of that day.
import { closedTrailIdsOf, type Trip, type TripStop } from '@guide/core/model';
import type { DayPlan } from '@guide/core/trip';
import { useMemo, useState } from 'react';
import { useParkNetwork } from '../../hooks/usePark';
import { findPark } from '../../services/catalog';
import { parkOfDay } from '../../services/trips/stops';
import { closedLines } from './planScene';

export interface WalkToolProps {
  trip: Trip;
  plan: DayPlan;
  /** The stop that the new walk replaces. */
  replacing: TripStop | undefined;
}

export function useWalkSetting({ trip, plan, replacing }: WalkToolProps) {
  const parkIds = trip.parkIds.filter(id => findPark(id)?.trailIds.length);
  const [parkId, setParkId] = useState(
    [replacing?.parkId, parkOfDay(trip, plan.day), parkIds[0]].find(id => id && parkIds.includes(id)) ?? undefined,
  );
  const network = useParkNetwork(parkId);
  const closedList = [...closedTrailIdsOf(plan.advisories)].join();
  const options = useMemo(
    () => ({ closedIds: new Set(closedList.split(',')), pace: trip.pace }),
    [closedList, trip.pace],
  );
  const closedLayer = useMemo(
    () => ({
      id: 'trip-closed',
      lines: closedLines(network?.segments.filter(({ id }) => options.closedIds.has(id)) ?? []),
    }),
    [network, options],
  );
  return { parkIds, parkId, setParkId, network, options, closedLayer };
}
