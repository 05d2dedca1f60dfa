// The map in a share picture: ground, the park's lines, the route, pins, scale and credit.
import { toPosition } from '@guide/core/geo';
import type { PosterMap } from '../../src/services/studio/studioProtocol';
import { mapInk, palette } from '../../src/theme/palette';
import { fitParagraph, setFont, widthOf, write, writeParagraph } from './lettering';
import { drawGround, pathThrough, stroke } from './mapGround';
import { viewOf, type MapView } from './mapView';
import { drawNumber, drawPin } from './marks';
import type { LoadImage } from './storedImages';
import { clipTo, disc, fill, type Frame, type Pen } from './surface';

const END_SPACING = 48;
/** Pins keep off the map's foot, where its credit is. */
const CREDIT_PX = 28;
const SCALE_PX_MAX = 150;

const ON_TERRAIN = {
  roadEdge: 'rgba(96, 92, 76, 0.55)',
  road: mapInk.road as string,
  trail: mapInk.trail as string,
  glow: 'rgba(20, 26, 12, 0.4)',
  text: mapInk.casing as string,
  backing: 'rgba(246, 247, 236, 0.8)',
};
const ON_CHART = {
  roadEdge: 'transparent',
  road: 'rgba(232, 223, 208, 0.22)',
  trail: 'rgba(196, 168, 130, 0.6)',
  glow: 'rgba(255, 203, 61, 0.75)',
  text: palette.text,
  backing: 'rgba(26, 30, 22, 0.5)',
};
type Inks = typeof ON_TERRAIN;

type Spot = [x: number, y: number];
const apart = (a: Spot, b: Spot) => Math.hypot(a[0] - b[0], a[1] - b[1]);

function drawLines(pen: Pen, view: MapView, map: PosterMap, inks: Inks) {
  const roads = pathThrough(map.roads, view);
  stroke(pen, roads, inks.roadEdge, 9);
  stroke(pen, roads, inks.road, 5.5);
  stroke(pen, pathThrough(map.trails, view), inks.trail, 3, [8, 8]);

  const route = pathThrough(map.lines, view);
  pen.save();
  Object.assign(pen, { shadowColor: inks.glow, shadowBlur: 26 });
  stroke(pen, route, mapInk.casing, 17);
  pen.restore();
  stroke(pen, route, mapInk.route, 10);
}

/** The nearest spot on a widening spiral that no other pin covers. */
function freeSpot(wanted: Spot, taken: Spot[], frame: Frame, spacing: number): Spot {
  for (let step = 0; step < 60; step++) {
    const reach = step === 0 ? 0 : spacing * (1 + step / 24);
    const spot: Spot = [wanted[0] + reach * Math.sin(step * 2.4 - 2.4), wanted[1] - reach * Math.cos(step * 2.4 - 2.4)];
    const [x, y] = [spot[0] - frame.x, spot[1] - frame.y];
    const inside = Math.min(x, y, frame.width - x, frame.height - CREDIT_PX - y) > spacing / 2;
    if (inside && taken.every(other => apart(other, spot) >= spacing)) return spot;
  }
  return wanted;
}

function drawPins(pen: Pen, frame: Frame, view: MapView, map: PosterMap, inks: Inks) {
  const route = map.lines.flat();
  const ends = route.length ? [view.at(route[0]), view.at(route[route.length - 1])] : [];
  if (ends.length && apart(ends[0], ends[1]) < END_SPACING) ends.pop();
  const taken = [...ends];
  // Many full-size pins would hide the route.
  const radius = map.pins.length > 6 ? 17 : 23;
  const placed = map.pins.map(pin => {
    const place = view.at(toPosition(pin));
    const spot = freeSpot(place, taken, frame, 2 * radius + 6);
    taken.push(spot);
    stroke(pen, new Path2D(`M${place}L${spot}`), inks.text, 3);
    disc(pen, ...place, 6, inks.text);
    return { spot, number: pin.number };
  });
  ends.forEach((end, index) => drawPin(pen, ...end, index === 0 ? 'start' : 'finish'));
  for (const { spot, number } of placed) {
    if (number === null) drawPin(pen, ...spot, 'spot', 30);
    else drawNumber(pen, ...spot, number, radius);
  }
}

function drawMargins(pen: Pen, frame: Frame, view: MapView, { scales, attribution }: PosterMap, inks: Inks) {
  const bottom = frame.y + frame.height;
  const credit = fitParagraph(pen, attribution, { width: frame.width - 24, sizes: [18, 15], linesMax: 2 });
  const creditWidth = Math.max(0, ...credit.lines.map(line => widthOf(pen, line) + 20));
  const box = {
    x: frame.x + frame.width - creditWidth,
    y: bottom - credit.height - 6,
    width: creditWidth,
    height: credit.height + 6,
  };
  fill(pen, box, inks.backing);
  writeParagraph(pen, credit, box.x + 10, box.y + 3, inks.text);

  const scale = scales.filter(({ metres }) => metres / view.metresAPixel <= SCALE_PX_MAX).pop();
  if (!scale) return;
  const x = frame.x + 24;
  const y = (box.x < x + SCALE_PX_MAX + 10 ? box.y : bottom) - 20;
  stroke(pen, new Path2D(`M${x} ${y - 8}v8h${scale.metres / view.metresAPixel}v-8`), inks.text, 2.5);
  setFont(pen, 20, 500);
  write(pen, scale.label, x + 8, y - 16, inks.text);
}

export async function drawMap(pen: Pen, frame: Frame, map: PosterMap, load: LoadImage) {
  const view = viewOf(map, frame);
  pen.save();
  clipTo(pen, frame);
  const inks = (await drawGround(pen, frame, view, map, load)) ? ON_TERRAIN : ON_CHART;
  drawLines(pen, view, map, inks);
  drawMargins(pen, frame, view, map, inks);
  drawPins(pen, frame, view, map, inks);
  pen.restore();
}
