// Hills and banks, painted from the farthest to the nearest, each darker than the haze behind it.
import { bell, fillShape, HEIGHT, steps, wash, WIDTH, type Easel, type Point, type Skyline } from './easel';
import { landColour, mix } from './palettes';
import { oak, spruce, type Plant } from './plants';

/** A wandering line about `y`. `span` is roughly the distance between its hills. */
export function rolling({ chance }: Easel, y: number, rise: number, span = 420, octaves = 4): Skyline {
  const noise = chance.noise(octaves);
  return x => y + noise(x / span) * rise;
}

/** Ground that is high at both sides of the picture and dips by `depth` in between. */
export const dipping =
  (skyline: Skyline, centre: number, reach: number, depth: number): Skyline =>
  x =>
    skyline(x) + bell(x, centre, reach) * depth;

export const mixedWood: Plant = (easel, x, y, height) =>
  (height < 90 && !easel.palette.snow && easel.chance.between(0, 1) < 0.55 ? oak : spruce)(easel, x, y, height);

interface Layer {
  skyline: Skyline;
  nearness: number;
  /** Where the layer ends, when nearer land or water will hide the rest. */
  foot?: number;
  cover?: { plant: Plant; height: number; spacing?: number };
}

export function paintLand(easel: Easel, { skyline, nearness, foot = HEIGHT, cover }: Layer) {
  const { pen, chance, palette } = easel;
  const edge = steps(-10, WIDTH + 10, 6).map((x): Point => [x, Math.min(foot, skyline(x))]);
  const top = Math.min(...edge.map(([, y]) => y));
  const colour = landColour(palette, nearness);
  // Mist gathers at the foot of each far ridge, which is what parts it from the next.
  const mist = mix(colour, palette.sky[2], nearness > 0.85 ? 0 : 0.42 - nearness * 0.3);
  const paint = wash(easel, top + 30, Math.min(foot, top + 330) + 31, [colour, mist]);
  pen.fillStyle = paint;
  if (cover) {
    const { plant, height, spacing = 0.26 } = cover;
    const stands = chance.noise(2);
    for (let x = -10; x < WIDTH + 10; x += height * spacing * chance.between(0.5, 1.5)) {
      const nearWater = Math.min(1, (foot - skyline(x)) / (height * 0.4));
      const size = height * (0.8 + stands(x / 170) * 0.25) * chance.between(0.7, 1.2) * nearWater;
      if (size > 4) plant(easel, x, skyline(x) + size * 0.12, size);
    }
  }
  if (palette.snow && nearness > 0.85) pen.fillStyle = wash(easel, top, HEIGHT, [palette.land[0], palette.land[2]]);
  fillShape(easel, [...edge, [WIDTH + 10, foot], [-10, foot]]);
}

/** Ridge behind ridge, from `top` down to `bottom`, the nearer ones wooded. */
export function paintRanges(easel: Easel, top: number, bottom: number, count: number, rise: number, nearest: number) {
  for (let range = 0; range < count; range++) {
    const share = range / (count - 1);
    const y = top + (bottom - top) * share ** 1.1;
    const nearness = share * nearest;
    paintLand(easel, {
      skyline: rolling(easel, y, rise * (1 - share * 0.4), 400 + share * 120, 5),
      nearness,
      foot: Math.min(HEIGHT, y + rise * 2 + 200),
      cover: nearness > 0.3 ? { plant: mixedWood, height: 8 + nearness ** 2 * 95 } : undefined,
    });
  }
}

/** A few tall plants at the picture's sides, to frame it. */
export function paintFrame(easel: Easel, plant: Plant, ground: Skyline, height: number) {
  const { pen, chance, palette, sunX } = easel;
  pen.fillStyle = landColour(palette, 1);
  for (const [fromSide, share] of [
    [40, 0.86],
    [175, 1],
    [300, 0.68],
    [395, 0.42],
    [1430, 0.5],
    [1545, 0.72],
  ]) {
    const x = (sunX > WIDTH / 2 ? fromSide : WIDTH - fromSide) + chance.between(-20, 20);
    plant(easel, x, ground(x), height * share * chance.between(0.9, 1.1));
  }
}
