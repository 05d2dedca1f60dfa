// What lies under the route: a pack's terrain, or else a chart of the park's boundary.
import { bboxesOverlap } from '@guide/core/geo';
import type { Bbox, Position } from '@guide/core/model';
import { TERRAIN_GROUND, TILE_PX, tileKey, tilesCovering } from '@guide/core/terrain';
import type { PosterMap, PosterTiles } from '../../src/services/studio/studioProtocol';
import type { MapView } from './mapView';
import type { LoadImage } from './storedImages';
import { fade, fill, type Frame, type Pen } from './surface';

const GRID_PX = 72;

export function pathThrough(lines: Position[][], view: MapView): Path2D {
  const path = new Path2D();
  for (const line of lines) line.forEach((position, index) => path[index ? 'lineTo' : 'moveTo'](...view.at(position)));
  return path;
}

export function stroke(pen: Pen, path: Path2D, ink: string, width: number, dashes: number[] = []) {
  Object.assign(pen, { strokeStyle: ink, lineWidth: width });
  pen.setLineDash(dashes);
  pen.stroke(path);
  pen.setLineDash([]);
}

/** Says whether any tile could be had. */
async function drawTiles(pen: Pen, view: MapView, pack: PosterTiles, load: LoadImage) {
  const z = Math.min(pack.maxZoom, Math.max(pack.minZoom, Math.round(Math.log2(view.worldPx / TILE_PX))));
  const shown = view.bbox.map((edge, i) => (i < 2 ? Math.max : Math.min)(edge, pack.bbox[i])) as Bbox;
  const tiles = tilesCovering(shown, z, z);
  const images = await Promise.all(
    tiles
      .map(tileKey)
      .map(key => load(`${pack.folder}/${key}.webp`, pack.url?.replace('{tile}', key)).catch(() => null)),
  );
  // Whole pixels, or seams would show between tiles.
  const edge = (origin: number, index: number) => Math.round(origin + (index * view.worldPx) / 2 ** z);
  tiles.forEach(({ x, y }, index) => {
    const [image, left, top] = [images[index], edge(view.left, x), edge(view.top, y)];
    if (image) pen.drawImage(image, left, top, edge(view.left, x + 1) - left, edge(view.top, y + 1) - top);
  });
  return images.some(Boolean);
}

/** A grid and the real boundary, since invented contours would mislead. */
function drawChart(pen: Pen, frame: Frame, view: MapView, rings: Position[][]) {
  fill(pen, frame, fade(pen, frame.y, frame.y + frame.height, ['#1F3027', '#2C4231']));
  const boundary = pathThrough(rings, view);
  pen.fillStyle = 'rgba(110, 150, 88, 0.26)';
  pen.fill(boundary, 'evenodd');
  stroke(pen, boundary, 'rgba(163, 186, 142, 0.35)', 2.5);
  const grid = new Path2D();
  for (let x = (frame.width / 2) % GRID_PX; x < frame.width; x += GRID_PX)
    grid.rect(frame.x + x, frame.y, 1.5, frame.height);
  for (let y = (frame.height / 2) % GRID_PX; y < frame.height; y += GRID_PX)
    grid.rect(frame.x, frame.y + y, frame.width, 1.5);
  pen.fillStyle = 'rgba(163, 186, 142, 0.08)';
  pen.fill(grid);
}

/** Says whether it drew terrain, which is light, or the chart, which is dark. */
export async function drawGround(pen: Pen, frame: Frame, view: MapView, map: PosterMap, load: LoadImage) {
  const packs = map.packs.filter(pack => bboxesOverlap(pack.bbox, view.bbox));
  fill(pen, frame, TERRAIN_GROUND);
  let hasTerrain = false;
  for (const pack of packs) if (await drawTiles(pen, view, pack, load)) hasTerrain = true;
  if (!hasTerrain) drawChart(pen, frame, view, map.rings);
  return hasTerrain;
}
