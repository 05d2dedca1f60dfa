// What the park's map says of one spot: its park, its nearest trail and its height.
import type { LatLng, Park } from '@guide/core/model';
import { nearestOnTrail, type TrailPoint } from '@guide/core/trails';
import { clamp } from 'es-toolkit/math/clamp';
import { heightAt } from './packs/heights';
import { loadParkNetwork } from './parkLines';
import { parkNear } from './parkNear';

/** A rough fix is given up to twice this. */
const ON_TRAIL_M = 20;

export interface Ground {
  park: Park | undefined;
  nearest: TrailPoint | null;
  onTrail: boolean;
  /** By a saved pack, or else by the trail underfoot. */
  heightM: number | null;
}

export async function groundAt(place: LatLng, accuracyM: number | null, reachM?: number): Promise<Ground> {
  const park = parkNear(place);
  const nearest = park ? nearestOnTrail(await loadParkNetwork(park.id), place, reachM) : null;
  const onTrail = nearest !== null && nearest.offM <= clamp(accuracyM ?? 0, ON_TRAIL_M, 2 * ON_TRAIL_M);
  return { park, nearest, onTrail, heightM: (await heightAt(place)) ?? (onTrail ? nearest.heightM : null) };
}
