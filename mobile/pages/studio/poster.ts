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
import { fill, paintJpeg, type Frame, type Pen } from './surface';

const WIDE_PANEL_WIDTH = 700;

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
  // A lone waypoint is about its photo, and the map only says where.
  if (map.lines.length === 0 && map.pins.length === 1) {
    if (!isTall) return sideBySide(frame, 0.68);
    const { map: photos, photos: small } = stacked(frame, 0.27);
    return { map: small, photos };
  }
  if (photoCount === 1 || photoCount > 4) return (isTall ? stacked : sideBySide)(frame, isTall ? 0.46 : 0.48);
  const [strip, column] = [stacked(frame, 0.37), sideBySide(frame, 0.37)];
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

export function drawPoster(poster: Poster, shape: PictureShape, load: LoadImage) {
  const whole = { x: 0, y: 0, ...PICTURE_SIZES[shape] };
  return paintJpeg(whole.width, whole.height, async pen => {
    fill(pen, whole, palette.page);
    const panel = layOutPanel(pen, poster, shape, shape === 'wide' ? WIDE_PANEL_WIDTH : whole.width);
    const scene =
      shape === 'wide'
        ? { ...whole, x: WIDE_PANEL_WIDTH, width: whole.width - WIDE_PANEL_WIDTH }
        : { ...whole, height: whole.height - panel.height };
    panel.draw(shape === 'wide' ? { ...whole, width: scene.x } : { ...whole, y: scene.height, height: panel.height });
    await drawScene(pen, scene, poster, load);
  });
}
