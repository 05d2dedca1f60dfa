import * as v from 'valibot';
import { AdvisorySchema, ParkEventSchema, ParkSchema, TripSchema, TripStopSchema } from '../model';
import { clockIn } from '../time';
import { buildNetwork } from '../trails';
import { at, segment } from '../trails/test/sampleNetworks';
import * as trips from '.';

const uuid = n => `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`;
const published = { updatedAt: '2027-01-01T00:00:00Z' };
const stop = (n, more = {}) =>
  v.parse(TripStopSchema, { id: uuid(n), day: 0, parkId: 'park', kind: 'facility', name: `${n}`, ...more });
const trip = (more = {}) =>
  v.parse(TripSchema, {
    id: uuid(0),
    name: 'Trip',
    parkIds: ['park'],
    startDate: '2027-11-06',
    endDate: '2027-11-07',
    ...more,
  });
const advisory = more =>
  v.parse(AdvisorySchema, {
    ...published,
    id: 'a',
    parkId: 'park',
    severity: 'warning',
    title: { en: 'Closed' },
    ...more,
  });
const order = ({ stops }) => stops.map(({ name, day }) => `${day}:${name}`).join(' ');
const NEW_YORK = 'America/New_York';

describe('editing', () => {
  const three = trip({ stops: [stop(1), stop(2), stop(3, { day: 1 })] });

  test('a stop moves within its day, then across days, and no further', () => {
    const later = from => trips.withStopMoved(from, uuid(1), 1);
    const steps = [later(three), later(later(three)), later(later(later(later(three))))];
    expect(steps.map(order)).toEqual(['0:2 0:1 1:3', '0:2 1:1 1:3', '0:2 1:3 1:1']);
  });

  test('saving a stop again replaces it, and a new park joins the trip', () => {
    expect(order(trips.withStop(three, stop(1, { name: 'x' })))).toBe('0:x 0:2 1:3');
    expect(order(trips.withStop(three, stop(1, { day: 9 })))).toBe('0:2 1:3 1:1');
    expect(trips.withStop(three, stop(4, { parkId: 'other' })).parkIds).toEqual(['park', 'other']);
  });

  test('shortening a trip loses no stop', () => {
    expect(order(trips.withDates(three, '2027-12-01', '2027-12-01'))).toBe('0:1 0:2 0:3');
  });

  test('a copy keeps the plan but not the booking, the events or the ticks', () => {
    const original = trip({
      stops: [stop(1), stop(2, { kind: 'event' })],
      booking: { campsite: '4' },
      packing: { packed: ['water'] },
    });
    let n = 50;
    const copy = trips.copyOfTrip(original, 'Again', '2027-12-31', () => uuid(n++));
    expect(copy).toMatchObject({
      id: uuid(50),
      endDate: '2028-01-01',
      booking: { campsite: '' },
      packing: { packed: [] },
    });
    expect(copy.stops).toEqual([stop(51, { name: '1' })]);
  });

  test.each([
    ['2027-01-06', '2027-01-09', '2027-01-10'],
    ['2027-01-09', '2027-01-09', '2027-01-10'],
    ['2027-01-10', '2027-01-10', '2027-01-10'],
  ])('the weekend from %s', (today, startDate, endDate) =>
    expect(trips.weekendFrom(today)).toEqual({ startDate, endDate }),
  );

  test.each([{ endDate: '2027-11-05' }, { endDate: '2028-11-07' }, { backBy: '24:00' }, { parkIds: [...'abcdef'] }])(
    'a trip with %j is refused',
    fault => expect(() => trip(fault)).toThrow(/must/),
  );
});

describe('packing', () => {
  const ids = each => trips.packingListOf(each).map(item => item.id);

  test('follows the activities, season and nights', () => {
    const activities = ['camping', 'hiking'];
    const winter = ids(trip({ activities, startDate: '2027-01-09', endDate: '2027-01-10' }));
    const summerDay = ids(trip({ activities, startDate: '2027-07-04', endDate: '2027-07-04' }));
    const telling = ['tent', 'iceGrips', 'toiletries', 'sunscreen', 'headlamp'];
    expect(winter.filter(id => telling.includes(id)).sort()).toEqual(['headlamp', 'iceGrips', 'tent', 'toiletries']);
    expect(summerDay.filter(id => telling.includes(id)).sort()).toEqual(['headlamp', 'sunscreen']);
  });

  test("keeps the visitor's changes when the plan changes", () => {
    let mine = trips.withOwnItem(trip({ activities: ['swimming'] }), uuid(7), 'Teddy');
    mine = trips.withoutItem(trips.withItemPacked(mine, 'towel', true), 'snacks');
    const changed = { ...mine, activities: [] };
    expect(['towel', uuid(7), 'swimsuit', 'snacks'].map(id => ids(changed).includes(id))).toEqual([
      true,
      true,
      false,
      false,
    ]);
    expect(trips.packingProgressOf(changed)).toEqual({ packed: 1, total: ids(changed).length });
  });
});

