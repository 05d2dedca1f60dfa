// A small park and records made in it, for the tests of sharing.
import * as v from 'valibot';
import { FullTrackSchema, ParkSchema, WaypointSchema, type TracePoint } from '../../model';
import { trackFigures } from '../../track';

export const START_MS = Date.parse('2027-01-09T15:00:00Z');
export const uuid = (n: number) => `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`;

/** From latitude 40 to 40.1. */
export const park = v.parse(ParkSchema, {
  id: 'heron',
  name: { en: 'Heron Lake' },
  lat: 40.05,
  lng: -77,
  updatedAt: '2027-01-01T00:00:00Z',
  boundary: {
    type: 'MultiPolygon',
    coordinates: [
      [
        [
          [-77.1, 40],
          [-76.9, 40],
          [-76.9, 40.1],
          [-77.1, 40.1],
          [-77.1, 40],
        ],
      ],
    ],
  },
});

/** Due north, 11 m and 10 s a step. Step 0 is at the park's southern edge. */
export const steps = (from: number, to: number, more = {}) =>
  Array.from({ length: Math.abs(to - from) + 1 }, (_, i) => {
    const step = from + i * Math.sign(to - from);
    return { lat: 40 + step / 1e4, lng: -77, alt: 100 + step / 2, acc: 5, t: START_MS + i * 10_000, seg: 0, ...more };
  });

export const aTrack = (points: TracePoint[], more = {}) =>
  v.parse(FullTrackSchema, {
    ...{
      id: uuid(1),
      name: 'Morning hike',
      activity: 'hike',
      parkId: park.id,
      startedAt: new Date(START_MS).toISOString(),
    },
    ...{ ...trackFigures(points), points, ...more },
  });

export const aWaypoint = (n: number, more = {}) =>
  v.parse(WaypointSchema, {
    ...{
      id: uuid(100 + n),
      title: `Sight ${n}`,
      type: 'view',
      lat: 40.00123 + n / 1e3,
      lng: -77.00045,
      parkId: park.id,
    },
    ...{
      createdAt: new Date(START_MS + n * 60_000).toISOString(),
      photos: [{ id: uuid(200 + n), width: 4, height: 3 }],
      ...more,
    },
  });
