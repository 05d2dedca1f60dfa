// The height of the ground, from the elevation grids of saved packs.
import { bboxContains } from '@guide/core/geo';
import type { LatLng, MapPack } from '@guide/core/model';
import { decodeGrid, gridHeightAt } from '@guide/core/terrain';
import { lruMemoize } from '@reduxjs/toolkit';
import { files } from '../../device/files';
import { GRID_FILE, packFolder } from './packFolders';
import { savedPacks } from './savedPacks';

/** A grid takes a megabyte or two, and a visitor is in one park or on the edge of two. */
const GRIDS_KEPT = 2;

/** A plain pack has no grid, and one that cannot be read gives no height either. */
const gridOf = lruMemoize(
  (pack: MapPack) =>
    files
      .readBytes(`${packFolder(pack)}/${GRID_FILE}`)
      .then(decodeGrid)
      .catch(() => null),
  { maxSize: GRIDS_KEPT },
);

/** Metres above the sea, or null where no saved pack knows. */
export async function heightAt(place: LatLng): Promise<number | null> {
  for (const pack of savedPacks.get().filter(({ bbox }) => bboxContains(bbox, place))) {
    const grid = await gridOf(pack);
    const metres = grid && gridHeightAt(grid, place);
    if (metres !== null) return metres;
  }
  return null;
}
