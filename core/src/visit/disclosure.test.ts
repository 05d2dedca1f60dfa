import fc from 'fast-check';
import * as v from 'valibot';
import { finish } from '../formats';
import { metresBetween } from '../geo';
import { TrailSchema } from '../model';
import { buildNetwork } from '../trails';
import { disclosing } from './disclosure';
import { namingTrails } from './outline';
import { aTrack, aWaypoint, park, steps } from './test/outing';

const disclose = (records, choices = {}) =>
  finish(
    disclosing(
      { tracks: [], waypoints: [], ...records },
      { limit: 'exact', trimEnds: true, ...choices },
      { parks: [park] },
    ),
  );

describe('sights', () => {
  const waypoints = [
    aWaypoint(1, { title: 'Z first view' }),
    aWaypoint(2, { title: 'Orchid', type: 'plant' }),
    aWaypoint(3, { title: 'Den', privacy: 'hidden' }),
    aWaypoint(4, { title: 'A last view' }),
  ];
  const told = limit =>
    disclose({ waypoints }, { limit }).sights.map(({ title, parkId, place }) => [title, parkId, !!place]);

  test('pinned ones keep their order and the rest follow by title', () => {
    expect(told('exact')).toEqual([
      ['Z first view', 'heron', true],
      ['A last view', 'heron', true],
      ['Den', null, false],
      ['Orchid', 'heron', false],
    ]);
  });

  test('a limit tightens every choice and loosens none', () => {
    expect(told('park').map(sight => sight.slice(1))).toEqual([
      ['heron', false],
      [null, false],
      ['heron', false],
      ['heron', false],
    ]);
  });

  test('a hidden share keeps its figures but has no route and no park', () => {
    const shown = disclose({ tracks: [aTrack(steps(1, 101))], waypoints }, { limit: 'hidden' });
    expect(shown).toMatchObject({ tracks: [], outline: [], heights: [], parkIds: [], figures: { elapsedS: 1000 } });
  });
});

describe('stops', () => {
  const tracks = [aTrack([...steps(1, 20), ...steps(20, 40, { seg: 1 }), ...steps(80, 90, { seg: 2 })])];

  test('are told when every photo is pinned', () => {
    expect(disclose({ tracks, waypoints: [aWaypoint(1)] }).tracks[0].points).toEqual(tracks[0].points);
  });

  test('leave no time, pause or repeated point beside an unpinned photo, while a real gap stays a gap', () => {
    const { points } = disclose({ tracks, waypoints: [aWaypoint(1, { type: 'plant' })] }).tracks[0];
    const unbroken = [aTrack([...steps(1, 40), ...steps(80, 90, { seg: 1 })])];
    expect(points).toEqual(
      disclose({ tracks: unbroken, waypoints: [aWaypoint(1, { type: 'plant' })] }).tracks[0].points,
    );
    expect(new Set(points.map(({ t, seg }) => `${t} ${seg}`))).toEqual(new Set(['null 0', 'null 1']));
  });
});

describe('detours', () => {
  /** Due east from step 50, 8.5 m a step. */
  const aside = n => ({ ...steps(50, 50)[0], lng: -77 + n / 1e4 });
  const spur = length => Array.from({ length: 2 * length - 1 }, (_, i) => aside(length - Math.abs(length - 1 - i)));
  const plantAt = ({ lat, lng }, more = {}) => [aWaypoint(1, { type: 'plant', lat, lng, ...more })];
  const walkWith = length => [aTrack([...steps(1, 50), ...spur(length), ...steps(50, 100)])];

  test('to a plant leave no point off the trail, however long they are', () => {
    fc.assert(
      fc.property(fc.integer({ min: 3, max: 33 }), length => {
        const shown = disclose({ tracks: walkWith(length), waypoints: plantAt(aside(length)) });
        const { points } = shown.tracks[0];
        expect(shown.detoursWithheld).toBe(true);
        expect(Math.max(...points.map(({ lng }) => lng))).toBeLessThanOrEqual(aside(1).lng);
        expect(points.length).toBeGreaterThan(94);
      }),
      { seed: 7 },
    );
  });

  test('a long walk there and back stops well short of the plant', () => {
    const [tip] = steps(200, 200);
    const { points } = disclose({ tracks: [aTrack([...steps(1, 200), ...steps(199, 1)])], waypoints: plantAt(tip) })
      .tracks[0];
    expect(Math.min(...points.map(point => metresBetween(point, tip)))).toBeGreaterThan(280);
    expect(points.length).toBeGreaterThan(280);
  });

  test.each([1, 200])('a track that starts or ends at the plant stops well short of it (step %d)', step => {
    const [end] = steps(step, step);
    const records = { tracks: [aTrack(steps(1, 200))], waypoints: plantAt(end) };
    const shown = disclose(records, { trimEnds: false });
    expect(shown.detoursWithheld).toBe(true);
    expect(Math.min(...shown.tracks[0].points.map(point => metresBetween(point, end)))).toBeGreaterThan(200);
    expect(shown.tracks[0].points.length).toBeGreaterThan(150);
  });

  test('stay when the place is told, or the plant is only passed', () => {
    for (const waypoints of [plantAt(aside(20), { privacy: 'exact' }), plantAt(steps(20, 20)[0])]) {
      const shown = disclose({ tracks: walkWith(20), waypoints });
      expect(shown.detoursWithheld).toBe(false);
      expect(Math.max(...shown.tracks[0].points.map(({ lng }) => lng))).toBeCloseTo(aside(20).lng, 6);
    }
  });
});

