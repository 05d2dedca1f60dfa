// A sheet of paper with a sample park's terrain on it, and the marks that its printed maps share.
import { createCanvas, loadImage, type SKRSContext2D } from '@napi-rs/canvas';
import { bboxOf, METRES_PER_FOOT } from '@guide/core/geo';
import type { Bbox, FacilityType } from '@guide/core/model';
import { TERRAIN_GROUND, tilesCovering, worldX, worldY } from '@guide/core/terrain';
import { readElevation } from '../../backend/src/modules/packs/elevation/readElevation';
import { buildRelief } from '../../backend/src/modules/packs/render/relief';
import { renderTile } from '../../backend/src/modules/packs/render/renderTile';
import { composeScene, extentOf, metresPerUnitAt, type Scene } from '../../backend/src/modules/packs/render/scene';
import type { ParkDesign, Spot } from './design';
import type { Landform } from './landform';
import { boundaryOf, elevationFileOf, positionOf, waterOf } from './layerFiles';

export const SIDE = 1600;
export const TITLE_HEIGHT = 110;
export const MAP_HEIGHT = 1330;
export const INK = '#22301F';

export interface Sheet {
  pen: SKRSContext2D;
  at(spot: Spot): Spot;
  pxPerM: number;
}

export async function terrainOf(design: ParkDesign, land: Landform): Promise<Scene> {
  const elevation = await readElevation(elevationFileOf(design, land));
  const { bbox } = elevation;
  const relief = await buildRelief(elevation, extentOf(bbox), metresPerUnitAt(bbox));
  return composeScene(bbox, relief, [boundaryOf(design)], waterOf(design, land));
}

export function write(
  { pen }: Sheet,
  text: string,
  x: number,
  y: number,
  size: number,
  colour = INK,
  align: CanvasTextAlign = 'left',
) {
  Object.assign(pen, {
    font: `600 ${size}px Roboto, sans-serif`,
    fillStyle: colour,
    textAlign: align,
    textBaseline: 'middle',
  });
  pen.fillText(text, x, y);
}

export function trace({ pen }: Sheet, line: Spot[], strokes: [colour: string, width: number][]) {
  pen.beginPath();
  for (const [x, y] of line) pen.lineTo(x, y);
  for (const [strokeStyle, lineWidth] of strokes) Object.assign(pen, { strokeStyle, lineWidth }).stroke();
}

export function badge(sheet: Sheet, [x, y]: Spot, text: string, fill: string, textColour = 'white') {
  trace(
    sheet,
    [
      [x, y],
      [x, y + 0.01],
    ],
    [
      [textColour, 45],
      [fill, 40],
    ],
  );
  write(sheet, text, x, y + 1, text.length > 1 ? 19 : 23, textColour, 'center');
}

export const SYMBOLS: Partial<Record<FacilityType, [mark: string, colour: string, meaning: string]>> = {
  parking: ['P', '#2B5C9C', 'Parking · Aparcamiento'],
  visitor_center: ['i', '#7A4E24', 'Information · Información'],
  campground: ['C', '#3F6B35', 'Camping · Campamento'],
  viewpoint: ['V', '#8A4F9E', 'View · Mirador'],
  restroom: ['WC', '#4A5568', 'Restroom · Baños'],
  water: ['W', '#1F7F9C', 'Water · Agua'],
};

/** Frames the spots under a title, and leaves `keyHeight` of blank paper beneath. */
export async function startSheet(design: ParkDesign, scene: Scene, title: string, framed: Spot[], keyHeight: number) {
  const pen = createCanvas(SIDE, TITLE_HEIGHT + MAP_HEIGHT + keyHeight).getContext('2d');
  pen.lineCap = pen.lineJoin = 'round';
  const { left, top, right, bottom } = extentOf(bboxOf(framed.map(spot => positionOf(design, spot))) as Bbox);
  const scale = Math.min((SIDE - 130) / (right - left), (MAP_HEIGHT - 130) / (bottom - top));
  const xOf = (world: number) => SIDE / 2 + (world - (left + right) / 2) * scale;
  const yOf = (world: number) => TITLE_HEIGHT + MAP_HEIGHT / 2 + (world - (top + bottom) / 2) * scale;

  pen.fillStyle = TERRAIN_GROUND;
  pen.fillRect(0, 0, SIDE, TITLE_HEIGHT + MAP_HEIGHT);
  const z = Math.ceil(Math.log2(scale / 512));
  const reachM = (SIDE / scale) * scene.metresPerUnit;
  const corners = [-reachM, reachM].map(metres => positionOf(design, [framed[0][0] + metres, framed[0][1] + metres]));
  for (const tile of tilesCovering(bboxOf(corners) as Bbox, z, z)) {
    const [x, toX] = [tile.x, tile.x + 1].map(index => Math.round(xOf(index / 2 ** z)));
    const [y, toY] = [tile.y, tile.y + 1].map(index => Math.round(yOf(index / 2 ** z)));
    if (toX > 0 && x < SIDE && toY > 0 && y < TITLE_HEIGHT + MAP_HEIGHT) {
      pen.drawImage(await loadImage(await renderTile(scene, tile)), x, y, toX - x, toY - y);
    }
  }
  const at = (spot: Spot): Spot => {
    const [lng, lat] = positionOf(design, spot);
    return [xOf(worldX(lng)), yOf(worldY(lat))];
  };
  const sheet: Sheet = { pen, at, pxPerM: scale / scene.metresPerUnit };

  /** Draws the margins over whatever has run off the map. */
  function drawMargins(scaleFeet: number) {
    const foot = TITLE_HEIGHT + MAP_HEIGHT;
    pen.fillStyle = '#F7F3E8';
    pen.fillRect(0, foot, SIDE, keyHeight);
    pen.fillStyle = INK;
    pen.fillRect(0, 0, SIDE, TITLE_HEIGHT);
    write(sheet, title, 44, TITLE_HEIGHT / 2, 50, '#EADFC8');
    write(sheet, 'Sample park · Parque de muestra', SIDE - 44, TITLE_HEIGHT / 2, 28, '#C4A882', 'right');
    const end = 44 + scaleFeet * METRES_PER_FOOT * sheet.pxPerM;
    trace(
      sheet,
      [
        [44, foot - 44],
        [44, foot - 32],
        [end, foot - 32],
        [end, foot - 44],
      ],
      [[INK, 3]],
    );
    write(sheet, `${scaleFeet} ft`, end + 12, foot - 38, 22);
    trace(
      sheet,
      [
        [SIDE - 60, foot - 50],
        [SIDE - 50, foot - 76],
        [SIDE - 40, foot - 50],
      ],
      [[INK, 4]],
    );
    write(sheet, 'N', SIDE - 50, foot - 30, 24, INK, 'center');
  }
  return { sheet, drawMargins };
}
