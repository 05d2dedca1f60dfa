// Paints a tile's ground: a tint by height, hill shading and contour lines, all in one pass over its pixels.
import { METRES_PER_FOOT } from '@guide/core/geo';
import { TILE_PX } from '@guide/core/terrain';
import { CONTOUR_LIFT_M, contourIntervalFt, INDEX_EVERY, placeLabels, type ContourLabel } from './contours';
import { labelGaps } from './lettering';
import type { Relief } from './relief';
import type { Frame } from './scene';
import { enlarge, SURFACE_SIDE, surfaceIndex } from './surface';

export const LEVEL_GROUND = [211, 224, 184] as const;
/** How the tint changes from the park's middle height to its top: valleys are greener and summits warmer. */
const TOWARD_SUMMIT = [13, 6, 9] as const;
const SHADOW = [92, 110, 92] as const;
const SUNLIT = [250, 250, 228] as const;
const CONTOUR = [146, 124, 72] as const;

/** Coarser than this on screen, a level would blur; finer, its noise would cost bytes and show nothing. */
const FINEST_CELL_PX = 3.5;
/** Gentle country is exaggerated until its steeper ground looks about this steep. */
const SHOWN_SLOPE = 0.42;
const EXAGGERATION_MAX = 6;
/** A park with little rise uses only part of the tint's range. */
const TINT_SPAN_MIN_M = 60;

// Scratch space, which each worker thread has to itself.
const heightSurface = new Float32Array(SURFACE_SIDE ** 2);
const coverageSurface = new Float32Array(SURFACE_SIDE ** 2);

const clamp = (value: number, low: number, high: number) => (value < low ? low : value > high ? high : value);

/** Fills `pixels`, and returns the labels that the contours left room for. */
export function paintGround(
  pixels: Uint8ClampedArray,
  relief: Relief,
  frame: Frame,
  isDry: (label: ContourLabel) => boolean,
): ContourLabel[] {
  const { levels } = relief;
  const level = levels.find(({ cell }) => cell * frame.pxPerUnit >= FINEST_CELL_PX) ?? levels[levels.length - 1];
  const surface = enlarge(relief, level, frame, heightSurface);
  const coverage = enlarge(relief, relief.coverage, frame, coverageSurface);
  const intervalFt = contourIntervalFt(relief.slope, frame.metresPerPx);
  const isSurveyed = ({ x, y }: ContourLabel) => coverage[surfaceIndex(Math.round(x), Math.round(y))] > 0.999;
  const labels = placeLabels(surface, intervalFt, label => isSurveyed(label) && isDry(label));
  shade(pixels, relief, frame, intervalFt * METRES_PER_FOOT, labelGaps(labels));
  return labels;
}

function shade(pixels: Uint8ClampedArray, relief: Relief, frame: Frame, intervalM: number, gaps: Uint8Array) {
  const surface = heightSurface;
  const coverage = coverageSurface;
  const steepen = clamp(SHOWN_SLOPE / relief.slope, 1, EXAGGERATION_MAX) / frame.metresPerPx;
  const middleM = (relief.lowM + relief.highM) / 2;
  const tintPerM = 2 / Math.max(TINT_SPAN_MIN_M, relief.highM - relief.lowM);
  const linesPerM = 1 / intervalM;
  // Unbundled, an import is a getter, which is too slow to call for each pixel.
  const [side, stride, liftM, indexEvery] = [TILE_PX, SURFACE_SIDE, CONTOUR_LIFT_M, INDEX_EVERY];

  for (let y = 0; y < side; y++) {
    for (let x = 0, i = surfaceIndex(0, y), px = y * side; x < side; x++, i++, px++) {
      const strength = clamp(coverage[i] * 2.1 - 1.05, 0, 1);
      const metres = surface[i];
      const east = (surface[i + 1] - surface[i - 1]) * 0.5;
      const south = (surface[i + stride] - surface[i - stride]) * 0.5;
      const rise = Math.sqrt(east * east + south * south);

      const tint = clamp((metres - middleM) * tintPerM, -1, 1) * strength;
      let red = LEVEL_GROUND[0] + TOWARD_SUMMIT[0] * tint;
      let green = LEVEL_GROUND[1] + TOWARD_SUMMIT[1] * tint;
      let blue = LEVEL_GROUND[2] + TOWARD_SUMMIT[2] * tint;

      // Light from the north-west, with a little shade on every steep face so that none looks flat.
      const steepness = rise * steepen;
      const light = (((east + south) * steepen * 0.5 - steepness * 0.16) * strength) / (1 + steepness * 1.6);
      if (light > 0) {
        red += (SUNLIT[0] - red) * light * 1.9;
        green += (SUNLIT[1] - green) * light * 1.9;
        blue += (SUNLIT[2] - blue) * light * 1.9;
      } else {
        red += (red - SHADOW[0]) * light * 1.42;
        green += (green - SHADOW[1]) * light * 1.42;
        blue += (blue - SHADOW[2]) * light * 1.42;
      }

      // The height to the nearest contour, divided by the slope, is the distance to its line.
      const lines = (metres + liftM) * linesPerM;
      const nearest = Math.floor(lines + 0.5);
      const offM = Math.abs(lines - nearest) * intervalM;
      if (offM < rise * 1.5 && gaps[px] === 0) {
        const offPx = offM / rise;
        const ink =
          nearest % indexEvery === 0
            ? clamp(1.4 - offPx, 0, 1) * 0.6
            : clamp(1.1 - offPx, 0, 1) * clamp((intervalM / rise - 2.5) * 0.14, 0, 0.42);
        red += (CONTOUR[0] - red) * ink * strength;
        green += (CONTOUR[1] - green) * ink * strength;
        blue += (CONTOUR[2] - blue) * ink * strength;
      }
      pixels[px * 4] = red;
      pixels[px * 4 + 1] = green;
      pixels[px * 4 + 2] = blue;
      pixels[px * 4 + 3] = 255;
    }
  }
}
