// Stylised hills at dusk, for a picture with neither map nor photo. They stand for no real place.
import { drawGlyph } from './marks';
import { clipTo, disc, fade, fill, type Frame, type Pen } from './surface';

const RIDGES = ['#C79A72', '#9C8562', '#6F7552', '#47593F', '#2E3D2B'];

export function drawHills(pen: Pen, frame: Frame) {
  const { x, y, width, height } = frame;
  pen.save();
  clipTo(pen, frame);
  fill(pen, frame, fade(pen, y, y + height * 0.6, ['#4E6486', '#B79A94', '#F2BE86']));
  disc(pen, x + width * 0.66, y + height * 0.33, 150, 'rgba(255, 244, 214, 0.18)');
  disc(pen, x + width * 0.66, y + height * 0.33, 68, '#FFF4D6');
  RIDGES.forEach((ink, ridge) => {
    const crest = (along: number) =>
      y +
      height * (0.48 + ridge * 0.105) +
      38 * Math.sin(along / 190 + ridge * 2.1) +
      15 * Math.sin(along / 71 + ridge * 5);
    pen.beginPath();
    pen.moveTo(x, y + height);
    for (let along = 0; along <= width + 6; along += 6) pen.lineTo(x + along, crest(along));
    pen.lineTo(x + width, y + height);
    pen.fillStyle = ink;
    pen.fill();
    for (let along = 0; ridge >= 3 && along < width; along += 31 + 14 * Math.sin(along)) {
      const size = (ridge - 1) * (26 + 8 * Math.sin(along * 1.7));
      if (Math.sin(along / 150 + ridge * 3) > -0.2)
        drawGlyph(pen, 'pine', x + along, crest(along) - size * 0.25, size, ink);
    }
  });
  pen.restore();
}
