// The places that a walk can start from, the likeliest first.
import { nearestFirst, toLatLng } from '@guide/core/geo';
import { WALK_START_TYPES, type LatLng } from '@guide/core/model';
import { nearestOnTrail, type TrailNetwork } from '@guide/core/trails';
import { useMemo } from 'react';
import { useRoughPlace } from '../../hooks/useFix';
import { useCampsitePlace } from '../../hooks/useTrip';
import { useWords } from '../../hooks/useWords';
import { findPark } from '../../services/catalog';
import { nameOfStop } from '../../services/trips/stops';
import { whereSiteLies } from '../../services/trips/whereSiteLies';
import { useAppSelector } from '../../store/appStore';
import { selectParkFacilities, selectParkTrails } from '../../store/catalogSelectors';
import { FACILITY_LOOKS, type IconName } from '../../theme';
import type { WalkToolProps } from './useWalkSetting';

export interface Start extends LatLng {
  id: string;
  icon: IconName;
  name: string;
  /** Where it lies. Worked out only for a list that is opened. */
  where?(): string;
}

const TRAIL_REACH_M = 250;

export function useStarts(
  { trip, plan, replacing }: WalkToolProps,
  parkId: string | undefined,
  network: TrailNetwork | undefined,
  types = WALK_START_TYPES,
): Start[] {
  const { t, say } = useWords();
  const facilities = useAppSelector(state => selectParkFacilities(state, parkId));
  const trails = useAppSelector(state => selectParkTrails(state, parkId));
  const campsite = useCampsitePlace(trip);
  const here = useRoughPlace();
  return useMemo(() => {
    const park = findPark(parkId);
    if (!network || !park) return [];
    const anyLine = network.segments.at(0)?.geometry.coordinates;
    const last = plan.stops.filter(({ stop }) => stop.points.length > 0 && stop.id !== replacing?.id).pop();
    const lastEnd = last?.walk?.route?.line.at(-1);
    const own = (id: string, icon: IconName, name: string, place: LatLng | null | undefined): Start[] =>
      place ? [{ id, icon, name, lat: place.lat, lng: place.lng }] : [];
    const sites = nearestFirst(
      park,
      facilities.filter(({ type }) => types.includes(type)),
    ).flatMap(site => own(site.id, FACILITY_LOOKS[site.type].icon, say.facilityName(site), site));
    return [
      ...own('same', 'flag', t('trips.suggest.sameStart'), replacing?.points[0]),
      ...(last
        ? own('last', 'flag-checkered', nameOfStop(last.stop, say), lastEnd ? toLatLng(lastEnd) : last.stop.points[0])
        : []),
      ...own('campsite', 'tent', t('trips.booking.myCampsite'), campsite),
      ...own('here', 'crosshairs-gps', t('trips.suggest.here'), here),
      ...sites,
      ...trails.flatMap(trail => own(trail.id, 'hiking', trail.name, trail)),
      ...own('any', 'pine-tree', say.prose(park.name), trails.length === 0 && anyLine ? toLatLng(anyLine[0]) : null),
    ]
      .filter(start => nearestOnTrail(network, start, TRAIL_REACH_M))
      .map(start => ({ ...start, where: () => whereSiteLies(start, network, { place: park, of: 'park' }, say) }));
  }, [parkId, network, plan, replacing, facilities, trails, campsite, here, types, say, t]);
}
