// Fits a route and its pins into a frame.
import { bboxOf, parallelLengthM, toPosition } from '@guide/core/geo';
import type { Bbox, Position } from '@guide/core/model';
import { latOfWorldY, lngOfWorldX, worldX, worldY } from '@guide/core/terrain';
import type { PosterMap } from '../../src/services/studio/studioProtocol';
import type { Frame } from './surface';

/** Any closer, and a short walk would lose the land around it. */
const METRES_A_PIXEL_MIN = 1.1;
const MARGIN_MAX = 78;

export function viewOf(map: PosterMap, frame: Frame) {
  const [west, south, east, north] = bboxOf([...map.lines.flat(), ...map.pins.map(toPosition)]) ?? [0, 0, 0, 0];
  const worldM = parallelLengthM((south + north) / 2);
  const margin = Math.min(MARGIN_MAX, 0.17 * Math.min(frame.width, frame.height));
  /** The width of the whole world, in pixels. */
  const worldPx = Math.min(
    (frame.width - 2 * margin) / (worldX(east) - worldX(west)),
    (frame.height - 2 * margin) / (worldY(south) - worldY(north)),
    worldM / METRES_A_PIXEL_MIN,
  );
  const left = frame.x + frame.width / 2 - ((worldX(west) + worldX(east)) / 2) * worldPx;
  const top = frame.y + frame.height / 2 - ((worldY(south) + worldY(north)) / 2) * worldPx;
  const bbox: Bbox = [
    lngOfWorldX((frame.x - left) / worldPx),
    latOfWorldY((frame.y + frame.height - top) / worldPx),
    lngOfWorldX((frame.x + frame.width - left) / worldPx),
    latOfWorldY((frame.y - top) / worldPx),
  ];
  const at = ([lng, lat]: Position): [number, number] => [left + worldX(lng) * worldPx, top + worldY(lat) * worldPx];
  return { worldPx, left, top, bbox, at, metresAPixel: worldM / worldPx };
}

export type MapView = ReturnType<typeof viewOf>;
