// Draws a planned pack's tiles and elevation grid into an archive.
import { tilesCovering, type TileId } from '@guide/core/terrain';
import type { startArchive } from './archive';
import { buildPackGrid } from './elevation/packGrid';
import { PackError } from './PackError';
import type { PackPark, PackPlan } from './plan';
import { blankTile } from './render/blankTile';
import { buildRelief } from './render/relief';
import { renderTiles } from './render/renderTiles';
import { composeScene, extentOf, metresPerUnitAt } from './render/scene';
import type { SettledSources } from './sources';

export type OnTiles = (done: number, total: number) => void;

export async function drawPack(
  archive: ReturnType<typeof startArchive>,
  { bbox, minZoom, maxZoom }: PackPlan,
  { boundary, elevation, water }: SettledSources & Pick<PackPark, 'boundary'>,
  onProgress?: OnTiles,
) {
  const tiles = tilesCovering(bbox, minZoom, maxZoom);
  let done = 0;
  async function keep(tile: TileId, bytes: Uint8Array) {
    await archive.addTile(tile, bytes);
    onProgress?.(++done, tiles.length);
  }

  if (!elevation && !boundary && water.length === 0) {
    for (const tile of tiles) await keep(tile, await blankTile());
    return;
  }
  const relief = elevation && (await buildRelief(elevation, extentOf(bbox), metresPerUnitAt(bbox)));
  if (elevation && !relief) {
    const [west, south, east, north] = elevation.bbox.map(degrees => degrees.toFixed(3));
    throw new PackError(
      `The elevation file has no heights in the park. It covers ${south},${west} to ${north},${east}.`,
    );
  }
  if (elevation) await archive.addElevation(await buildPackGrid(elevation, bbox));
  await renderTiles(composeScene(bbox, relief, boundary?.coordinates ?? [], water), tiles, keep);
}