describe("a day's plan", () => {
  const park = v.parse(ParkSchema, { ...published, id: 'park', name: { en: 'Park' }, ...at(0, 0) });
  const segments = [
    segment('short', [
      [0, 0],
      [2000, 0],
    ]),
    segment('long', [
      [0, 0],
      [0, 500],
      [2000, 500],
      [2000, 0],
    ]),
  ];
  const setting = {
    parks: [park],
    networks: new Map([['park', buildNetwork(segments)]]),
    advisories: [],
    timeZone: NEW_YORK,
    nowMs: 0,
  };
  const walk = { kind: 'walk', points: [at(0, 0), at(2000, 0)], thereAndBack: true };
  const weekend = trip({ stops: [stop(1, walk), stop(2, { ...walk, day: 1, time: '16:00' })] });
  const clock = ms => clockIn(ms, NEW_YORK);

  test('the latest start moves with the clocks when daylight saving ends', () => {
    const days = [0, 1].map(day => trips.planDay(weekend, day, setting));
    expect(days.map(({ date, sun, startByMs }) => `${date} ${clock(sun!.sunsetMs)} ${clock(startByMs)}`)).toEqual([
      '2027-11-06 18:00 16:30',
      '2027-11-07 16:59 15:25',
    ]);
    expect(days.map(({ stops }) => stops[0].startsLate)).toEqual([false, true]);
  });

  test('a closure reroutes only the day that it touches, on the park’s calendar', () => {
    const advisories = [advisory({ startsAt: '2027-11-07T04:00:00Z', closedTrailIds: ['short'] })];
    const metres = timeZone =>
      [0, 1].map(day => Math.round(trips.planDay(weekend, day, { ...setting, advisories, timeZone }).distanceM));
    expect(metres(NEW_YORK)[0]).toBe(4000);
    expect(metres('Pacific/Honolulu')[0]).not.toBe(4000);
    expect(metres(NEW_YORK)[1]).not.toBe(4000);
  });

  test('stops are joined by trail, by car or not at all', () => {
    const places = [
      { points: [at(0, 0)] },
      { kind: 'event' },
      { points: [at(1000, 0)] },
      { points: [at(2000, 0)], byCar: true },
      { points: [at(9000, 0)] },
    ];
    const plan = trips.planDay(trip({ pace: 'relaxed', stops: places.map((place, i) => stop(i, place)) }), 0, setting);
    expect(plan.stops.map(({ leg }) => leg?.by)).toEqual([undefined, undefined, 'trail', 'car', 'noTrail']);
    expect(plan.minutes).toBeCloseTo(20);
  });

  test('a trail becomes a walk along itself and back, even with a shorter way between its ends', () => {
    const network = setting.networks.get('park')!;
    expect(trips.routeOfWalk(network, trips.walkOfTrail(network, [segments[1]]))?.distanceM).toBeCloseTo(6000, 0);
  });
});

test('events count by the day in the park, and all-day ones by their date alone', () => {
  const event = (id, startsAt, endsAt) =>
    v.parse(ParkEventSchema, {
      ...published,
      id,
      parkId: 'park',
      title: { en: id },
      startsAt,
      endsAt,
      allDay: startsAt.length === 10,
    });
  const events = [
    event('late', '2027-11-08T04:00:00Z', '2027-11-08T04:30:00Z'),
    event('eve', '2027-11-06T02:00:00Z', '2027-11-06T04:00:00Z'),
    event('fair', '2027-11-07', '2027-11-07'),
  ];
  const during = timeZone => trips.eventsDuring(events, trip(), timeZone).map(({ id }) => id);
  expect([during(NEW_YORK), during('Europe/Madrid')]).toEqual([
    ['fair', 'late'],
    ['eve', 'fair'],
  ]);
});

test('a campsite is found however its number is written, and never guessed', () => {
  const site = (name, east) => ({
    ...published,
    id: name,
    parkId: 'park',
    type: 'campsite' as const,
    name,
    ...at(east, 0),
  });
  const sites = [site('42', 1), site('B-07', 2), site('5', 3), site('5', 4), site('', 5)];
  const find = campsite => trips.campsitePlaceOf(trip({ booking: { campsite } }), sites);
  expect(['Site #042', 'b7', '5', '', '420'].map(find)).toEqual([at(1, 0), at(2, 0), null, null, null]);
});
