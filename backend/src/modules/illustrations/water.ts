// Still water that mirrors what stands above it, winding streams, and falls.
import { fillOval, fillShape, fillStreak, HEIGHT, steps, wash, WIDTH, type Easel, type Point } from './easel';
import { fade, mix } from './palettes';

function paintGlints(easel: Easel, top: number, x: number) {
  const { pen, chance, palette } = easel;
  for (let y = top + 10; y < top + 300; y += 8 + (y - top) * 0.045) {
    const near = (y - top) / 300;
    pen.fillStyle = fade(palette.sun, 0.8 * (1 - near));
    const length = chance.between(50, 130) * (1 + near);
    fillStreak(easel, x + chance.between(-26, 26) * (1 + near), y, length, 2.5 + near * 4);
  }
}

function paintRipples(easel: Easel, top: number) {
  const { pen, chance, palette } = easel;
  for (let ripple = 0; ripple < 46; ripple++) {
    const near = chance.between(0.1, 1) ** 2;
    pen.fillStyle = fade(palette.sun, chance.between(0.08, 0.22));
    const length = chance.between(50, 190) * (0.6 + near);
    fillStreak(easel, chance.between(0, WIDTH), top + near * (HEIGHT - top), length, 2 + near * 3);
  }
}

/** Floods everything below `top`. `shores` paints the land at the water's edge, and is called again for its reflection. */
export function paintWater(easel: Easel, top: number, shores?: () => void) {
  const { pen, palette } = easel;
  const [zenith, middle, horizon] = palette.sky;
  pen.fillStyle = wash(easel, top, HEIGHT, [mix(horizon, middle, 0.25), middle, mix(zenith, palette.land[3], 0.3)]);
  pen.fillRect(0, top, WIDTH, HEIGHT - top);
  if (shores) {
    shores();
    pen.save();
    pen.translate(0, top * 2);
    pen.scale(1, -1);
    shores();
    pen.restore();
    pen.fillStyle = wash(easel, top, top + 260, [fade(horizon, 0.3), fade(middle, 0.5), fade(middle, 0)]);
    pen.fillRect(0, top, WIDTH, 260);
    pen.fillStyle = fade(palette.sun, 0.45);
    pen.fillRect(0, top - 1, WIDTH, 2.5);
  }
  paintRipples(easel, top);
  paintGlints(easel, top, easel.sunX);
}

/** A ribbon that winds from the distance to the foot of the picture, widening as it comes. */
export function ribbon({ chance }: Easel, x: number, top: number, width: number, sway: number): Point[] {
  const phase = chance.between(0, Math.PI * 2);
  const bank = (side: number) =>
    steps(top, HEIGHT + 4, 3).map((y): Point => {
      const near = (y - top) / (HEIGHT - top);
      const centre = x + Math.sin(phase + Math.sqrt(near) * 9.5) * sway * near ** 0.75;
      return [centre + (side * width * (0.015 + near ** 1.25)) / 2, y];
    });
  return [...bank(-1), ...bank(1).reverse()];
}

export function paintStream(easel: Easel, banks: Point[]) {
  const { pen, palette } = easel;
  const top = banks[0][1];
  pen.save();
  pen.fillStyle = wash(easel, top, HEIGHT + 150, [
    mix(palette.sky[2], palette.sun, 0.4),
    palette.sky[1],
    palette.sky[0],
  ]);
  fillShape(easel, banks);
  pen.clip();
  paintRipples(easel, top);
  pen.restore();
}

/** One drop of a waterfall, with the spray at its foot. */
export function paintFall(easel: Easel, x: number, top: number, bottom: number, width: number) {
  const { pen, chance, palette } = easel;
  const foam = mix(palette.sun, '#ffffff', palette.night ? 0 : 0.6);
  const edge = (side: number) =>
    steps(0, 1, 0.05).map((down): Point => [
      x + side * width * (0.42 + down ** 0.4 * 0.12),
      top + down * (bottom - top),
    ]);
  pen.fillStyle = wash(easel, top, bottom, [mix(palette.sky[1], foam, 0.35), mix(palette.sky[1], foam, 0.85)]);
  fillShape(easel, [...edge(-1), ...edge(1).reverse()]);
  for (let streak = 0; streak < width / 3.5; streak++) {
    const from = chance.between(top - 30, bottom - 60);
    pen.fillStyle = streak % 3 ? fade(foam, chance.between(0.4, 0.9)) : fade(palette.sky[0], 0.2);
    pen.beginPath();
    const length = Math.min(bottom - from - 30, chance.between(50, 190));
    pen.roundRect(x + chance.between(-0.43, 0.39) * width, Math.max(top, from), chance.between(3, 7), length, 4);
    pen.fill();
  }
  for (let puff = 0; puff < 34; puff++) {
    const out = chance.between(-1, 1);
    const size = width * chance.between(0.06, 0.15) * (1.25 - Math.abs(out) * 0.8);
    pen.fillStyle = fade(foam, chance.between(0.35, 0.8));
    fillOval(easel, x + out * width * 0.74, bottom - size * chance.between(-0.1, 0.6), size * 1.3, size);
  }
}
