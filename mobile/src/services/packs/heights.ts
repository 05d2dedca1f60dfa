// The height of the ground, from the elevation grids of saved packs.
import { bboxContains } from '@guide/core/geo';
import type { LatLng, MapPack } from '@guide/core/model';
import { decodeGrid, gridHeightAt, type ElevationGrid } from '@guide/core/terrain';
import { files } from '../../device/files';
import { GRID_FILE, packFolder } from './packFolders';
import { savedPacks } from './savedPacks';

/** A grid takes a megabyte or two, and a visitor is in one park or on the edge of two. */
const GRIDS_KEPT = 2;

const grids = new Map<MapPack, Promise<ElevationGrid | null>>();

function gridOf(pack: MapPack): Promise<ElevationGrid | null> {
  // A plain pack has no grid, and one that cannot be read gives no height either.
  const grid =
    grids.get(pack) ??
    files
      .readBytes(`${packFolder(pack)}/${GRID_FILE}`)
      .then(decodeGrid)
      .catch(() => null);
  grids.delete(pack);
  grids.set(pack, grid);
  if (grids.size > GRIDS_KEPT) grids.delete([...grids.keys()][0]);
  return grid;
}

/** Metres above the sea, or null where no saved pack knows. */
export async function heightAt(place: LatLng): Promise<number | null> {
  for (const pack of savedPacks.get().filter(({ bbox }) => bboxContains(bbox, place))) {
    const grid = await gridOf(pack);
    const metres = grid && gridHeightAt(grid, place);
    if (metres !== null) return metres;
  }
  return null;
}
