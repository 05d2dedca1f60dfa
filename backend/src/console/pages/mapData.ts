// What the console's maps draw: one park's layers, and outlines for finding a place.
import { bboxesOverlap, bboxOf, padBbox, parkBbox, toPosition } from '@guide/core/geo';
import type { Bbox, Position } from '@guide/core/model';
import type { MultiLineString } from 'geojson';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { findContent } from '../../modules/content';
import { allRecords } from '../../modules/loading/applying/records';
import { packageRoot } from '../../paths';
import { facilities } from '../entities/places';
import { trailTitle } from '../views/trailPicker';
import { parkOf, type Visit } from '../visit';

/** County lines are drawn this far round the parks, and state lines everywhere. */
const COUNTY_REACH_M = 150_000;

export const packageFile = (path: string): string => createRequire(`${packageRoot}/`).resolve(path);

export async function sendParkLayers(visit: Visit) {
  const { db } = visit.context;
  const park = parkOf(visit, visit.query.park);
  const pins = visit.parks.map(({ name, lat, lng }) => ({ label: name.en, lat, lng }));
  visit.reply.header('cache-control', 'no-store');
  if (!park) return { bbox: bboxOf(visit.parks.map(toPosition)), pins, lines: [], boundary: null, pack: null };

  const trails = await allRecords(db, 'trails', park.id);
  const sites = await allRecords(db, 'facilities', park.id);
  return {
    bbox: bboxOf(trails.flatMap(({ geometry }) => geometry.coordinates)) ?? parkBbox(park),
    pins: sites.map(site => ({ label: facilities.titleOf(site, visit), lat: site.lat, lng: site.lng })),
    lines: trails.map(trail => ({
      id: trail.id,
      kind: trail.kind,
      label: trailTitle(trail),
      line: trail.geometry.coordinates,
    })),
    boundary: park.boundary,
    pack: await findContent(db, 'mapPacks', park.id),
    attribution: park.attribution,
  };
}

export async function sendOutlines({ parks, reply }: Visit) {
  const { mesh } = await import('topojson-client');
  const atlas = JSON.parse(await readFile(packageFile('us-atlas/counties-10m.json'), 'utf8'));
  const linesOf = (name: string) => (mesh(atlas, atlas.objects[name]) as MultiLineString).coordinates as Position[][];
  const around = bboxOf(parks.map(toPosition));
  const isNear = (line: Position[]) => around && bboxesOverlap(bboxOf(line) as Bbox, padBbox(around, COUNTY_REACH_M));
  const rounded = (lines: Position[][]) =>
    lines.map(line => line.map(position => position.map(part => Number(part?.toFixed(4)))));
  reply.header('cache-control', 'private, max-age=3600');
  return { states: rounded(linesOf('states')), counties: rounded(linesOf('counties').filter(isNear)) };
}
