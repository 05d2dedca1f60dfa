// One park and what belongs to it.
import { advisoriesInForce, closedTrailIdsOf, type Advisory, type Trail } from '@guide/core/model';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { loadParkSegments, networkOf } from '../services/parkLines';
import { useAppSelector } from '../store/appStore';
import { selectAdvisories, selectParksById, selectTrails } from '../store/catalogSelectors';
import { useLoaded } from './useLoaded';
import { useNow } from './useNow';

type ParkId = string | null | undefined;

export const usePark = (parkId: ParkId) => useAppSelector(state => selectParksById(state).get(parkId ?? ''));

/** Trails and roads with their lines. Undefined while they load. */
export function useParkSegments(parkId: ParkId): Trail[] | undefined {
  const trails = useAppSelector(selectTrails);
  return useLoaded(() => (parkId && trails ? loadParkSegments(parkId) : []), [parkId, trails]).value;
}

export function useParkNetwork(parkId: ParkId) {
  const segments = useParkSegments(parkId);
  return useMemo(() => segments && networkOf(segments), [segments]);
}

/** Every advisory in force now, the most severe first. */
export function useAdvisoriesInForce(): Advisory[] {
  // Renders each minute, so that an advisory starts and ends on time.
  useNow();
  return useAppSelector(state => advisoriesInForce(selectAdvisories(state), Date.now()), shallowEqual);
}

export function useClosedTrailIds(): Set<string> {
  const advisories = useAdvisoriesInForce();
  return useMemo(() => closedTrailIdsOf(advisories), [advisories]);
}
