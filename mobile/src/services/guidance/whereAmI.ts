// A position in words that someone could repeat to a ranger.
import { beelineBetween, nearestOf, type Beeline } from '@guide/core/guidance';
import type { Facility, Fix, Park, Trail } from '@guide/core/model';
import { nearestOnTrail } from '@guide/core/trails';
import { heightAt } from '../packs/heights';
import { parkNear } from '../parkNear';
import { networkNear } from './planning';

const ON_TRAIL_M = 20;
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
  const park = parkNear(fix);
  const network = await networkNear(fix);
  const spot = network && nearestOnTrail(network, fix, TRAIL_REACH_M);
  const onTrail = spot !== null && spot.offM <= Math.max(ON_TRAIL_M, Math.min(fix.acc, 2 * ON_TRAIL_M));
  const inPark = facilities.filter(facility => facility.parkId === park?.id);
  const named = inPark.filter(facility => facility.name !== '');
  const facility = nearestOf(fix, named.length > 0 ? named : inPark);
  const mappedM = (await heightAt(fix)) ?? (onTrail ? spot.heightM : null);
  const metres = mappedM ?? fix.alt;
  return {
    park,
    trail: spot && { segment: spot.segment, way: onTrail ? null : beelineBetween(fix, spot) },
    landmark: facility ? { facility, way: beelineBetween(fix, facility) } : null,
    height: metres === null ? null : { metres, byGps: mappedM === null },
  };
}
