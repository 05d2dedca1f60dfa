// Contour labels, drawn as pen strokes so that tiles are the same on a server with no fonts.
import { Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import { TILE_PX } from '@guide/core/terrain';
import { LABEL_REACH_PX, type ContourLabel } from './contours';

/** Each glyph's advance and strokes, on a grid 12 units tall. */
const GLYPHS: Record<string, [advance: number, strokes: string]> = {
  '0': [9, 'M3.2 0C-1.2 0-1.2 12 3.2 12C7.6 12 7.6 0 3.2 0Z'],
  '1': [7, 'M0 2.4L3.2 0V12'],
  '2': [9, 'M.2 2.8C.6-1 6.4-1 6.2 3.2C6.1 6 1.6 8.6 0 12H6.5'],
  '3': [9, 'M.3 2C1.6-1.2 6.2-.4 6 2.9C5.9 4.8 4.2 5.6 2.6 5.6C7.8 5.6 7.4 12 3.2 12Q.6 12 0 9.7'],
  '4': [9, 'M5 12V0L-.2 8.5H6.8'],
  '5': [9, 'M6 0H1.1L.5 5.4C3 3.4 6.4 4.6 6.4 8.1C6.4 12.8 1 13 0 9.9'],
  '6': [9, 'M5.4 .2C1.6-.4 0 3 0 7.6C0 13.6 6.4 13.2 6.4 8.2C6.4 3.8 .8 3.6 0 7.6'],
  '7': [8.5, 'M0 0H6.4L2 12'],
  '8': [9, 'M3.2 5.6C-.6 5.2-.6 0 3.2 0C7 0 7 5.2 3.2 5.6C-1.2 6-1.2 12 3.2 12C7.6 12 7.6 6 3.2 5.6Z'],
  '9': [9, 'M1 11.8C4.8 12.4 6.4 9 6.4 4.4C6.4-1.6 0-1.2 0 3.8C0 8.2 5.6 8.4 6.4 4.4'],
  '-': [6, 'M0 7H4'],
  ' ': [2.5, ''],
  f: [6, 'M1.6 12V3Q1.6 .2 4.2 .6M0 4.8H3.8'],
  t: [4, 'M1.4 2.2V10Q1.4 12.2 3.8 11.8M0 4.8H3.6'],
};
const HALF_HEIGHT = 6;
const CLEARANCE_PX = 3;
const INK = '#75633C';

const glyphsOf = ({ feet }: ContourLabel) => [...`${feet} ft`].map(character => GLYPHS[character]);
const halfLengthOf = (label: ContourLabel) => glyphsOf(label).reduce((sum, [advance]) => sum + advance, 0) / 2;

/** Marks the pixels under the labels, where contour lines leave a gap. */
export function labelGaps(labels: ContourLabel[]): Uint8Array {
  const gaps = new Uint8Array(TILE_PX * TILE_PX);
  const reach = LABEL_REACH_PX + CLEARANCE_PX;
  for (const label of labels) {
    const [cos, sin, halfLength] = [Math.cos(label.angle), Math.sin(label.angle), halfLengthOf(label)];
    const centre = Math.round(label.y) * TILE_PX + Math.round(label.x);
    for (let y = -reach; y <= reach; y++) {
      for (let x = -reach; x <= reach; x++) {
        const within =
          Math.abs(x * cos + y * sin) <= halfLength + CLEARANCE_PX &&
          Math.abs(y * cos - x * sin) <= HALF_HEIGHT + CLEARANCE_PX;
        if (within) gaps[centre + y * TILE_PX + x] = 1;
      }
    }
  }
  return gaps;
}

export function drawLabel(pen: SKRSContext2D, label: ContourLabel) {
  pen.save();
  pen.strokeStyle = INK;
  pen.lineWidth = 1.5;
  pen.translate(label.x + 0.5, label.y + 0.5);
  pen.rotate(label.angle);
  pen.translate(-halfLengthOf(label), -HALF_HEIGHT);
  for (const [advance, strokes] of glyphsOf(label)) {
    if (strokes) pen.stroke(new Path2D(strokes));
    pen.translate(advance, 0);
  }
  pen.restore();
}
