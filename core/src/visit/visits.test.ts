import fc from 'fast-check';
import { dateIn } from '../time';
import { aTrack, aWaypoint, steps, uuid } from './test/outing';
import { dayOf, gatherVisits, totalsOf } from './visits';

const gather = records => gatherVisits({ tracks: [], waypoints: [], trips: [], ...records }, () => 'America/New_York');
const track = (n, more) => aTrack(steps(1, 11), { id: uuid(n), ...more });

test("a visit is one park's day by the park's clock, newest first", () => {
  const visits = gather({
    tracks: [
      track(1, {}),
      track(2, { startedAt: '2027-01-10T04:59:00Z' }),
      track(3, { startedAt: '2027-01-10T05:00:00Z' }),
    ],
    waypoints: [aWaypoint(1), aWaypoint(2, { parkId: 'otter' })],
  });
  expect(visits.map(({ id, tracks, waypoints }) => [id, tracks.length, waypoints.length])).toEqual([
    ['2027-01-10_heron', 1, 0],
    ['2027-01-09_otter', 0, 1],
    ['2027-01-09_heron', 2, 1],
  ]);
  expect(totalsOf(visits)).toMatchObject({ elapsedS: 300, photos: 2, parkIds: ['heron', 'otter'] });
});

test('a trip gathers its days, and falls apart into them once deleted', () => {
  const trip = { id: uuid(9) };
  const tracks = [track(1, { tripId: trip.id }), track(2, { tripId: trip.id, startedAt: '2027-01-11T15:00:00Z' })];
  expect(gather({ tracks, trips: [trip] })).toMatchObject([
    { id: trip.id, startDate: '2027-01-09', endDate: '2027-01-11' },
  ]);
  expect(gather({ tracks })).toHaveLength(2);
});

test('a photo stays with its walk past midnight and outside the boundary', () => {
  const late = aWaypoint(1, { trackId: uuid(1), parkId: null, createdAt: '2027-01-10T06:00:00Z' });
  expect(gather({ tracks: [track(1, {})], waypoints: [late] })).toMatchObject([{ waypoints: [late] }]);
});

test("a friend's file and an unfinished recording are no visits", () => {
  const tracks = [track(1, { imported: true }), track(2, { state: 'recording' })];
  expect(gather({ tracks, waypoints: [aWaypoint(1, { placedBy: 'file' })] })).toEqual([]);
});

test('the quick day agrees with the exact one', () => {
  const zones = fc.constantFrom('America/New_York', 'Pacific/Honolulu', 'America/Santiago', 'Asia/Kathmandu');
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 800 * 96 }), zones, (quarters, zone) => {
      const time = Date.UTC(2027, 0, 1) + quarters * 900_000;
      expect(dayOf(new Date(time).toISOString(), zone)).toBe(dateIn(time, zone));
    }),
    { seed: 7, numRuns: 1000 },
  );
});
