// Makes trail and road records from lines: measured, draped on the terrain and graded.
import { bboxOf, haversineM, lineLengthM } from '@guide/core/geo';
import type { Bbox, Difficulty, Position, Trail } from '@guide/core/model';
import { climbOf, estimateDifficulty } from '@guide/core/trails';
import { mapInTurns } from '../../../turns';
import type { Elevation } from '../../packs/elevation/readElevation';
import { within } from '../faults';
import { roundDegrees } from '../gis/features';
import { lastingIds, type Identity } from './featureIds';
import type { TakenFeature } from './source';
import { difficultyIn, usesIn } from './synonyms';

export type Heights = Pick<Elevation, 'heightAt'>;

const HEIGHT_SPACING_M = 30;

/** Adds heights, and vertices between those that are far apart, wherever the grid reaches. */
export function drape(line: readonly Position[], heights: Heights | null): Position[] {
  if (!heights) return line.map(([lng, lat]) => [lng, lat]);
  const placed = (lng: number, lat: number): Position => {
    const heightM = heights.heightAt(lat, lng);
    return heightM === null ? [lng, lat] : [lng, lat, Math.round(heightM * 10) / 10];
  };
  return line.flatMap(([lng, lat], at) => {
    if (at === 0) return [placed(lng, lat)];
    const [fromLng, fromLat] = line[at - 1];
    const steps = Math.ceil(haversineM(fromLat, fromLng, lat, lng) / HEIGHT_SPACING_M);
    const between = Array.from({ length: Math.max(0, steps - 1) }, (_, step) => {
      const share = (step + 1) / steps;
      return placed(roundDegrees(fromLng + (lng - fromLng) * share), roundDegrees(fromLat + (lat - fromLat) * share));
    });
    return [...between.filter(position => position.length === 3), placed(lng, lat)];
  });
}

export const gradeOf = (lengthM: number, climbM: number | null, stated: Difficulty | undefined) => ({
  difficulty: stated ?? estimateDifficulty(lengthM, climbM),
  difficultyEstimated: !stated,
});

/** The fields of a trail that follow from its line. */
export function measure(line: readonly Position[], heights: Heights | null, stated: Difficulty | undefined) {
  const coordinates = drape(line, heights);
  const lengthM = Math.round(lineLengthM(line) * 100) / 100;
  const climb = climbOf(coordinates);
  const climbM = climb && Math.round(climb.climbM);
  return {
    geometry: { type: 'LineString' as const, coordinates },
    lengthM,
    climbM,
    ...gradeOf(lengthM, climbM, stated),
  };
}

/** The same trail on new terrain. Its vertices and length stay. */
export const redrape = (trail: Trail, heights: Heights | null): Trail => ({
  ...trail,
  ...measure(trail.geometry.coordinates, heights, trail.difficultyEstimated ? undefined : trail.difficulty),
  lengthM: trail.lengthM,
});

function identityOf(kind: string, name: string, line: Position[], agencyId?: string): Identity {
  const [west, south, east, north] = bboxOf(line) as Bbox;
  return {
    sort: kind,
    name,
    agencyId,
    marks: [[(west + east) / 2, (south + north) / 2], line[0], line[line.length - 1]],
  };
}

export interface TrailMaking {
  parkId: string;
  kind: Trail['kind'];
  heights: Heights | null;
  /** The park's present trails, whose ids are kept. */
  known: readonly Trail[];
  updatedAt: string;
}

/** One record for each part of each feature, beside the feature that it came from. */
export async function trailsFrom(
  features: readonly TakenFeature[],
  { parkId, kind, heights, known, updatedAt }: TrailMaking,
) {
  const parts = features.flatMap(feature => feature.lines.map(line => ({ feature, line })));
  const ids = lastingIds(
    kind,
    parkId,
    await mapInTurns(parts, ({ feature, line }) => identityOf(kind, feature.name, line, feature.id)),
    new Map(
      await mapInTurns(
        known,
        trail => [trail.id, identityOf(trail.kind, trail.name, trail.geometry.coordinates)] as const,
      ),
    ),
  );
  return mapInTurns(parts, ({ feature, line }, at) => {
    const stated = within(feature.origin, () => difficultyIn(feature.difficulty));
    const { name, blaze } = feature;
    const trail: Trail = {
      id: ids[at],
      updatedAt,
      parkId,
      kind,
      name,
      blaze,
      uses: usesIn(feature.uses),
      ...measure(line, heights, stated),
    };
    return { trail, feature };
  });
}
