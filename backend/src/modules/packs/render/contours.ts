// Which contours a tile shows, and where their labels go.
import { METRES_PER_FOOT } from '@guide/core/geo';
import { TILE_PX } from '@guide/core/terrain';
import { SURFACE_SIDE, surfaceIndex } from './surface';

/** Every fifth contour is heavier, and carries the labels. */
export const INDEX_EVERY = 5;
/** Contours sit a hair below their height, or a plateau at exactly that height would be smeared with its line. */
export const CONTOUR_LIFT_M = 0.02;

const INTERVALS_FT = [2, 5, 10, 20, 40, 100, 200, 400, 1000];
const CLOSEST_LINES_PX = 11;

/** The finest usual interval whose lines stay apart on the park's steeper ground. */
export const contourIntervalFt = (slope: number, metresPerPx: number): number =>
  INTERVALS_FT.find(feet => feet * METRES_PER_FOOT >= slope * metresPerPx * CLOSEST_LINES_PX) ?? 2000;

export interface ContourLabel {
  x: number;
  y: number;
  /** Radians, kept within a quarter turn of level so that the text is never upside down. */
  angle: number;
  feet: number;
}

/** Half a label's length. Labels keep this far inside their tile, so none is ever cut at a seam. */
export const LABEL_REACH_PX = 32;
const MARGIN_PX = LABEL_REACH_PX + 6;
const SEED_STEP_PX = 28;
const APART_PX = 230;
const BEND_MAX_PX = 2.5;
const LABELS_MAX = 3;

function probe(surface: Float32Array, x: number, y: number) {
  const i = surfaceIndex(Math.round(x), Math.round(y));
  const east = (surface[i + 1] - surface[i - 1]) / 2;
  const south = (surface[i + SURFACE_SIDE] - surface[i - SURFACE_SIDE]) / 2;
  const metres = surface[i] + east * (x - Math.round(x)) + south * (y - Math.round(y)) + CONTOUR_LIFT_M;
  return { metres, east, south, rise: Math.hypot(east, south) };
}

const inside = (px: number) => px >= MARGIN_PX && px <= TILE_PX - MARGIN_PX;

/** Slides from a seed to the nearest index contour, and scores how well a straight label would lie there. */
function settle(surface: Float32Array, x: number, y: number, indexM: number) {
  const level = Math.round(probe(surface, x, y).metres / indexM) * indexM;
  const offBy = (at: ReturnType<typeof probe>) => Math.abs(at.metres - level) / at.rise;
  let here = probe(surface, x, y);
  for (let step = 0; step < 4; step++) {
    const slide = (level - here.metres) / here.rise ** 2;
    [x, y] = [x + here.east * slide, y + here.south * slide];
    if (!inside(x) || !inside(y)) return null;
    here = probe(surface, x, y);
  }
  const angle = Math.atan(-here.east / here.south);
  const along = (px: number) => probe(surface, x + Math.cos(angle) * px, y + Math.sin(angle) * px);
  const bend = Math.max(...[-1, -0.5, 0, 0.5, 1].map(share => offBy(along(share * LABEL_REACH_PX))));
  if (!(bend <= BEND_MAX_PX)) return null;
  const fromCentre = Math.hypot(x - TILE_PX / 2, y - TILE_PX / 2) / TILE_PX;
  return { x, y, angle, feet: Math.round(level / METRES_PER_FOOT), cost: bend + Math.abs(angle) + fromCentre * 4 };
}

export function placeLabels(
  surface: Float32Array,
  intervalFt: number,
  isClear: (label: ContourLabel) => boolean,
): ContourLabel[] {
  const candidates = [];
  for (let y = MARGIN_PX; inside(y); y += SEED_STEP_PX) {
    for (let x = MARGIN_PX; inside(x); x += SEED_STEP_PX) {
      const candidate = settle(surface, x, y, intervalFt * INDEX_EVERY * METRES_PER_FOOT);
      if (candidate && candidate.feet !== 0) candidates.push(candidate);
    }
  }
  const labels: ContourLabel[] = [];
  for (const candidate of candidates.sort((a, b) => a.cost - b.cost)) {
    const crowded = labels.some(({ x, y }) => Math.hypot(x - candidate.x, y - candidate.y) < APART_PX);
    if (!crowded && isClear(candidate) && labels.push(candidate) === LABELS_MAX) break;
  }
  return labels;
}
