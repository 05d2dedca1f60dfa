// The one form that every kind of GIS file is read into.
import type { Position } from '@guide/core/model';
import type { Geometry } from 'geojson';
import { InputFault, quoted, within } from '../faults';
import { oneLine } from '../files/text';

export interface GisFeature {
  /** Its place in the file, from 1. */
  number: number;
  attributes: Map<string, string>;
  points: Position[];
  lines: Position[][];
  /** Each an outer ring and then its holes. */
  areas: Position[][][];
}

export interface GisLayer {
  name: string;
  features: GisFeature[];
}

/** From a file's own coordinates to longitude and latitude. */
export type ToDegrees = (xy: number[]) => number[];

/** A tenth of a metre. */
export const roundDegrees = (degrees: number): number => Math.round(degrees * 1e6) / 1e6;

const samePlace = (a: Position, b: Position) => a[0] === b[0] && a[1] === b[1];

function listOf(value: unknown): unknown[] {
  if (!Array.isArray(value)) throw new InputFault('has damaged coordinates. Export the file again.');
  return value;
}

/** Heights are dropped: files hold zeros, feet and GPS noise there, and the park's elevation grid is better. */
function positionOf(value: unknown, toDegrees: ToDegrees | undefined): Position {
  const xy = listOf(value)
    .slice(0, 2)
    .map(part => (typeof part === 'string' && part.trim() ? Number(part) : part));
  if (xy.length < 2 || !xy.every(Number.isFinite)) throw new InputFault('has a coordinate that is not a number.');
  const [lng, lat] = toDegrees ? toDegrees(xy as number[]) : (xy as number[]);
  if (!(Math.abs(lng) <= 180 && Math.abs(lat) <= 180)) {
    throw new InputFault(
      `has coordinates (${xy.join(', ')}) that are not degrees, and the file does not say rightly what they are. Export it as WGS 84 (EPSG:4326).`,
    );
  }
  return [roundDegrees(lng), roundDegrees(lat)];
}

function addShapes(feature: GisFeature, geometry: Geometry | null | undefined, toDegrees: ToDegrees | undefined): void {
  const lineOf = (value: unknown) =>
    listOf(value)
      .map(position => positionOf(position, toDegrees))
      .filter((position, at, line) => at === 0 || !samePlace(position, line[at - 1]));
  const closed = (ring: Position[]) => (samePlace(ring[0], ring[ring.length - 1]) ? ring : [...ring, ring[0]]);

  if (!geometry) return;
  if (geometry.type === 'GeometryCollection') {
    for (const part of listOf(geometry.geometries)) addShapes(feature, part as Geometry, toDegrees);
    return;
  }
  const type = String(geometry.type);
  if (!/^(Multi)?(Point|LineString|Polygon)$/.test(type)) throw new InputFault(`has the unknown type ${quoted(type)}.`);
  for (const part of type.startsWith('Multi') ? listOf(geometry.coordinates) : [geometry.coordinates]) {
    if (listOf(part).length === 0) continue;
    if (type.endsWith('Point')) feature.points.push(positionOf(part, toDegrees));
    else if (type.endsWith('LineString')) {
      const line = lineOf(part);
      if (line.length > 1) feature.lines.push(line);
    } else {
      const [outer, ...holes] = listOf(part).map(lineOf);
      if (outer.length > 2) feature.areas.push([outer, ...holes.filter(hole => hole.length > 2)].map(closed));
    }
  }
}

function attributeText(value: unknown): string {
  if (Array.isArray(value)) return value.map(attributeText).join(';');
  if (value === null || typeof value === 'object' || Number.isNaN(value)) return '';
  return oneLine(String(value ?? ''));
}

export function featureOf(
  number: number,
  properties: object | null | undefined,
  geometry: Geometry | null | undefined,
  toDegrees?: ToDegrees,
): GisFeature {
  const attributes = new Map(
    Object.entries(properties ?? {}).map(([name, value]) => [name.trim(), attributeText(value)]),
  );
  const feature: GisFeature = { number, attributes, points: [], lines: [], areas: [] };
  within(`feature ${number}`, () => addShapes(feature, geometry, toDegrees));
  return feature;
}

export const attributeNamesOf = (features: readonly GisFeature[]): string[] => [
  ...new Set(features.flatMap(feature => [...feature.attributes.keys()])),
];

export const positionsOf = ({ points, lines, areas }: GisFeature): Position[] =>
  points.concat(...lines, ...areas.map(([outer]) => outer));
