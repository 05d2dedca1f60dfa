// The shapes drawn over a tile's ground: water, and the park's boundary.
import { FillType, Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import { TILE_PX } from '@guide/core/terrain';
import type { Frame, Outline } from './scene';

const WATER = '#A5CDE2';
const SHALLOWS = '#B9DAE9';
const SHORE = '#6FA8C9';
const BOUNDARY = '#5F8A4C';
/** Over level ground this comes out as TERRAIN_GROUND, so land with no elevation runs on past the pack's edge. */
const VEIL = '#F0EEE3';
/** The widest stroke's reach past its line. */
const BLEED_PX = 12;

/** The outlines that come near the tile, in its pixels. */
export function pathOf(outlines: Outline[], frame: Frame): Path2D {
  const path = new Path2D();
  const bleed = BLEED_PX / frame.pxPerUnit;
  for (const { points, left, top, right, bottom } of outlines) {
    if (right < frame.left - bleed || left > frame.right + bleed) continue;
    if (bottom < frame.top - bleed || top > frame.bottom + bleed) continue;
    for (let i = 0; i < points.length; i += 2) {
      const x = (points[i] - frame.left) * frame.pxPerUnit;
      const y = (points[i + 1] - frame.top) * frame.pxPerUnit;
      if (i === 0) path.moveTo(x, y);
      else path.lineTo(x, y);
    }
  }
  return path;
}

/** Lines thin out as the map zooms away. */
const lineScale = (frame: Frame) => Math.min(1.2, Math.max(0.4, 1 - (15 - frame.z) * 0.17));

function stroke(pen: SKRSContext2D, path: Path2D, colour: string, width: number) {
  pen.strokeStyle = colour;
  pen.lineWidth = width;
  pen.stroke(path);
}

export function drawWater(pen: SKRSContext2D, lakes: Path2D, streams: Path2D, frame: Frame) {
  const scale = lineScale(frame);
  stroke(pen, streams, SHORE, 3.2 * scale);
  // The fill covers the inner half of this line, and with it any edge that two pieces of one lake share.
  stroke(pen, lakes, SHORE, 3.2 * scale);
  pen.fillStyle = WATER;
  pen.fill(lakes);
  pen.save();
  pen.clip(lakes);
  stroke(pen, lakes, SHALLOWS, 10 * scale);
  pen.restore();
}

/** Pales the land outside the park. Its edge is stroked on the outside only, which hides the lines between parcels. */
export function drawBoundary(pen: SKRSContext2D, boundary: Path2D, frame: Frame) {
  const outside = new Path2D(boundary).simplify();
  outside.rect(-BLEED_PX, -BLEED_PX, TILE_PX + BLEED_PX * 2, TILE_PX + BLEED_PX * 2);
  outside.setFillType(FillType.EvenOdd);
  pen.save();
  pen.clip(outside, 'evenodd');
  pen.globalAlpha = 0.35;
  pen.fillStyle = VEIL;
  pen.fillRect(0, 0, TILE_PX, TILE_PX);
  pen.globalAlpha = 0.16;
  stroke(pen, boundary, BOUNDARY, 18 * lineScale(frame));
  pen.globalAlpha = 0.75;
  stroke(pen, boundary, BOUNDARY, 4 * lineScale(frame));
  pen.restore();
}
