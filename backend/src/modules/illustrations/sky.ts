// The sky: its wash, the sun or moon, stars, clouds and far birds.
import { bell, fillOval, fillShape, fillStreak, steps, wash, WIDTH, type Easel, type Point } from './easel';
import { fade, landColour, mix } from './palettes';

function paintStars(easel: Easel, horizon: number) {
  const { pen, chance } = easel;
  for (let star = 0; star < 260; star++) {
    const y = chance.between(0, horizon);
    pen.fillStyle = fade('#ffffff', chance.between(0.25, 1) * (1 - y / horizon));
    fillOval(easel, chance.between(0, WIDTH), y, chance.between(1, 1.7) ** 2);
  }
}

/** A flat-bottomed heap of cloud. */
function paintHeapedCloud(easel: Easel, x: number, y: number, length: number) {
  const { pen, chance, palette } = easel;
  const puffs = steps(-0.36, 0.36, 0.12).map(along => ({
    x: x + along * length,
    radius: length * (0.07 + 0.1 * bell(along, -0.05, 0.22)) * chance.between(0.8, 1.15),
  }));
  const rise = (at: number) =>
    Math.max(...puffs.map(({ x: centre, radius }) => Math.sqrt(Math.max(0, radius ** 2 - (at - centre) ** 2))));
  pen.fillStyle = wash(easel, y - length * 0.17, y, [fade(palette.sun, 0.85), fade(palette.sun, 0.3)]);
  fillShape(
    easel,
    steps(x - length / 2, x + length / 2, 2).map((at): Point => [at, y - rise(at)]),
  );
}

function paintStreakedCloud(easel: Easel, x: number, y: number, length: number) {
  const { pen, chance, palette } = easel;
  pen.fillStyle = fade(mix(palette.sky[2], palette.sun, 0.4), palette.night ? 0.1 : 0.34);
  for (let row = 0; row < 3; row++) {
    const share = row === 1 ? 1 : chance.between(0.35, 0.65);
    fillStreak(easel, x + chance.between(-0.25, 0.25) * length, y + row * 17, length * share, 11);
  }
}

function paintBirds(easel: Easel, x: number, y: number) {
  const { pen, chance, palette } = easel;
  pen.fillStyle = fade(landColour(palette, 0.85), 0.7);
  for (let bird = 0; bird < 5; bird++) {
    const [left, top] = [x + bird * 42 + chance.between(-12, 12), y + chance.between(-38, 38)];
    const [span, lift] = [chance.between(10, 17), chance.between(2, 9)];
    pen.beginPath();
    pen.moveTo(left - span, top - lift);
    pen.quadraticCurveTo(left - span * 0.35, top - lift - 4, left, top - 1);
    pen.quadraticCurveTo(left + span * 0.35, top - lift - 4, left + span, top - lift);
    pen.quadraticCurveTo(left + span * 0.35, top - lift, left, top + 3.5);
    pen.quadraticCurveTo(left - span * 0.35, top - lift, left - span, top - lift);
    pen.fill();
  }
}

/** `skyline` is about where the farthest land meets the sky. */
export function paintSky(easel: Easel, skyline: number) {
  const { pen, chance, palette, sunX } = easel;
  const sunY = skyline - 95 - palette.sunHeight * (skyline - 370);
  pen.fillStyle = wash(easel, 0, skyline + 20, palette.sky);
  pen.fillRect(0, 0, WIDTH, skyline + 260);
  if (palette.night) paintStars(easel, skyline);

  const radius = palette.night ? 44 : 72 - palette.sunHeight * 20;
  for (const [scale, opacity] of [
    [4.3, 0.06],
    [2.9, 0.1],
    [1.8, 0.16],
    [1, 1],
  ]) {
    pen.fillStyle = fade(palette.sun, scale > 1 && palette.night ? opacity / 2 : opacity);
    fillOval(easel, sunX, sunY, radius * scale);
  }

  const away = sunX < WIDTH / 2 ? 1 : -1;
  const paintCloud = palette.sunHeight > 0.6 && !palette.night ? paintHeapedCloud : paintStreakedCloud;
  paintCloud(easel, sunX + away * chance.between(430, 560), skyline * chance.between(0.4, 0.55), 400);
  paintCloud(easel, sunX - away * chance.between(330, 460), skyline * chance.between(0.58, 0.72), 290);
  if (!palette.night && chance.between(0, 1) < 0.6) paintBirds(easel, sunX + away * 290 - 90, skyline * 0.68);
}
