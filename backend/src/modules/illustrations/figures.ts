// The small subjects of a landscape. Each stands on its origin and is about 100 units tall or long.
import { Path2D } from '@napi-rs/canvas';
import { fillOval, type Easel } from './easel';
import { fade, landColour, mix } from './palettes';

const SILHOUETTES = {
  heron:
    'M-30-91L-15-95Q-10-100-4-96L7-94L-2-93Q1-89-4-83Q-10-76-4-70Q10-69 19-56L31-38L17-41L11-40L13-22L12 0H10.4L11-22L8-40H5L4-21L2 0H.4L2-21L2-42Q-9-47-12-58L-14-52Q-15-64-14-71Q-14-79-8-86Q-7-90-14-90Z',
  canoe:
    'M-62-15Q-52-8-24-8L-23-25Q-22-30-18-31A5.2 5.2 0 1 1-13-31L-2-26L0-31L2-30L-10 7L-15 6L-3-22L-12-24L-11-8H20L21-23Q22-28 26-29A5 5 0 1 1 31-29Q33-25 33-20L42-14L41-11L33-15V-8Q54-9 62-15Q61-1 48 1H-48Q-61-1-62-15Z',
  sailboat: 'M-30-9H34L25 0H-24ZM1-12V-92Q-20-52-27-14ZM5-12V-84Q24-50 32-13Z',
  hiker:
    'M-3-82A7.5 7.5 0 1 1 6-82L8-74L12-62L22-59L23-65H25L30 0H28L23-54L8-57L7-48L16-28L15-4L22-2V0H8V-25L-1-38L-7-20L-14-4L-9-2V0H-22L-15-23L-9-47L-19-49Q-23-62-18-76Q-14-83-6-79Z',
  deer: 'M-38-52Q-34-60-20-59Q0-56 12-60Q19-66 21-77L15-85L24-82L20-91L13-96L20-94L21-102L23-93L28-83L31-92L29-100L33-95L39-99L33-90L31-82L43-74L41-70L31-71Q30-52 22-39L20-20L21 0H18L15-20L13-35L10-20L8 0H5L6-21L5-35Q-6-33-15-37L-21-22L-18 0H-21L-26-22L-25-32L-32-21L-33 0H-36L-37-23L-33-38L-35-50L-41-45Z',
};

export type Figure = keyof typeof SILHOUETTES;

/** Faces the picture's sun. On water it gets a reflection. */
export function paintFigure(easel: Easel, figure: Figure, x: number, y: number, size: number, afloat = false) {
  const { pen, palette, sunX } = easel;
  const outline = new Path2D(SILHOUETTES[figure]);
  const facing = (sunX > x ? 1 : -1) * (figure === 'heron' ? -1 : 1);
  for (const flip of afloat ? [-0.8, 1] : [1]) {
    pen.save();
    pen.translate(x, y);
    pen.scale((facing * size) / 100, (flip * size) / 100);
    pen.fillStyle = fade(landColour(palette, 0.97), flip < 0 ? 0.25 : 1);
    pen.fill(outline);
    pen.restore();
  }
}

const LAMPLIGHT = '#FFC46B';
const CANVAS = '#E58A3C';

/** A lit tent beside a campfire. */
export function paintCamp(easel: Easel, x: number, y: number, size: number) {
  const { pen, palette } = easel;
  pen.save();
  pen.translate(x, y);
  pen.scale(size / 100, size / 100);
  for (const reach of [190, 140, 95]) {
    pen.fillStyle = fade(LAMPLIGHT, 0.06);
    fillOval(easel, 20, 4, reach, reach * 0.15);
  }
  const parts: [colour: string, outline: string][] = [
    [mix(CANVAS, palette.land[4], 0.4), 'M-20-78L-84-68Q-98-30-128-4L-72 4Z'],
    [CANVAS, 'M-20-78Q-40-30-74 4H36Q0-30-20-78Z'],
    [LAMPLIGHT, 'M-20-58Q-26-22-42 4H4Q-14-22-20-58Z'],
    [mix(CANVAS, palette.land[4], 0.6), 'M76 6L78 1L112 8L110 13ZM112 1L114 6L80 13L78 8Z'],
    [CANVAS, 'M94-34Q98-22 104-20L105-25Q116-4 102 4H87Q76-4 85-18L88-14Q88-26 94-34Z'],
    [LAMPLIGHT, 'M95-17Q107-2 98 4H91Q85-3 95-17Z'],
  ];
  for (const [colour, outline] of parts) {
    pen.fillStyle = colour;
    pen.fill(new Path2D(outline));
  }
  pen.restore();
}
