// Which park's trails serve a place.
import { bboxContains, nearestOf, padBbox, parkAt, parkBbox } from '@guide/core/geo';
import type { Bbox, LatLng, MapPack, Park } from '@guide/core/model';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { catalog } from './catalog';

/** Trails and car parks often lie a little outside the boundary. */
const PARK_MARGIN_M = 500;

const packBoxesByPark = weakMapMemoize((packs: MapPack[]) => new Map(packs.map(pack => [pack.parkId, pack.bbox])));
const landAround = weakMapMemoize((park: Park) => padBbox(parkBbox(park), PARK_MARGIN_M));

/** The ground that a park's map covers. */
export const parkExtent = (park: Park): Bbox =>
  packBoxesByPark(catalog.get().mapPacks).get(park.id) ?? landAround(park);

/** For maps and guidance. For privacy use core's `parkAt`, which never counts a park's neighbours in. */
export function parkNear(place: LatLng): Park | undefined {
  const near = catalog.get().parks.filter(park => bboxContains(parkExtent(park), place));
  const mapped = near.filter(park => park.trailIds.length > 0);
  const candidates = mapped.length > 0 ? mapped : near;
  return parkAt(candidates, place) ?? nearestOf(place, candidates);
}
