// Trees, reeds and grass, as silhouettes in the pen's current colour.
import { fillOval, fillShape, type Easel, type Point } from './easel';

/** Paints one plant of the given height, rooted at x, y. */
export type Plant = (easel: Easel, x: number, y: number, height: number) => void;

export const spruce: Plant = (easel, x, y, height) => {
  const { chance } = easel;
  const tiers = height < 30 ? 1 : Math.round(Math.sqrt(height) * 0.62);
  const reach = height * chance.between(0.17, 0.22) + 2;
  const side = (direction: number) => {
    const points: Point[] = [];
    for (let tier = 1; tier <= tiers; tier++) {
      const down = y - height + height * 0.9 * (tier / tiers) ** 1.12 + chance.between(-0.008, 0.008) * height;
      const out = reach * (tier / tiers) * chance.between(0.82, 1.12) * direction;
      points.push([x + out, down], [x + out * (tier === tiers ? 0.09 : 0.48), down - height * 0.014]);
    }
    return [...points, [x + direction * reach * 0.1, y + height * 0.2] satisfies Point];
  };
  fillShape(easel, [[x, y - height], ...side(1), ...side(-1).reverse()]);
};

function limb(easel: Easel, [fromX, fromY]: Point, [toX, toY]: Point, thickness: number) {
  fillShape(easel, [
    [fromX - thickness, fromY],
    [toX - thickness * 0.35, toY],
    [toX + thickness * 0.35, toY],
    [fromX + thickness, fromY],
  ]);
}

/** A clump of leaves: a few large blobs, with many small ones to roughen their edge. */
export function foliage(easel: Easel, x: number, y: number, radiusX: number, radiusY: number) {
  const { chance } = easel;
  fillOval(easel, x, y, radiusX * 0.86, radiusY * 0.84);
  const leaves = Math.round(radiusX * 0.55) + 4;
  for (let leaf = 0; leaf < leaves; leaf++) {
    const [angle, out] = [((leaf + chance.between(0, 1)) / leaves) * Math.PI * 2, chance.between(0.76, 1)];
    const size = Math.sqrt(radiusY) * chance.between(0.9, 2.1);
    fillOval(easel, x + Math.cos(angle) * radiusX * out, y + Math.sin(angle) * radiusY * out, size * 1.25, size);
  }
}

export const oak: Plant = (easel, x, y, height) => {
  const { chance } = easel;
  if (height < 90) return fillOval(easel, x, y - height * 0.22, height * 0.42, height * 0.46);
  limb(easel, [x, y + height * 0.1], [x, y - height * 0.6], height * 0.036);
  for (const [out, up] of [
    [-0.3, 0.46],
    [0.31, 0.5],
    [-0.2, 0.68],
    [0.2, 0.72],
    [0, 0.84],
    [0, 0.6],
  ]) {
    const end: Point = [
      x + (out + chance.between(-0.04, 0.04)) * height,
      y - (up + chance.between(-0.03, 0.03)) * height,
    ];
    limb(easel, [x, y - height * up * 0.42], end, height * 0.018);
    foliage(easel, end[0], end[1], height * chance.between(0.16, 0.2), height * 0.12);
  }
};

/** The tall, bare-trunked pine of the coastal plain. */
export const loblolly: Plant = (easel, x, y, height) => {
  const { chance } = easel;
  const lean = chance.between(-0.05, 0.05) * height;
  limb(easel, [x, y + height * 0.1], [x + lean, y - height * 0.95], height * 0.014 + 0.6);
  for (const [out, up, size] of [
    [0, 0.95, 0.09],
    [-0.08, 0.86, 0.1],
    [0.09, 0.8, 0.11],
    [-0.1, 0.71, 0.08],
    [0.1, 0.63, 0.06],
  ]) {
    const end: Point = [x + lean * up + out * height * chance.between(0.7, 1.3), y - up * height];
    if (height > 90) limb(easel, [x + lean * up, end[1] + height * 0.06], end, height * 0.007);
    if (height > 90) foliage(easel, end[0], end[1], height * size, height * size * 0.3);
    else fillOval(easel, end[0], end[1], height * size * 1.4, height * size * 0.7);
  }
};

function blade({ pen }: Easel, x: number, y: number, height: number, lean: number) {
  const thickness = 1 + height * 0.013;
  pen.beginPath();
  pen.moveTo(x - thickness, y + 6);
  pen.quadraticCurveTo(x - thickness, y - height * 0.65, x + lean, y - height);
  pen.quadraticCurveTo(x + thickness, y - height * 0.6, x + thickness, y + 6);
  pen.fill();
}

export const grass: Plant = (easel, x, y, height) => {
  const { chance } = easel;
  for (let i = 0; i < (height < 30 ? 2 : 5); i++) {
    blade(easel, x + chance.between(-6, 6), y, height * chance.between(0.5, 1), height * chance.between(-0.35, 0.5));
  }
};

export const cattail: Plant = (easel, x, y, height) => {
  grass(easel, x, y, height * 0.85);
  blade(easel, x, y, height * 1.1, 0);
  easel.pen.beginPath();
  easel.pen.roundRect(x - height * 0.02, y - height * 0.98, height * 0.04, height * 0.17, height * 0.02);
  easel.pen.fill();
};