describe('trimming', () => {
  test('leaves a track inside a park whole', () => {
    expect(disclose({ tracks: [aTrack(steps(1, 100))] })).toMatchObject({
      hasPrivateEnds: false,
      tracks: [{ points: steps(1, 100) }],
    });
  });

  test('cuts only the end that is outside, counts only what is left, and can be switched off', () => {
    const tracks = [aTrack(steps(-20, 200))];
    const {
      tracks: [{ points }],
      figures,
    } = disclose({ tracks });
    expect(points.at(-1)).toEqual(tracks[0].points.at(-1));
    expect(points[0].lat).toBeGreaterThan(39.998 + 0.0018);
    expect(figures!.distanceM).toBeCloseTo(metresBetween(points[0], points.at(-1)!));
    expect(disclose({ tracks }, { trimEnds: false })).toMatchObject({
      hasPrivateEnds: true,
      tracks: [{ points: tracks[0].points }],
    });
  });

  test('takes a park’s own car park beyond its boundary as public, but not a house down the road', () => {
    const tracks = [aTrack(steps(-20, 200))];
    const withLotAt = (step: number) =>
      finish(
        disclosing(
          { tracks, waypoints: [] },
          { limit: 'exact', trimEnds: true },
          { parks: [park], sites: steps(step, step) },
        ),
      );
    expect(withLotAt(-19)).toMatchObject({ hasPrivateEnds: false, tracks: [{ points: tracks[0].points }] });
    expect(withLotAt(-10).hasPrivateEnds).toBe(true);
  });

  test('shares nothing of a stroll that never leaves the block', () => {
    expect(disclose({ tracks: [aTrack(steps(-30, -20))] })).toMatchObject({
      tracks: [],
      figures: null,
      hasPrivateEnds: true,
    });
  });

  test('keeps 200 m from the door on every pass, and draws no line across the cut', () => {
    const points = [...steps(-100, 100), ...steps(100, -300), ...steps(-300, -100)];
    fc.assert(
      fc.property(fc.uuid(), id => {
        const shown = disclose({ tracks: [aTrack(points, { id })] }).tracks[0].points;
        const fromDoorM = shown.map(point => metresBetween(point, points[0]));
        expect(Math.min(...fromDoorM)).toBeGreaterThan(200);
        expect(Math.min(...fromDoorM)).toBeLessThan(365);
        expect(new Set(shown.map(point => point.seg)).size).toBe(2);
      }),
      { seed: 7, numRuns: 40 },
    );
  });
});

test('names the trails followed, and not one that was only crossed', () => {
  const trail = (name, coordinates) =>
    v.parse(TrailSchema, {
      ...park,
      id: name,
      name,
      parkId: park.id,
      lengthM: 1,
      difficulty: 'easy',
      geometry: { type: 'LineString', coordinates },
    });
  const network = buildNetwork([
    trail('Ridge', [
      [-77.0001, 40.005],
      [-77.0001, 40.01],
    ]),
    trail('Creek', [
      [-77.0001, 40],
      [-77.0001, 40.005],
    ]),
    trail('Across', [
      [-77.01, 40.003],
      [-76.99, 40.003],
    ]),
  ]);
  expect(finish(namingTrails(steps(1, 100), [network]))).toEqual(['Creek', 'Ridge']);
});
