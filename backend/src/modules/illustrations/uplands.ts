// Scenes of hills and woods.
import { fillShape, HEIGHT, steps, wash, WIDTH, type Easel, type Point } from './easel';
import { paintFigure } from './figures';
import { dipping, mixedWood, paintFrame, paintLand, paintRanges, rolling } from './land';
import { fade, landColour, mix } from './palettes';
import { grass, oak, spruce } from './plants';
import { paintSky } from './sky';
import { paintFall, paintWater, ribbon } from './water';

/** An x measured from the side of the picture that the sun is not on. */
export const fromShadySide = ({ sunX }: Easel, x: number): number => (sunX > WIDTH / 2 ? x : WIDTH - x);

/** A face of layered rock. `edge` runs from its lip to its foot, and `wallX` is the picture's side that it joins. */
function paintCliff(
  easel: Easel,
  wallX: number,
  edgeX: number,
  top: number,
  foot: number,
  lean: number,
  nearness: number,
) {
  const { pen, chance, palette } = easel;
  const inward = Math.sign(edgeX - wallX);
  const edge: Point[] = [];
  for (let y = top; y < foot;) {
    const x = edgeX + inward * ((y - top) * lean + chance.between(-20, 20));
    const thickness = Math.min(foot - y, chance.between(34, 84));
    edge.push([x - inward * 12, y], [x, y + thickness * 0.2], [x - inward * chance.between(-8, 10), y + thickness]);
    y += thickness;
  }
  const colour = landColour(palette, nearness);
  pen.fillStyle = wash(easel, top, foot, [colour, mix(colour, palette.sky[2], (1 - nearness) * 0.3)]);
  fillShape(easel, [[wallX, top], ...edge, [wallX, foot]]);
  pen.fillStyle = fade(palette.snow ? palette.land[0] : palette.sky[2], palette.snow ? 0.45 : 0.13);
  for (let i = 0; i < edge.length; i += 3) {
    const [[lipX, y], [x, below]] = [edge[i], edge[i + 1]];
    fillShape(easel, [
      [lipX, y],
      [x, below],
      [x - inward * chance.between(40, 90), below + 3],
      [x - inward * chance.between(130, 330), y + 3],
    ]);
  }
  pen.fillStyle = colour;
}

function paintWoodedCliff(easel: Easel, wallX: number, edgeX: number, top: number, foot: number, nearness: number) {
  paintCliff(easel, wallX, edgeX, top, foot, 0.13, nearness);
  const height = 30 + nearness ** 2 * 240;
  for (const x of steps(wallX, edgeX - Math.sign(edgeX - wallX) * 50, height * 0.24)) {
    spruce(easel, x, top + 8, height * easel.chance.between(0.55, 1.1));
  }
}

export function ridge(easel: Easel) {
  paintSky(easel, 520);
  paintRanges(easel, 510, 1010, 6, 85, 0.8);
  const [wallX, edgeX] = [fromShadySide(easel, 0), fromShadySide(easel, easel.chance.between(560, 660))];
  paintCliff(easel, wallX, edgeX, 830, HEIGHT, 0.22, 1);
  const brow = (x: number) => 834 - Math.max(0, Math.abs(x - edgeX) - 150) ** 1.5 * 0.011;
  const turf = steps(wallX, edgeX + Math.sign(wallX - edgeX) * 160, 14);
  fillShape(easel, [...turf.map((x): Point => [x, brow(x)]), [wallX, 840]]);
  for (const x of turf) grass(easel, x, brow(x), easel.chance.between(14, 44));
  [380, 480, 280].forEach((height, i) => {
    const x = fromShadySide(easel, 30 + i * 120);
    spruce(easel, x, brow(x), height);
  });
  paintFigure(easel, 'hiker', edgeX + Math.sign(wallX - edgeX) * 95, 832, 135);
}

