// Scenes of lakes, rivers and the coast.
import { seededChance } from './chance';
import { fillShape, HEIGHT, steps, wash, WIDTH, type Easel, type Point } from './easel';
import { paintCamp, paintFigure } from './figures';
import { dipping, mixedWood, paintFrame, paintLand, paintRanges, rolling } from './land';
import { fade, landColour, mix } from './palettes';
import { cattail, grass, loblolly, oak, spruce, type Plant } from './plants';
import { paintSky } from './sky';
import { fromShadySide } from './uplands';
import { paintStream, paintWater, ribbon } from './water';

/** Water with wooded points reaching in from both sides. They are seeded apart, so that their reflection matches. */
function paintCove(easel: Easel, waterline: number, rise: number, plant: Plant) {
  const seed = String(easel.chance.between(0, 1));
  paintWater(easel, waterline, () => {
    const same = { ...easel, chance: seededChance(seed) };
    for (const [share, nearness, height, reach] of [
      [1, 0.5, 40, 330],
      [0.6, 0.72, 78, 640],
    ]) {
      const shore = rolling(same, waterline - rise * share, rise * 0.2);
      const skyline = dipping(shore, easel.sunX, reach, rise * share * (reach > 500 ? 2 : 0.9));
      paintLand(same, { skyline, nearness, foot: waterline, cover: { plant, height } });
    }
  });
}

function paintLakeAndHills(easel: Easel) {
  paintSky(easel, 490);
  paintRanges(easel, 490, 650, 3, 80, 0.32);
  paintCove(easel, 770, 105, spruce);
}

export function lake(easel: Easel) {
  paintLakeAndHills(easel);
  if (!easel.palette.snow)
    paintFigure(easel, 'canoe', fromShadySide(easel, easel.chance.between(660, 760)), 905, 125, true);
  const bank = dipping(rolling(easel, 1040, 22), easel.sunX, 470, 230);
  paintLand(easel, { skyline: bank, nearness: 1, cover: { plant: grass, height: 60 } });
  paintFrame(easel, spruce, bank, 600);
}

export function camp(easel: Easel) {
  paintLakeAndHills(easel);
  const bank = rolling(easel, 905, 12, 600, 2);
  paintLand(easel, { skyline: bank, nearness: 1, cover: { plant: grass, height: 34 } });
  paintFrame(easel, spruce, bank, 640);
  paintCamp(easel, 800, 965, 185);
}

export function river(easel: Easel) {
  const { pen, chance, palette, sunX } = easel;
  paintSky(easel, 520);
  paintRanges(easel, 520, 640, 3, 62, 0.3);
  paintLand(easel, { skyline: rolling(easel, 715, 4), nearness: 0.44, cover: { plant: mixedWood, height: 26 } });
  const banks = ribbon(easel, sunX, 720, 900, 240);
  paintStream(easel, banks);
  // Rows of woods on both banks, each nearer and taller than the last.
  for (const [row, y] of [748, 790, 850, 935, 1050].entries()) {
    const height = 36 + row ** 1.7 * 20;
    const colour = landColour(palette, 0.48 + row * 0.095);
    const atWater = banks.filter(([, bankY]) => bankY > y - 6 && bankY < y + 20 + row * 24).map(([x]) => x);
    for (const [side, bankX] of [
      [-20, Math.min(...atWater) - height * 0.2],
      [WIDTH + 20, Math.max(...atWater) + height * 0.2],
    ]) {
      const fromWater = (x: number, reach: number) => Math.min(1, Math.abs(x - bankX) / reach);
      const shade = steps(side, bankX, 8).map((x): Point => [x, y + (14 + row * 16) * fromWater(x, height * 4) ** 0.6]);
      pen.fillStyle = colour;
      fillShape(easel, [[side, y - 3], [bankX, y - 3], ...shade.reverse()]);
      for (const x of steps(side, bankX, height * 0.17)) {
        const size = height * (0.4 + 0.6 * fromWater(x, height * 2)) * chance.between(0.7, 1.1);
        spruce(easel, x, y - size * 0.02 + size * 0.12 * fromWater(x, height), size);
      }
    }
  }
  const bank = dipping(rolling(easel, 1080, 20), sunX, 560, 240);
  paintLand(easel, { skyline: bank, nearness: 1, cover: { plant: grass, height: 70 } });
  paintFrame(easel, spruce, bank, 560);
}

