// The dark panel of a share picture: title, figures, and the walk's profile as a ridge along its foot.
import { reliefOf } from '@guide/core/formats';
import type { PictureShape, Poster } from '../../src/services/studio/studioProtocol';
import { palette } from '../../src/theme/palette';
import { fitParagraph, keepDetailsWhole, setFont, widthOf, write, writeParagraph } from './lettering';
import { drawGlyph } from './marks';
import { fade, fill, type Frame, type Pen } from './surface';

/** A story keeps its foot empty, where apps lay their reply bar. */
const LOOKS = {
  square: {
    pad: 52,
    top: 38,
    titleSizes: [64, 54, 46, 40],
    titleLines: 2,
    text: 30,
    noteLines: 0,
    figure: 56,
    ridge: 56,
    brand: 68,
    foot: 0,
  },
  story: {
    pad: 64,
    top: 52,
    titleSizes: [84, 70, 60],
    titleLines: 3,
    text: 36,
    noteLines: 2,
    figure: 66,
    ridge: 110,
    brand: 90,
    foot: 80,
  },
  wide: {
    pad: 60,
    top: 70,
    titleSizes: [80, 68, 58, 50],
    titleLines: 4,
    text: 32,
    noteLines: 3,
    figure: 68,
    ridge: 170,
    brand: 96,
    foot: 0,
  },
};
type Look = (typeof LOOKS)[PictureShape];

const FIGURE_GAP = 36;

function drawFigures(pen: Pen, figures: Poster['figures'], frame: Frame, size: number, asGrid: boolean) {
  const columns = asGrid && figures.length > 2 ? 2 : asGrid ? 1 : figures.length;
  const widthsAt = (scale: number) =>
    figures.map(({ value, label }) => {
      setFont(pen, size * scale, 700);
      const valueWidth = widthOf(pen, value);
      setFont(pen, size * scale * 0.39, 500);
      return Math.max(valueWidth, widthOf(pen, label.toUpperCase()));
    });
  const sum = (widths: number[]) => (asGrid ? Math.max(...widths) * columns : widths.reduce((a, b) => a + b, 0));
  const scale = Math.min(1, (frame.width - FIGURE_GAP * (columns - 1)) / sum(widthsAt(1)));
  const widths = widthsAt(scale);
  const gap = Math.min(130, (frame.width - sum(widths)) / (columns - 1));
  let x = frame.x;
  figures.forEach(({ value, label }, index) => {
    if (asGrid) x = frame.x + ((index % columns) * (frame.width + FIGURE_GAP)) / 2;
    const y = frame.y + Math.floor(index / columns) * frame.height;
    setFont(pen, size * scale, 700);
    write(pen, value, x, y + size * 0.55, palette.text);
    setFont(pen, size * scale * 0.39, 500);
    write(pen, label.toUpperCase(), x, y + size * 1.3, palette.secondary);
    x += widths[index] + gap;
  });
}

function drawFoot(pen: Pen, { profile, brand }: Poster, frame: Frame, look: Look, overPhoto: boolean) {
  const bottom = frame.y + frame.height;
  const base = bottom - look.foot - look.brand;
  if (profile.length > 1) {
    const ridge = new Path2D();
    reliefOf(profile).forEach((share, index) =>
      ridge.lineTo(frame.x + (frame.width * index) / (profile.length - 1), base - share * look.ridge),
    );
    const slope = new Path2D(ridge);
    slope.lineTo(frame.x + frame.width, bottom);
    slope.lineTo(frame.x, bottom);
    pen.fillStyle = fade(pen, base - look.ridge, bottom, [palette.primary, '#33452D']);
    pen.fill(slope);
    Object.assign(pen, { strokeStyle: palette.accent, lineWidth: 3 });
    pen.stroke(ridge);
  } else if (!overPhoto) fill(pen, { ...frame, y: base, height: bottom - base }, '#33452D');

  const middle = base + look.brand / 2 + 2;
  const name = fitParagraph(pen, brand, {
    width: frame.width - 2 * look.pad - 44,
    sizes: [look.text - 6, 20],
    linesMax: 1,
    weight: 500,
  });
  drawGlyph(pen, 'pine', frame.x + look.pad + 14, middle - 2, 32, palette.accent);
  writeParagraph(pen, name, frame.x + look.pad + 44, middle - name.height / 2, palette.text);
}

/** Measures first, because the map and photos take whatever room the words leave. */
export function layOutPanel(pen: Pen, poster: Poster, shape: PictureShape, panelWidth: number) {
  const look = LOOKS[shape];
  const width = panelWidth - 2 * look.pad;
  const title = fitParagraph(pen, poster.title, {
    width,
    sizes: look.titleSizes,
    linesMax: look.titleLines,
    weight: 700,
  });
  setFont(pen, look.text);
  const subtitle = fitParagraph(pen, keepDetailsWhole(pen, poster.subtitle, width), {
    width,
    sizes: [look.text, look.text - 5],
    linesMax: 3,
  });
  const noteLines = look.noteLines || (poster.profile.length ? 0 : 2);
  const note = fitParagraph(pen, noteLines ? poster.note : '', { width, sizes: [look.text], linesMax: noteLines });
  const asGrid = shape === 'wide';
  const rowHeight = look.figure * (asGrid ? 1.95 : 1.6);
  const rows = asGrid ? Math.min(2, poster.figures.length) : Math.min(1, poster.figures.length);

  const subtitleTop = look.top + title.height + 8;
  const noteTop = subtitleTop + subtitle.height + (note.height && 18);
  const wordsEnd = noteTop + note.height;
  const footHeight = look.foot + look.brand + (poster.profile.length > 1 ? look.ridge + 10 : 22);
  const figuresHeight = rows && rows * rowHeight + look.top * 0.55;

  const height = Math.round(wordsEnd + figuresHeight + footHeight);

  function draw(frame: Frame, overPhoto = false) {
    const x = frame.x + look.pad;
    const top = frame.y + (frame.height - height) / 2;
    if (!overPhoto) fill(pen, frame, fade(pen, frame.y, frame.y + frame.height, [palette.card, palette.page]));
    writeParagraph(pen, title, x, top + look.top, overPhoto ? palette.onFill : palette.heading);
    writeParagraph(pen, subtitle, x, top + subtitleTop, overPhoto ? palette.text : palette.secondary);
    writeParagraph(pen, note, x, top + noteTop, palette.text);
    const y = top + height - footHeight - rows * rowHeight;
    if (rows) drawFigures(pen, poster.figures, { x, y, width, height: rowHeight }, look.figure, asGrid);
    drawFoot(pen, poster, frame, look, overPhoto);
  }
  return { height, draw };
}
