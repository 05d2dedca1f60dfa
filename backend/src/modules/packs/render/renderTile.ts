// Draws one tile of a scene, as WebP.
import { createCanvas } from '@napi-rs/canvas';
import { TILE_PX, type TileId } from '@guide/core/terrain';
import sharp from 'sharp';
import { LABEL_REACH_PX, type ContourLabel } from './contours';
import { LEVEL_GROUND, paintGround } from './ground';
import { drawLabel } from './lettering';
import { drawBoundary, drawWater, pathOf } from './overlays';
import { frameOf, type Frame, type Scene } from './scene';

/** A pack fades out over this distance at its edge, so it has no hard frame and never hides its neighbour. */
const EDGE_FADE_M = 220;

/** Returns whether any pixel is see-through. */
function fadeEdges(pixels: Uint8ClampedArray, { extent }: Scene, frame: Frame): boolean {
  const ramp = (start: number, from: number, to: number) =>
    Float32Array.from({ length: TILE_PX }, (_, px) => {
      const at = start + (px + 0.5) / frame.pxPerUnit;
      const inM = Math.min(at - from, to - at) * frame.pxPerUnit * frame.metresPerPx;
      return Math.max(0, Math.min(1, inM / EDGE_FADE_M));
    });
  const across = ramp(frame.left, extent.left, extent.right);
  const down = ramp(frame.top, extent.top, extent.bottom);
  if (across.every(share => share === 1) && down.every(share => share === 1)) return false;
  for (let y = 0, alpha = 3; y < down.length; y++) {
    for (let x = 0; x < across.length; x++, alpha += 4) pixels[alpha] = 255 * Math.min(across[x], down[y]);
  }
  return true;
}

export function renderTile(scene: Scene, tile: TileId): Promise<Buffer> {
  const frame = frameOf(tile, scene);
  const pen = createCanvas(TILE_PX, TILE_PX).getContext('2d');
  pen.lineCap = pen.lineJoin = 'round';
  const lakes = pathOf(scene.lakes, frame);
  let labels: ContourLabel[] = [];
  if (scene.relief) {
    const isDry = ({ x, y, angle }: ContourLabel) =>
      [-LABEL_REACH_PX, 0, LABEL_REACH_PX].every(
        px => !pen.isPointInPath(lakes, x + Math.cos(angle) * px, y + Math.sin(angle) * px),
      );
    const ground = pen.createImageData(TILE_PX, TILE_PX);
    labels = paintGround(ground.data, scene.relief, frame, isDry);
    pen.putImageData(ground, 0, 0);
  } else {
    pen.fillStyle = `rgb(${LEVEL_GROUND.join()})`;
    pen.fillRect(0, 0, TILE_PX, TILE_PX);
  }
  if (scene.boundary.length > 0) drawBoundary(pen, pathOf(scene.boundary, frame), frame);
  drawWater(pen, lakes, pathOf(scene.streams, frame), frame);
  for (const label of labels) drawLabel(pen, label);

  const { data } = pen.getImageData(0, 0, TILE_PX, TILE_PX);
  const faded = fadeEdges(data, scene, frame);
  const picture = sharp(Buffer.from(data.buffer), { raw: { width: TILE_PX, height: TILE_PX, channels: 4 } });
  return (faded ? picture : picture.removeAlpha()).webp({ quality: 78, effort: 2 }).toBuffer();
}