export function bay(easel: Easel) {
  paintSky(easel, 690);
  paintLand(easel, { skyline: rolling(easel, 692, 7), nearness: 0.2, foot: 712, cover: { plant: oak, height: 18 } });
  paintCove(easel, 710, 26, oak);
  paintFigure(easel, 'sailboat', fromShadySide(easel, easel.chance.between(640, 760)), 800, 150, true);
  const bank = dipping(rolling(easel, 1020, 18), easel.sunX, 520, 210);
  paintLand(easel, { skyline: bank, nearness: 1, cover: { plant: grass, height: 105, spacing: 0.14 } });
  paintFrame(easel, loblolly, bank, 720);
}

export function shore(easel: Easel) {
  const { pen, palette } = easel;
  paintSky(easel, 640);
  paintWater(easel, 640);
  // The sea's own colour shows by day, and gives way to the sky's as the sun drops.
  const sea = (colour: string, opacity: number) => fade(mix(palette.sky[0], colour, palette.sunHeight * 0.7), opacity);
  pen.fillStyle = wash(easel, 640, 900, [
    sea('#0F5F7A', 0.45 + palette.sunHeight * 0.4),
    sea('#2FA8A8', palette.sunHeight * 0.5),
  ]);
  pen.fillRect(0, 640, WIDTH, HEIGHT - 640);
  paintFigure(easel, 'sailboat', easel.sunX + easel.chance.between(-60, 60), 700, 105, true);
  const sand = mix('#EFCF9A', palette.land[palette.night ? 1 : 0], palette.night ? 0.8 : 0.22);
  const foam = (opacity: number) => fade(palette.sun, opacity);
  const bands: [y: number, top: string, bottom: string][] = [
    [770, foam(0.45), foam(0)],
    [835, foam(0.65), foam(0)],
    [900, foam(0.95), foam(0.3)],
    [928, mix(sand, palette.sky[0], 0.3), sand],
  ];
  for (const [y, top, bottom] of bands) {
    const wave = rolling(easel, y, 11, 190, 3);
    const edge = steps(0, WIDTH, 6).map((x): Point => [
      x,
      wave(x) + (fromShadySide(easel, x) - 800) * (y - 700) * 0.0004,
    ]);
    pen.fillStyle = wash(easel, y - 40, y + 110, [top, bottom]);
    fillShape(easel, [...edge, [WIDTH, HEIGHT], [0, HEIGHT]]);
  }
  const dune = dipping(rolling(easel, 850, 18, 400, 2), fromShadySide(easel, 1250), 780, 380);
  pen.fillStyle = landColour(palette, 0.7);
  for (const x of steps(0, WIDTH, 22)) grass(easel, x, dune(x) + 6, easel.chance.between(20, 110));
  pen.fillStyle = wash(easel, 850, HEIGHT, [mix(sand, palette.land[3], 0.25), mix(sand, palette.land[3], 0.65)]);
  fillShape(easel, [...steps(0, WIDTH, 8).map((x): Point => [x, dune(x)]), [WIDTH, HEIGHT], [0, HEIGHT]]);
  const near = dipping(rolling(easel, 1070, 26), easel.sunX, 480, 170);
  paintLand(easel, { skyline: near, nearness: 1, cover: { plant: grass, height: 190, spacing: 0.12 } });
}

export function marsh(easel: Easel) {
  const { pen, palette, chance } = easel;
  paintSky(easel, 660);
  paintLand(easel, { skyline: rolling(easel, 668, 6), nearness: 0.18, foot: 700, cover: { plant: oak, height: 26 } });
  paintCove(easel, 690, 16, loblolly);
  for (const [row, y] of [725, 765, 825, 905].entries()) {
    const reach = chance.between(480, 700);
    const [from, to] = row % 2 ? [0, reach] : [WIDTH, WIDTH - reach];
    pen.fillStyle = landColour(palette, 0.36 + row * 0.13);
    const thickness = (x: number) => (7 + row * 7) * Math.sqrt(1 - (x - from) / (to - from));
    const edge = (side: number) => steps(from, to, 10).map((x): Point => [x, y + side * thickness(x)]);
    fillShape(easel, [...edge(-0.6), ...edge(1).reverse()]);
    for (const x of steps(from, to, 5))
      grass(easel, x, y - thickness(x) * 0.3, 8 + thickness(x) * chance.between(1, 2.6));
  }
  paintFigure(easel, 'heron', chance.between(740, 860), 930, 235, true);
  const bank = dipping(rolling(easel, 1120, 16), 800, 420, 170);
  paintLand(easel, { skyline: bank, nearness: 1, cover: { plant: grass, height: 170, spacing: 0.1 } });
  paintFrame(easel, cattail, bank, 480);
  paintFrame(easel, cattail, bank, 360);
}
