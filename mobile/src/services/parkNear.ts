// Which park's trails serve a place.
import { bboxContains, metresBetween, padBbox, parkAt, parkBbox } from '@guide/core/geo';
import type { Bbox, LatLng, Park } from '@guide/core/model';
import { catalog } from './catalog';

/** Trails and car parks often lie a little outside the boundary. */
const PARK_MARGIN_M = 500;

const extents = new WeakMap<Park, Bbox>();

/** The ground that a park's map covers. */
export function parkExtent(park: Park): Bbox {
  const extent =
    extents.get(park) ??
    catalog.get().mapPacks.find(pack => pack.parkId === park.id)?.bbox ??
    padBbox(parkBbox(park), PARK_MARGIN_M);
  extents.set(park, extent);
  return extent;
}

/** For maps and guidance. For privacy use core's `parkAt`, which never counts a park's neighbours in. */
export function parkNear(place: LatLng): Park | undefined {
  const near = catalog.get().parks.filter(park => bboxContains(parkExtent(park), place));
  const mapped = near.filter(park => park.trailIds.length > 0);
  const candidates = mapped.length > 0 ? mapped : near;
  return parkAt(candidates, place) ?? candidates.sort((a, b) => metresBetween(a, place) - metresBetween(b, place))[0];
}
