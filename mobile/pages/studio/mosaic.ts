// Photos tiled to fill a frame, in order.
import type { PosterPhoto } from '../../src/services/studio/studioProtocol';
import { palette } from '../../src/theme/palette';
import { setFont, write } from './lettering';
import { drawNumber } from './marks';
import type { LoadImage } from './storedImages';
import { fill, type Frame, type Pen } from './surface';

export const SEAM = 6;
const CELLS_MAX = 12;
const PLEASING_ASPECT = 1.15;
/** A thumbnail is sharp in a cell up to this size. */
const THUMB_CELL_MAX = 380;

function inRows(frame: Frame, count: number, rowCount: number): Frame[] {
  // Shorter rows come first and are taller, so the first photos lead.
  const counts = Array.from({ length: rowCount }, (_, row) => Math.floor((count + row) / rowCount));
  const weight = counts.reduce((sum, inRow) => sum + 1 / inRow, 0);
  let top = frame.y;
  return counts.flatMap(inRow => {
    const y = Math.round(top);
    top += (frame.height + SEAM) / inRow / weight;
    const edge = (column: number) => Math.round(frame.x + ((frame.width + SEAM) * column) / inRow);
    return Array.from({ length: inRow }, (_, column) => ({
      x: edge(column),
      y,
      width: edge(column + 1) - edge(column) - SEAM,
      height: Math.round(top) - y - SEAM,
    }));
  });
}

const awkwardness = (cells: Frame[]) =>
  Math.max(...cells.map(({ width, height }) => Math.abs(Math.log(width / height / PLEASING_ASPECT))));

const cellsFor = (frame: Frame, count: number): Frame[] =>
  Array.from({ length: count }, (_, index) => inRows(frame, count, index + 1)).reduce((best, cells) =>
    awkwardness(cells) < awkwardness(best) ? cells : best,
  );

function drawCropped(pen: Pen, image: HTMLImageElement, { x, y, width, height }: Frame) {
  const scale = Math.min(image.naturalWidth / width, image.naturalHeight / height);
  const left = (image.naturalWidth - width * scale) / 2;
  const top = (image.naturalHeight - height * scale) / 2;
  pen.drawImage(image, left, top, width * scale, height * scale, x, y, width, height);
}

export async function drawMosaic(pen: Pen, frame: Frame, photos: PosterPhoto[], load: LoadImage) {
  const cells = cellsFor(frame, Math.min(photos.length, CELLS_MAX));
  // One at a time, so that only one full photo is ever in memory.
  for (const [index, cell] of cells.entries()) {
    const { path, thumbPath, pin } = photos[index];
    const small = Math.max(cell.width, cell.height) <= THUMB_CELL_MAX;
    drawCropped(pen, await (small ? load(thumbPath).catch(() => load(path)) : load(path)), cell);
    if (index === cells.length - 1 && photos.length > cells.length) {
      fill(pen, cell, palette.scrim);
      setFont(pen, 52, 700);
      write(
        pen,
        `+${photos.length - index}`,
        cell.x + cell.width / 2,
        cell.y + cell.height / 2,
        palette.onFill,
        'center',
      );
    } else if (pin !== null) drawNumber(pen, cell.x + 30, cell.y + cell.height - 30, pin, 19);
  }
}
