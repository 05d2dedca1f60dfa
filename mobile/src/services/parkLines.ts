// A park's trail lines and the network made of them, loaded on demand and kept for the few parks in use.
import type { Trail } from '@guide/core/model';
import { buildNetwork, type TrailNetwork } from '@guide/core/trails';
import { readParkSegments } from '../db/contentTable';
import { catalog } from './catalog';

const PARKS_KEPT = 6;

const segmentsByPark = new Map<string, Promise<Trail[]>>();
const networks = new WeakMap<readonly Trail[], TrailNetwork>();
let keptFor = catalog.get().trails;

/** Trails and roads. The same array comes back until a sync changes any trail. */
export function loadParkSegments(parkId: string): Promise<Trail[]> {
  if (keptFor !== catalog.get().trails) segmentsByPark.clear();
  keptFor = catalog.get().trails;
  const segments = segmentsByPark.get(parkId) ?? readParkSegments(parkId);
  segmentsByPark.delete(parkId);
  segmentsByPark.set(parkId, segments);
  segments.catch(() => segmentsByPark.delete(parkId));
  if (segmentsByPark.size > PARKS_KEPT) segmentsByPark.delete([...segmentsByPark.keys()][0]);
  return segments;
}

export function networkOf(segments: readonly Trail[]): TrailNetwork {
  const network = networks.get(segments) ?? buildNetwork(segments);
  networks.set(segments, network);
  return network;
}

export const loadParkNetwork = async (parkId: string): Promise<TrailNetwork> =>
  networkOf(await loadParkSegments(parkId));
