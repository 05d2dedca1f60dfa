// A park's trail lines and the network made of them, loaded on demand and kept for the few parks in use.
import type { Trail } from '@guide/core/model';
import { buildNetwork, type TrailNetwork } from '@guide/core/trails';
import { lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { readParkSegments } from '../db/contentTable';
import { catalog } from './catalog';

const PARKS_KEPT = 6;

/** A new list of trails means that a sync has changed some. */
const readOnce = lruMemoize(
  (parkId: string, _trails: unknown): Promise<Trail[]> =>
    readParkSegments(parkId).catch((error: unknown) => {
      readOnce.clearCache();
      throw error;
    }),
  { maxSize: PARKS_KEPT },
);

/** Trails and roads. The same array comes back until a sync changes any trail. */
export const loadParkSegments = (parkId: string): Promise<Trail[]> => readOnce(parkId, catalog.get().trails);

export const networkOf: (segments: readonly Trail[]) => TrailNetwork = weakMapMemoize(buildNetwork);

export const loadParkNetwork = async (parkId: string): Promise<TrailNetwork> =>
  networkOf(await loadParkSegments(parkId));

/** The whole trail that a segment belongs to. A road or an unnamed piece stands alone, and is not `listed`. */
export async function loadTrailOf(segmentId: string, parkIdIfUnknown?: string) {
  const { trails, parks } = catalog.get();
  const listed = trails.find(trail => trail.segmentIds.includes(segmentId));
  const parkId = listed?.parkId ?? parks.find(park => park.trailIds.includes(segmentId))?.id ?? parkIdIfUnknown;
  const ids = listed?.segmentIds ?? [segmentId];
  const segments = parkId ? (await loadParkSegments(parkId)).filter(({ id }) => ids.includes(id)) : [];
  return { listed, segments };
}
