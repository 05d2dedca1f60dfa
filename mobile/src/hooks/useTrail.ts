// One trail with its line, the walk along it, and the parking nearest to its start.
import { metresBetween, nearestOf } from '@guide/core/geo';
import type { Facility, LatLng } from '@guide/core/model';
import { routeOfTrail, routeToNearest, type TrailNetwork } from '@guide/core/trails';
import { useMemo } from 'react';
import { networkOf } from '../services/parkLines';
import { useAppSelector } from '../store/appStore';
import { selectParkFacilities, selectTrails } from '../store/catalogSelectors';
import { useClosedTrailIds, useParkSegments } from './usePark';

export interface TrailParking {
  lot: Facility;
  distanceM: number;
  /** False when no open trail or road joins them, and the distance is a straight line. */
  byTrail: boolean;
}

function nearestParking(
  network: TrailNetwork,
  start: LatLng,
  lots: Facility[],
  closedIds: Set<string>,
): TrailParking | null {
  const lot = nearestOf(start, lots);
  if (!lot) return null;
  const walk = routeToNearest(network, start, lots, { closedIds });
  if (walk)
    return {
      lot: walk.place,
      distanceM: walk.route.startOffM + walk.route.distanceM + walk.route.endOffM,
      byTrail: true,
    };

  return { lot, distanceM: metresBetween(start, lot), byTrail: false };
}

/** `trailId` may be that of any of its segments. All but `trail` is undefined while the lines load. */
export function useTrail(trailId: string) {
  const trails = useAppSelector(selectTrails);
  const trail = useMemo(() => trails.find(({ segmentIds }) => segmentIds.includes(trailId)), [trails, trailId]);
  const parkSegments = useParkSegments(trail?.parkId);
  const facilities = useAppSelector(state => selectParkFacilities(state, trail?.parkId));
  const closedIds = useClosedTrailIds();
  const lines = useMemo(() => {
    const segments = parkSegments?.filter(({ id }) => trail?.segmentIds.includes(id));
    return segments?.length ? { segments, route: routeOfTrail(segments) } : undefined;
  }, [trail, parkSegments]);
  const parking = useMemo(() => {
    const lots = facilities.filter(({ type }) => type === 'parking');
    return trail && parkSegments && nearestParking(networkOf(parkSegments), trail, lots, closedIds);
  }, [trail, parkSegments, facilities, closedIds]);
  return { trail, ...lines, parking };
}
