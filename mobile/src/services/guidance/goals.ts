// The one-tap goals: the car, the way that the visitor came, and the nearest facility.
import { walkBackAlong } from '@guide/core/guidance';
import { TRAILHEAD_TYPES, type Facility, type FacilityType, type LatLng, type TracePoint } from '@guide/core/model';
import { t } from '../../i18n';
import { catalog } from '../catalog';
import { parkNear } from '../parkNear';
import { VisitorError } from '../prompts';
import { wording } from '../settings';
import { carOfOuting } from './car';
import type { WayGoal } from './state';

export const NEEDS = {
  restroom: ['restroom'],
  water: ['water'],
  trailhead: TRAILHEAD_TYPES,
} satisfies Record<string, readonly FacilityType[]>;
export type VisitorNeed = keyof typeof NEEDS;

const homewardTo = ({ lat, lng }: LatLng, name: string): WayGoal => ({
  kind: 'place',
  targets: [{ name, lat, lng }],
  homeward: true,
});

export const carGoal = (car: LatLng) => homewardTo(car, t('guidance.car.name'));
/** By the shortest way, where `retraceGoal` goes back as the visitor came. */
export const startGoal = (start: LatLng) => homewardTo(start, t('guidance.retrace.name'));
export const campsiteGoal = (campsite: LatLng) => homewardTo(campsite, t('guidance.campsite'));

export function startOfTrackGoal([first]: readonly TracePoint[]): WayGoal {
  if (!first) throw new VisitorError(t('guidance.retrace.atStart'));
  return startGoal(first);
}

export function retraceGoal(points: readonly TracePoint[]): WayGoal {
  const walk = walkBackAlong(points);
  if (!walk) throw new VisitorError(t('guidance.retrace.atStart'));
  return { kind: 'walk', name: t('guidance.retrace.name'), walk, facing: true, homeward: true };
}

/** In the park around a place. */
export function facilitiesFor(need: VisitorNeed, place: LatLng, facilities: readonly Facility[]): Facility[] {
  const parkId = parkNear(place)?.id;
  const types: readonly FacilityType[] = NEEDS[need];
  return facilities.filter(facility => facility.parkId === parkId && types.includes(facility.type));
}

export const nearestGoal = (facilities: readonly Facility[]): WayGoal => ({
  kind: 'place',
  targets: facilities.map(facility => ({
    name: wording.get().facilityName(facility),
    lat: facility.lat,
    lng: facility.lng,
  })),
});

/** Off a walk that cannot be finished: to the car, the nearest trailhead, or failing those where it began. */
export function wayOutGoal(start: LatLng): WayGoal {
  const car = carOfOuting(start);
  if (car) return carGoal(car);
  const trailheads = facilitiesFor('trailhead', start, catalog.get().facilities);
  return trailheads.length > 0 ? { ...nearestGoal(trailheads), homeward: true } : startGoal(start);
}
