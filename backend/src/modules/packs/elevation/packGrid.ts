// The elevation grid that phones keep, for heights and profiles offline.
import { haversineM } from '@guide/core/geo';
import type { Bbox } from '@guide/core/model';
import { encodeGrid } from '@guide/core/terrain';
import type { Elevation } from './readElevation';
import { resample } from './resample';

/** About as fine as a phone's position. */
const FINEST_CELL_M = 12;
/** Phones decode the grid with no JIT, so a large park gets wider cells. */
const CELLS_MAX = 400_000;

export async function buildPackGrid(elevation: Elevation, bbox: Bbox): Promise<Uint8Array> {
  const [west, south, east, north] = bbox;
  const [acrossM, downM] = [haversineM(south, west, south, east), haversineM(south, west, north, west)];
  const cellM = Math.max(FINEST_CELL_M, elevation.cellM, Math.sqrt((acrossM * downM) / CELLS_MAX));
  const [width, height] = [Math.ceil(acrossM / cellM), Math.ceil(downM / cellM)];
  const field = await resample(elevation, {
    width,
    height,
    latOfRow: row => north - ((row + 0.5) / height) * (north - south),
    lngOfColumn: column => west + ((column + 0.5) / width) * (east - west),
  });
  return encodeGrid({ ...field, bbox });
}
