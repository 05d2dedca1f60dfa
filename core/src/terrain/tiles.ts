// Web Mercator and XYZ tile numbering. The world is a unit square, with x east and y south.
import { RADIANS_PER_DEGREE } from '../geo';
import type { Bbox } from '../model';

/** A tile's side in pixels. It is drawn to be shown at half this, so it is sharp on a phone. */
export const TILE_PX = 512;
/** Tiles fade out at a pack's edge, and are drawn to lie on this colour. */
export const TERRAIN_GROUND = '#DDE5C7';

export interface TileId {
  z: number;
  x: number;
  y: number;
}

export const worldX = (lng: number): number => lng / 360 + 0.5;
export const worldY = (lat: number): number => 0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI);
export const lngOfWorldX = (x: number): number => (x - 0.5) * 360;
export const latOfWorldY = (y: number): number => Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE;

export const tileKey = ({ z, x, y }: TileId): string => `${z}/${x}/${y}`;

function tileRange([west, south, east, north]: Bbox, z: number) {
  const index = (world: number) => Math.min(2 ** z - 1, Math.max(0, Math.floor(world * 2 ** z)));
  return {
    left: index(worldX(west)),
    right: index(worldX(east)),
    top: index(worldY(north)),
    bottom: index(worldY(south)),
  };
}

export function countTiles(bbox: Bbox, z: number): number {
  const { left, right, top, bottom } = tileRange(bbox, z);
  return (right - left + 1) * (bottom - top + 1);
}

/** Every tile that touches the box, the widest zoom first. */
export function tilesCovering(bbox: Bbox, minZoom: number, maxZoom: number): TileId[] {
  const tiles: TileId[] = [];
  for (let z = minZoom; z <= maxZoom; z++) {
    const { left, right, top, bottom } = tileRange(bbox, z);
    for (let x = left; x <= right; x++) for (let y = top; y <= bottom; y++) tiles.push({ z, x, y });
  }
  return tiles;
}
