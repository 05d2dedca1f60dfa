// Decides the ground and the zooms that a pack covers, and refuses one that could never fit on a phone.
import { bboxAround, bboxOf, haversineM, padBbox, parkBbox } from '@guide/core/geo';
import { PACK_BYTES_MAX, type Bbox, type Park, type Position } from '@guide/core/model';
import { countTiles } from '@guide/core/terrain';
import { PackError } from './PackError';

export type PackPark = Pick<Park, 'id' | 'lat' | 'lng' | 'boundary'>;

export interface PackPlan {
  bbox: Bbox;
  minZoom: number;
  maxZoom: number;
}

/** About 1.8 m a pixel. */
const DETAIL_ZOOM = 15;
const OVERVIEW_ZOOM = 11;
/** Ground past the park's last feature, for someone who strays. */
const MARGIN_M = 500;
/** How far from its pin a park with elevation and no other layer is mapped. */
const UNMAPPED_REACH_M = 6000;
/** Lines and flat colour stand being enlarged, so a large plain pack stops at a wider zoom. */
const PLAIN_TILES_MAX = 150;
/** Terrain tiles average at least this with their wider zooms, so more of them than the limit allows are never drawn. */
const TILE_BYTES_MIN = 10_000;

export const tooLarge = (detail: string) =>
  new PackError(`The map pack would be over the limit of ${PACK_BYTES_MAX / 1e6} MB. ${detail}`);

function groundOf(park: PackPark, places: Position[], surveyed: Bbox | null): Bbox {
  const mapped = bboxOf([...places, ...(park.boundary?.coordinates.flatMap(rings => rings[0]) ?? [])]);
  const around = (box: Bbox): Position[] => [
    [box[0], box[1]],
    [box[2], box[3]],
  ];
  if (mapped) return padBbox(bboxOf([...around(mapped), [park.lng, park.lat]]) ?? mapped, MARGIN_M);
  const nearPin = parkBbox(park as Park);
  if (!surveyed) return nearPin;
  const [west, south, east, north] = bboxAround(park, UNMAPPED_REACH_M);
  const inReach = around(surveyed).map(([lng, lat]): Position => [
    Math.min(east, Math.max(west, lng)),
    Math.min(north, Math.max(south, lat)),
  ]);
  return bboxOf([...around(nearPin), ...inReach]) ?? nearPin;
}

/** `surveyed` is the area of the park's elevation file, if it has one. */
export function planPack(park: PackPark, places: Position[], surveyed: Bbox | null): PackPlan {
  const bbox = groundOf(park, places, surveyed).map(degrees => Number(degrees.toFixed(6))) as Bbox;
  if (countTiles(bbox, DETAIL_ZOOM) * TILE_BYTES_MIN > PACK_BYTES_MAX) {
    const acrossKm = Math.round(haversineM(bbox[1], bbox[0], bbox[3], bbox[2]) / 1000);
    throw tooLarge(`The park's features span ${acrossKm} km. Look for a stray point, or split the park.`);
  }
  let maxZoom = DETAIL_ZOOM;
  while (!surveyed && countTiles(bbox, maxZoom) > PLAIN_TILES_MAX) maxZoom--;
  let minZoom = Math.min(OVERVIEW_ZOOM, maxZoom);
  while (countTiles(bbox, minZoom) > 4) minZoom--;
  return { bbox, minZoom, maxZoom };
}
