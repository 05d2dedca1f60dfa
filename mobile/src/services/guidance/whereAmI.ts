// A position in words that someone could repeat to a ranger.
import { nearestOf } from '@guide/core/geo';
import { beelineBetween, type Beeline } from '@guide/core/guidance';
import type { Facility, Fix, Park, Trail } from '@guide/core/model';
import { groundAt } from '../ground';

const TRAIL_REACH_M = 2000;

export interface Surroundings {
  park: Park | undefined;
  /** `way` is null when the visitor is on it. */
  trail: { segment: Trail; way: Beeline | null } | null;
  landmark: { facility: Facility; way: Beeline } | null;
  /** `byGps` heights can be tens of metres out. */
  height: { metres: number; byGps: boolean } | null;
}

export async function surroundingsOf(fix: Fix, facilities: readonly Facility[]): Promise<Surroundings> {
  const { park, nearest, onTrail, heightM } = await groundAt(fix, fix.acc, TRAIL_REACH_M);
  const inPark = facilities.filter(facility => facility.parkId === park?.id);
  const named = inPark.filter(facility => facility.name !== '');
  const facility = nearestOf(fix, named.length > 0 ? named : inPark);
  const metres = heightM ?? fix.alt;
  return {
    park,
    trail: nearest && { segment: nearest.segment, way: onTrail ? null : beelineBetween(fix, nearest) },
    landmark: facility ? { facility, way: beelineBetween(fix, facility) } : null,
    height: metres === null ? null : { metres, byGps: heightM === null },
  };
}
