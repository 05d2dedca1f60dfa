// Everything that a pack's tiles are drawn from, in world units and ready to hand to a worker thread.
import { parallelLengthM } from '@guide/core/geo';
import type { Bbox, Position } from '@guide/core/model';
import { TILE_PX, worldX, worldY, type TileId } from '@guide/core/terrain';
import type { Relief } from './relief';

export type WaterFeature =
  { type: 'Polygon'; coordinates: Position[][] } | { type: 'LineString'; coordinates: Position[] };

export interface Extent {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** A line or ring, as x, y, x, y... */
export interface Outline extends Extent {
  points: Float64Array;
}

export interface Scene {
  extent: Extent;
  /** The length on the ground of one world unit, at the pack's latitude. */
  metresPerUnit: number;
  relief: Relief | null;
  boundary: Outline[];
  lakes: Outline[];
  streams: Outline[];
}

/** Where one tile lies in the world. */
export interface Frame extends Extent {
  z: number;
  pxPerUnit: number;
  metresPerPx: number;
}

export function frameOf({ z, x, y }: TileId, scene: Scene): Frame {
  const side = 1 / 2 ** z;
  const pxPerUnit = TILE_PX / side;
  const extent = { left: x * side, top: y * side, right: (x + 1) * side, bottom: (y + 1) * side };
  return { ...extent, z, pxPerUnit, metresPerPx: scene.metresPerUnit / pxPerUnit };
}

export const extentOf = ([west, south, east, north]: Bbox): Extent => ({
  left: worldX(west),
  top: worldY(north),
  right: worldX(east),
  bottom: worldY(south),
});

export const metresPerUnitAt = (bbox: Bbox): number => parallelLengthM((bbox[1] + bbox[3]) / 2);

function toOutline(line: Position[]): Outline {
  const points = new Float64Array(line.length * 2);
  const outline = { points, left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  line.forEach(([lng, lat], i) => {
    const x = (points[i * 2] = worldX(lng));
    const y = (points[i * 2 + 1] = worldY(lat));
    outline.left = Math.min(outline.left, x);
    outline.right = Math.max(outline.right, x);
    outline.top = Math.min(outline.top, y);
    outline.bottom = Math.max(outline.bottom, y);
  });
  return outline;
}

const isClockwise = (ring: Position[]) =>
  ring.reduce((sum, [lng, lat], i) => (i ? sum + (lng - ring[i - 1][0]) * (lat + ring[i - 1][1]) : sum), 0) > 0;

/** Outer rings wind one way and holes the other, so that overlapping polygons fill as one area. */
const toRings = (polygons: Position[][][]): Outline[] =>
  polygons.flatMap(rings => rings.map((ring, i) => toOutline(isClockwise(ring) === !i ? ring : ring.toReversed())));

export function composeScene(
  bbox: Bbox,
  relief: Relief | null,
  boundary: Position[][][],
  water: WaterFeature[],
): Scene {
  return {
    extent: extentOf(bbox),
    metresPerUnit: metresPerUnitAt(bbox),
    relief,
    boundary: toRings(boundary),
    lakes: toRings(water.flatMap(feature => (feature.type === 'Polygon' ? [feature.coordinates] : []))),
    streams: water.flatMap(feature => (feature.type === 'LineString' ? [toOutline(feature.coordinates)] : [])),
  };
}