export function gorge(easel: Easel) {
  const { pen, chance, palette } = easel;
  const x = chance.between(750, 850);
  paintSky(easel, 440);
  paintRanges(easel, 420, 480, 3, 46, 0.3);
  paintLand(easel, {
    skyline: rolling(easel, 505, 6),
    nearness: 0.42,
    foot: 560,
    cover: { plant: spruce, height: 80 },
  });
  paintLand(easel, { skyline: rolling(easel, 535, 2), nearness: 0.74, foot: 970 });
  paintWater({ ...easel, sunX: x }, 950);
  pen.fillStyle = wash(easel, 950, HEIGHT, [fade(palette.land[2], 0.55), fade(palette.land[3], 0.45)]);
  pen.fillRect(0, 950, WIDTH, HEIGHT);
  paintWoodedCliff(easel, 0, x - 150, 520, 958, 0.58);
  paintWoodedCliff(easel, WIDTH, x + 165, 505, 962, 0.62);
  paintFall(easel, x + 18, 725, 965, 215);
  paintFall(easel, x, 530, 730, 150);
  paintWoodedCliff(easel, 0, x - 390, 640, 1060, 0.84);
  paintWoodedCliff(easel, WIDTH, x + 420, 700, 1080, 0.88);
  pen.fillStyle = landColour(palette, 0.88);
  for (const [across, y, size] of [
    [-215, 1022, 62],
    [-140, 1030, 34],
    [255, 1058, 74],
  ]) {
    fillShape(
      easel,
      [
        [-1, 0],
        [-0.7, -0.5],
        [-0.1, -0.72],
        [0.6, -0.48],
        [1, 0],
      ].map(([dx, dy]) => [x + across + dx * size, y + dy * size]),
    );
  }
  const bank = dipping(rolling(easel, 1040, 30, 130), x, 420, 190);
  paintLand(easel, { skyline: bank, nearness: 1, cover: { plant: grass, height: 60 } });
}

function paintPath(easel: Easel, top: number, nearness: number) {
  const { pen, palette } = easel;
  const lit = mix(landColour(palette, nearness), palette.sky[2], 0.6);
  pen.fillStyle = wash(easel, top, HEIGHT, [lit, mix(landColour(palette, 0.8), palette.sky[2], 0.25)]);
  fillShape(easel, ribbon(easel, easel.sunX, top, 330, 170));
}

export function forest(easel: Easel) {
  const { pen, palette, chance, sunX } = easel;
  paintSky(easel, 560);
  paintRanges(easel, 560, 650, 2, 55, 0.16);
  for (const [y, nearness, height] of [
    [760, 0.3, 150],
    [820, 0.46, 270],
    [880, 0.64, 430],
  ]) {
    const skyline = rolling(easel, y, 16);
    const clearing = (x: number) => Math.min(1, 0.22 + (Math.abs(x - sunX) / 520) ** 1.5);
    const plant: typeof spruce = (_, x, root, size) => spruce(easel, x, root, size * clearing(x));
    paintLand(easel, { skyline, nearness, foot: y + 400, cover: { plant, height, spacing: 0.15 } });
  }
  paintPath(easel, 896, 0.6);
  const deerX = sunX + (sunX > WIDTH / 2 ? -1 : 1) * chance.between(110, 170);
  paintFigure(easel, 'deer', deerX, 945, 135);
  const floor = dipping(rolling(easel, 1050, 20), sunX, 430, 230);
  paintLand(easel, { skyline: floor, nearness: 1, cover: { plant: grass, height: 62 } });
  pen.fillStyle = landColour(palette, 1);
  paintFrame(easel, spruce, floor, 900);
}

export function meadow(easel: Easel) {
  const { pen, palette } = easel;
  paintSky(easel, 590);
  paintRanges(easel, 590, 650, 2, 42, 0.14);
  paintLand(easel, {
    skyline: rolling(easel, 725, 26, 600, 2),
    nearness: 0.4,
    foot: 900,
    cover: { plant: mixedWood, height: 46, spacing: 0.3 },
  });
  paintLand(easel, { skyline: rolling(easel, 760, 20, 700, 1), nearness: 0.24, foot: 1000 });
  const pasture = rolling(easel, 835, 34, 800, 1);
  paintLand(easel, {
    skyline: pasture,
    nearness: 0.5,
    cover: { plant: palette.snow ? spruce : oak, height: 130, spacing: 3.2 },
  });
  paintPath(easel, pasture(easel.sunX), 0.4);
  const near = dipping(rolling(easel, 985, 24, 600, 2), easel.sunX, 420, 250);
  paintLand(easel, { skyline: near, nearness: 0.92, cover: { plant: grass, height: 56 } });
  const treeX = fromShadySide(easel, easel.chance.between(340, 440));
  pen.fillStyle = landColour(palette, 0.92);
  (palette.snow ? spruce : oak)(easel, treeX, near(treeX), 560);
}
