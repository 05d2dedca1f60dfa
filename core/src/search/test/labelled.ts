// Reads a set of places with its model-labelled queries. Names are real or plainly invented; other fields are test values.
import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import * as v from 'valibot';
import { FacilitySchema, ParkSchema, type Facility, type Park } from '../../model';
import type { TrailSummary } from '../../trails';

export interface LabelledQuery {
  kind: string;
  query: string;
  /** Any of these is right in first place. None means that nothing should be found. */
  right: string[];
}

const updatedAt = '2027-01-01T00:00:00Z';
const list = (text: string, separator = ';') => text.split(separator).filter(Boolean);

export const makePark = (id: string, name: string, fields: Partial<Park> = {}): Park =>
  v.parse(ParkSchema, { id, updatedAt, name: { en: name }, lat: 39, lng: -77, ...fields });

export const makeTrail = (id: string, name: string, park: Park, fields: Partial<TrailSummary> = {}): TrailSummary => ({
  id,
  parkId: park.id,
  name,
  segmentIds: [id],
  lengthM: 2000,
  climbM: null,
  difficulty: 'easy',
  difficultyEstimated: false,
  uses: [],
  blaze: '',
  loop: false,
  lat: park.lat,
  lng: park.lng,
  ...fields,
});

export const makeSite = (id: string, name: string, park: Park, type: string): Facility =>
  v.parse(FacilitySchema, { id, updatedAt, parkId: park.id, name, type, lat: park.lat, lng: park.lng });

/** Paths are from the repository's root, where both Jest and the benchmarks run. */
export function readLabelled(set: string) {
  const rows = (file: string): Record<string, string>[] =>
    parse(readFileSync(`core/src/search/test/${set}/${file}.csv`), { columns: true });
  const parks = rows('parks').map((row, at) =>
    makePark(`p${at}`, row.name, {
      name: { en: row.name, es: row.name_es },
      lat: Number(row.lat),
      lng: Number(row.lng),
      region: row.region,
      town: row.town,
      categories: list(row.categories),
      activities: list(row.activities),
      amenities: list(row.amenities),
      summary: { en: row.summary, es: '' },
    }),
  );
  const trails: TrailSummary[] = [];
  const facilities: Facility[] = [];
  rows('sites').forEach((row, at) => {
    const park = parks.find(({ name }) => name.en === row.park)!;
    const difficulty = row.difficulty as TrailSummary['difficulty'];
    const facts = { lengthM: Number(row.km) * 1000, difficulty, loop: row.loop === 'yes', uses: list(row.uses) };
    if (row.kind === 'trail') trails.push(makeTrail(`t${at}`, row.name, park, facts));
    else facilities.push(makeSite(`s${at}`, row.name, park, row.kind));
  });
  const queries = rows('queries').map(({ kind, query, right }): LabelledQuery => ({
    kind,
    query,
    right: list(right, '|'),
  }));
  return { sources: { parks, trails, facilities }, queries };
}

export const missesOf = (queries: LabelledQuery[], firstFor: (query: string) => string | undefined) =>
  queries.filter(({ query, right }) => {
    const first = firstFor(query);
    return first === undefined ? right.length > 0 : !right.includes(first);
  });
