// Small and large made-up parks for tests and benchmarks.
import { lineLengthM, offsetByMetres } from '../../geo';
import type { LatLng, Position, Trail } from '../../model';

const ORIGIN = { lat: 40, lng: -77 };

/** A place so many metres east and north of the origin. */
export const at = (east: number, north: number): LatLng => offsetByMetres(ORIGIN, east, north);

/** Takes points as metres east, north and, optionally, up. */
export function segment(id: string, points: number[][], more: Partial<Trail> = {}): Trail {
  const coordinates = points.map(
    ([east, north, ...height]) => [at(east, north).lng, at(east, north).lat, ...height] as Position,
  );
  return {
    ...{ id, parkId: 'park', updatedAt: '2027-01-01T00:00:00.000Z', kind: 'trail', name: '', blaze: '', uses: [] },
    ...{ difficulty: 'easy', difficultyEstimated: true, climbM: null, lengthM: lineLengthM(coordinates) },
    geometry: { type: 'LineString', coordinates },
    ...more,
  };
}

export function seededRandom(seed: number) {
  let state = seed >>> 0;
  return () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
}

/** Winding trails over hills, between the points of an uneven grid, with some links missing. */
export function windingPark({ seed = 1, side = 6, spacingM = 400, pieces = 12, linked = 0.8 } = {}): Trail[] {
  const random = seededRandom(seed);
  const shift = () => (random() - 0.5) * spacingM * 0.5;
  const corners = Array.from({ length: side * side }, (_, i) => [
    (i % side) * spacingM + shift(),
    Math.floor(i / side) * spacingM + shift(),
  ]);
  const segments: Trail[] = [];
  corners.forEach(([ax, ay], i) => {
    for (const next of [(i + 1) % side === 0 ? -1 : i + 1, i + side]) {
      if (!corners[next] || random() > linked) continue;
      const [bx, by] = corners[next];
      const sway = (random() - 0.5) * 0.2;
      const points = Array.from({ length: pieces + 1 }, (_, step) => {
        const share = step / pieces;
        const aside = step === pieces ? 0 : sway * Math.sin(share * 2 * Math.PI);
        const east = step === pieces ? bx : ax + (bx - ax) * share - (by - ay) * aside;
        const north = step === pieces ? by : ay + (by - ay) * share + (bx - ax) * aside;
        return [east, north, 200 + 40 * Math.sin(east / 310) * Math.cos(north / 270)];
      });
      segments.push(
        segment(`s${segments.length}`, points, { kind: random() < 0.2 ? 'road' : 'trail', name: `Trail ${i % side}` }),
      );
    }
  });
  return segments;
}
