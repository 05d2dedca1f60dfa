// A sample park's map layers, as the files of a content folder.
import { offsetByMetres } from '@guide/core/geo';
import type { Bbox, Position } from '@guide/core/model';
import type { WaterFeature } from '../../backend/src/modules/packs/render/scene';
import type { ParkDesign, Spot } from './design';
import { writeGeoTiff } from './geoTiff';
import { COLUMNS, ROWS, spotAt } from './grid';
import type { Landform } from './landform';
import type { Layout, Way } from './layout';

const LINES = { name: 'name', difficulty: 'difficulty', uses: 'uses' };
const LAYERS = {
  attribution: 'Invented terrain and trails',
  elevation: 'elevation.tif',
  boundary: [{ file: 'boundary.geojson' }],
  water: [{ file: 'water.geojson' }],
  trails: [{ file: 'trails.geojson', ...LINES, blaze: 'blaze' }],
  roads: [{ file: 'roads.geojson', ...LINES }],
  facilities: [{ file: 'facilities.geojson', name: 'name', typeFrom: 'type' }],
};

export function positionOf(design: ParkDesign, [east, north]: Spot): Position {
  const { lat, lng } = offsetByMetres(design, east, north);
  return [Number(lng.toFixed(6)), Number(lat.toFixed(6))];
}

const lineOf = (design: ParkDesign, spots: Spot[]) => spots.map(spot => positionOf(design, spot));

export const boundaryOf = (design: ParkDesign) => [lineOf(design, [...design.boundary, design.boundary[0]])];

export const waterOf = (design: ParkDesign, { lakes, streams }: Landform): WaterFeature[] => [
  ...lakes.map(rings => ({ type: 'Polygon' as const, coordinates: rings.map(ring => lineOf(design, ring)) })),
  ...streams.map(stream => ({ type: 'LineString' as const, coordinates: lineOf(design, stream) })),
];

export function elevationFileOf(design: ParkDesign, land: Landform): Buffer {
  const bbox = [spotAt(-0.5, ROWS - 0.5), spotAt(COLUMNS - 0.5, -0.5)].flatMap(corner => positionOf(design, corner));
  return writeGeoTiff(land.heights, COLUMNS, bbox as Bbox);
}

/** One feature a line, so that a change reads well in a diff. */
function geoJson(features: [geometry: object, properties?: object][]): string {
  const lines = features.map(([geometry, properties = {}]) =>
    JSON.stringify({ type: 'Feature', properties, geometry }),
  );
  return `{"type":"FeatureCollection","features":[\n${lines.join(',\n')}\n]}\n`;
}

export function layerFiles(design: ParkDesign, land: Landform, layout: Layout): Record<string, string | Buffer> {
  const ways = (all: Way[]) =>
    geoJson(all.map(({ line, ...facts }) => [{ type: 'LineString', coordinates: lineOf(design, line) }, facts]));
  return {
    'layers.json': `${JSON.stringify(LAYERS, null, 2)}\n`,
    'elevation.tif': elevationFileOf(design, land),
    'boundary.geojson': geoJson([[{ type: 'Polygon', coordinates: boundaryOf(design) }]]),
    'water.geojson': geoJson(waterOf(design, land).map(feature => [feature])),
    'trails.geojson': ways(layout.trails),
    'roads.geojson': ways(layout.roads),
    'facilities.geojson': geoJson(
      layout.sites.map(({ spot, ...facts }) => [{ type: 'Point', coordinates: positionOf(design, spot) }, facts]),
    ),
  };
}
