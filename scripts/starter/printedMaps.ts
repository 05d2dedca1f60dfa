// A sample park's printed trail map and campground map.
import type { FacilityType } from '@guide/core/model';
import type { Scene } from '../../backend/src/modules/packs/render/scene';
import type { ParkDesign, Spot } from './design';
import { apartM } from './grid';
import type { Layout } from './layout';
import { badge, INK, MAP_HEIGHT, startSheet, SYMBOLS, TITLE_HEIGHT, trace, write, type Sheet } from './sheet';

const BLAZES: Record<string, string> = {
  blue: '#2563B8',
  red: '#C2372B',
  yellow: '#D9A400',
  orange: '#E0701C',
  green: '#2E7D43',
  purple: '#7B3FA0',
  white: '#55504A',
};
const KEY_ROW = 54;
const KEY_COLUMNS = 3;

const lengthOf = (line: Spot[]) => line.slice(1).reduce((sum, spot, i) => sum + apartM(spot, line[i]), 0);
const keyHeight = (entries: number) => Math.ceil(entries / KEY_COLUMNS) * KEY_ROW + 44;

function drawKey(sheet: Sheet, entries: [mark: string, colour: string, meaning: string][]) {
  entries.forEach(([mark, colour, meaning], i) => {
    const x = 64 + (i % KEY_COLUMNS) * 515;
    const y = TITLE_HEIGHT + MAP_HEIGHT + 48 + Math.floor(i / KEY_COLUMNS) * KEY_ROW;
    badge(sheet, [x, y], mark, colour);
    write(sheet, meaning, x + 36, y, 26);
  });
}

function drawWays(sheet: Sheet, { roads, trails }: Layout, weight: number) {
  for (const { line } of roads) trace(sheet, line.map(sheet.at), [['#7D766A', 10 * weight]]);
  for (const { line } of roads) trace(sheet, line.map(sheet.at), [['white', 10 * weight - 3]]);
  for (const { line, blaze = '' } of trails)
    trace(sheet, line.map(sheet.at), [
      ['#FFFFFFAA', 9],
      [BLAZES[blaze], 5],
    ]);
}

/** Leaves out a symbol that would cover an earlier one. */
function drawSymbols(sheet: Sheet, { sites }: Layout, types: FacilityType[]) {
  const drawn: Spot[] = [];
  for (const type of types) {
    const [mark = '', colour = INK] = SYMBOLS[type] ?? [];
    for (const spot of sites.filter(site => site.type === type).map(site => sheet.at(site.spot))) {
      if (drawn.every(other => apartM(other, spot) > 42) && drawn.push(spot)) badge(sheet, spot, mark, colour);
    }
  }
}

const meaningsOf = (types: FacilityType[]) => types.map(type => SYMBOLS[type]).filter(symbol => symbol !== undefined);

export async function drawTrailMap(design: ParkDesign, layout: Layout, scene: Scene) {
  const types: FacilityType[] = ['visitor_center', 'campground', 'parking', 'viewpoint', 'restroom'];
  const height = keyHeight(design.trails.length + types.length);
  const { sheet, drawMargins } = await startSheet(design, scene, design.name, design.boundary, height);
  drawWays(sheet, layout, 1);
  const key = design.trails.map(([name, blaze], i): [string, string, string] => {
    const lines = layout.trails.filter(trail => trail.name === name).map(({ line }) => line);
    const [longest] = lines.toSorted((a, b) => lengthOf(b) - lengthOf(a));
    badge(sheet, sheet.at(longest[Math.floor(longest.length / 2)]), String(i + 1), BLAZES[blaze]);
    const miles = lines.reduce((sum, line) => sum + lengthOf(line), 0) / 1609.344;
    return [String(i + 1), BLAZES[blaze], `${name} · ${miles.toFixed(1)} mi`];
  });
  drawSymbols(sheet, layout, types);
  drawMargins(2000);
  drawKey(sheet, [...key, ...meaningsOf(types)]);
  return sheet.pen.canvas.encode('webp', 78);
}

export async function drawCampgroundMap(design: ParkDesign, layout: Layout, scene: Scene) {
  const types: FacilityType[] = ['campground', 'restroom', 'water'];
  const campsites = layout.sites.filter(({ type }) => type === 'campsite');
  const framed = [...layout.loop, ...campsites.map(({ spot }) => spot)];
  const around = framed.flatMap(([east, north]): Spot[] => [
    [east - 40, north - 40],
    [east + 40, north + 40],
  ]);
  const { sheet, drawMargins } = await startSheet(
    design,
    scene,
    design.campground.name,
    around,
    keyHeight(types.length),
  );
  drawWays(sheet, layout, 2.4);
  for (const { spot, name } of campsites) badge(sheet, sheet.at(spot), name, '#FFFDF5', INK);
  drawSymbols(sheet, layout, types);
  drawMargins(100);
  drawKey(sheet, meaningsOf(types));
  return sheet.pen.canvas.encode('webp', 78);
}
