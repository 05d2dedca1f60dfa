// How a sample park is described. Positions are metres east and north of its pin.
import type { Difficulty, FacilityType, LatLng } from '@guide/core/model';
import type { SceneName } from '../../backend/src/modules/illustrations/drawLandscape';
import type { PaletteName } from '../../backend/src/modules/illustrations/palettes';

export type Spot = [east: number, north: number];

/** A named spot. It is moved to dry ground nearby, or to the nearest summit or shore. */
export type Place = Spot | [east: number, north: number, settle: 'summit' | 'shore'];

/** Places by name, where lines meet and are split, and bare spots that a line only passes. */
export type Course = (string | Spot)[];

export interface ParkDesign extends LatLng {
  id: string;
  name: string;
  /** Metres above the sea, before erosion. `rough` is noise from about -1 to 1. */
  ground(east: number, north: number, rough: number): number;
  /** Ground below this is under water. */
  waterLevelM?: number;
  /** A stream starts where this much ground drains through it. */
  streamHectares: number;
  /** Where a river enters the map. */
  inflow?: Spot;
  boundary: Spot[];
  places: Record<string, Place>;
  roads: [name: string, course: Course][];
  trails: [name: string, blaze: string, difficulty: Difficulty, uses: string, course: Course][];
  facilities: [place: string, type: FacilityType, name: string][];
  /** Its loop leaves the place toward `bearing`, in degrees. */
  campground: { name: string; place: string; bearing: number; sites: number };
  /** The cover first. */
  gallery: [scene: SceneName, palette: PaletteName, caption: string, spanish: string][];
}

/** A rounded hill: 1 at its top, and about a third at `reach`. */
export const hill = (east: number, north: number, [topEast, topNorth]: Spot, reach: number): number =>
  Math.exp(-((east - topEast) ** 2 + (north - topNorth) ** 2) / reach ** 2);

export function distanceTo(line: Spot[], east: number, north: number): number {
  let nearest = Infinity;
  for (let i = 1; i < line.length; i++) {
    const [[fromEast, fromNorth], [toEast, toNorth]] = [line[i - 1], line[i]];
    const [runEast, runNorth] = [toEast - fromEast, toNorth - fromNorth];
    const along = ((east - fromEast) * runEast + (north - fromNorth) * runNorth) / (runEast ** 2 + runNorth ** 2);
    const share = Math.max(0, Math.min(1, along));
    nearest = Math.min(nearest, Math.hypot(east - fromEast - runEast * share, north - fromNorth - runNorth * share));
  }
  return nearest;
}
