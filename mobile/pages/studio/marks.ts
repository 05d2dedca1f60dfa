// Pins and emblems.
import { mapInk } from '../../src/theme/palette';
import { setFont, write } from './lettering';
import { disc, type Pen } from './surface';

const WHITE = '#FFFFFF';

/** Outlines on a 24-unit square. */
const GLYPHS = {
  start: 'M8 5v14l11.5-7z',
  finish: 'M5.5 3H8v1.5h12l-3 4.75L20 14H8v7.5H5.5z',
  spot: 'M12 7a5 5 0 1 0 0 10 5 5 0 0 0 0-10z',
  pine: 'M12 1l6 8h-3l5.5 6.5H17L21 20h-7.5v3.5h-3V20H3l4-4.5H3.5L9 9H6z',
};
export type Glyph = keyof typeof GLYPHS;

export function drawGlyph(pen: Pen, glyph: Glyph, x: number, y: number, size: number, ink: string) {
  pen.save();
  pen.translate(x - size / 2, y - size / 2);
  pen.scale(size / 24, size / 24);
  pen.fillStyle = ink;
  pen.fill(new Path2D(GLYPHS[glyph]));
  pen.restore();
}

function ringedDisc(pen: Pen, x: number, y: number, radius: number, ring: string, face: string) {
  pen.save();
  Object.assign(pen, { shadowColor: 'rgba(0, 0, 0, 0.35)', shadowBlur: 8, shadowOffsetY: 2 });
  disc(pen, x, y, radius, ring);
  pen.restore();
  disc(pen, x, y, radius * 0.84, face);
}

export function drawPin(pen: Pen, x: number, y: number, glyph: Glyph, radius = 27) {
  ringedDisc(pen, x, y, radius, mapInk.nature, WHITE);
  drawGlyph(pen, glyph, x, y, radius * 1.15, mapInk.nature);
}

/** The same badge on a photo and on its place. */
export function drawNumber(pen: Pen, x: number, y: number, number: number, radius = 23) {
  ringedDisc(pen, x, y, radius, WHITE, mapInk.casing);
  setFont(pen, radius * (number > 99 ? 0.8 : 1.05), 700);
  write(pen, String(number), x, y + 1, WHITE, 'center');
}
