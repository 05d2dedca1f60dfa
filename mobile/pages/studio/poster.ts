// Lays out a share picture: the panel takes what its words need, and the map and photos share the rest.
import {
  PICTURE_SIZES,
  type PictureShape,
  type Poster,
  type PosterMap,
} from '../../src/services/studio/studioProtocol';
import { palette } from '../../src/theme/palette';
import { drawHills } from './hills';
import { viewOf } from './mapView';
import { drawMosaic, SEAM } from './mosaic';
import { layOutPanel } from './panel';
import { drawMap } from './posterMap';
import type { LoadImage } from './storedImages';
import { fade, fill, paintJpeg, type Frame, type Pen } from './surface';

const WIDE_PANEL_WIDTH = 700;
const PORTRAIT_WORDS_WIDTH = 1400;
const SHADE_PX = 200;
const INSET_PX = 290;

type Split = { map: Frame; photos: Frame };

function stacked(frame: Frame, photoShare: number): Split {
  const height = Math.round(frame.height * photoShare);
  return {
    map: { ...frame, height: frame.height - height - SEAM },
    photos: { ...frame, y: frame.y + frame.height - height, height },
  };
}

function sideBySide(frame: Frame, photoShare: number): Split {
  const width = Math.round(frame.width * photoShare);
  return {
    map: { ...frame, width: frame.width - width - SEAM },
    photos: { ...frame, x: frame.x + frame.width - width, width },
  };
}

function divide(frame: Frame, map: PosterMap, photoCount: number): Split {
  const isTall = frame.height > frame.width * 0.85;
  const share = photoCount === 1 || photoCount > 4 ? 0.46 : 0.37;
  const [strip, column] = [stacked(frame, share), sideBySide(frame, share)];
  if (photoCount === 1) return isTall ? strip : column;
  // Whichever shows the route larger.
  return viewOf(map, column.map).worldPx > viewOf(map, strip.map).worldPx * 1.15 ? column : strip;
}

async function drawScene(pen: Pen, frame: Frame, { map, photos }: Poster, load: LoadImage) {
  if (map && photos.length) {
    const split = divide(frame, map, photos.length);
    await drawMap(pen, split.map, map, load);
    await drawMosaic(pen, split.photos, photos, load);
  } else if (map) await drawMap(pen, frame, map, load);
  else if (photos.length) await drawMosaic(pen, frame, photos, load);
  else drawHills(pen, frame);
}

/** One photo and no route: the photo fills the picture, with the words over its foot and its place in a corner. */
async function drawPortrait(pen: Pen, whole: Frame, poster: Poster, shape: PictureShape, load: LoadImage) {
  await drawMosaic(pen, whole, [{ ...poster.photos[0], pin: null }], load);
  const width = Math.min(whole.width, PORTRAIT_WORDS_WIDTH);
  const panel = layOutPanel(pen, poster, shape === 'story' ? 'story' : 'square', width);
  const y = whole.height - panel.height;
  const shades = [0, 0.22, 0.64, 0.78, 0.84, 0.88, 0.92].map(alpha => `rgba(16, 19, 13, ${alpha})`);
  fill(pen, { ...whole, y: y - SHADE_PX }, fade(pen, y - SHADE_PX, whole.height, shades));
  panel.draw({ x: 0, y, width, height: panel.height }, true);
  if (!poster.map) return;

  // A story's top is where apps lay the sender's name.
  const inset = { x: whole.width - INSET_PX - 44, y: shape === 'story' ? 220 : 44, width: INSET_PX, height: INSET_PX };
  fill(
    pen,
    { x: inset.x - SEAM, y: inset.y - SEAM, width: INSET_PX + 2 * SEAM, height: INSET_PX + 2 * SEAM },
    palette.onFill,
  );
  await drawMap(pen, inset, poster.map, load);
}

export function drawPoster(poster: Poster, shape: PictureShape, load: LoadImage) {
  const whole = { x: 0, y: 0, ...PICTURE_SIZES[shape] };
  return paintJpeg(whole.width, whole.height, async pen => {
    fill(pen, whole, palette.page);
    if (poster.photos.length === 1 && !poster.map?.lines.length && (poster.map?.pins.length ?? 0) <= 1)
      return drawPortrait(pen, whole, poster, shape, load);
    const panel = layOutPanel(pen, poster, shape, shape === 'wide' ? WIDE_PANEL_WIDTH : whole.width);
    const scene =
      shape === 'wide'
        ? { ...whole, x: WIDE_PANEL_WIDTH, width: whole.width - WIDE_PANEL_WIDTH }
        : { ...whole, height: whole.height - panel.height };
    panel.draw(shape === 'wide' ? { ...whole, width: scene.x } : { ...whole, y: scene.height, height: panel.height });
    await drawScene(pen, scene, poster, load);
  });
}
