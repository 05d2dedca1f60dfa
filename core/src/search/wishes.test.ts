import { metresBetween } from '../geo';
import { indexPlaces } from '.';
import { makePark, readLabelled } from './test/labelled';
import { ask, names } from './test/asking';

const THURMONT = { lat: 39.62, lng: -77.41 };
const tag = (value: string) => ({ kind: 'tag', tag: value });
const wishesOf = (text: string) => ask(text).understood.flatMap(({ wishes }) => wishes);
const trailsOf = (text: string) => ask(text).destinations.flatMap(found => (found.kind === 'trail' ? found.trail : []));

test('a phrase becomes chips, and each knows the query without it', () => {
  expect(ask('Easy hike with a waterfall near me').understood).toEqual([
    { wishes: [tag('difficulty:easy')], textWithout: 'hike with a waterfall near me' },
    { wishes: [tag('activity:hiking')], textWithout: 'Easy with a waterfall near me' },
    { wishes: [tag('category:waterfall')], textWithout: 'Easy hike with a near me' },
    { wishes: [{ kind: 'nearMe', radiusM: null }], textWithout: 'Easy hike with a waterfall' },
  ]);
});

test('a misspelt wish is a chip and a reason like any other', () => {
  const { understood, destinations, reasonsFor } = ask('campng near lake');
  const wishes = [tag('activity:camping'), tag('category:lake')];
  expect(understood.flatMap(phrase => phrase.wishes)).toEqual(wishes);
  expect(destinations[0].name.en).toBe('Deep Creek Lake State Park');
  expect(reasonsFor(destinations[0])).toEqual(wishes.map(wish => ({ kind: 'wish', wish })));
});

test('the words of a name make no chips', () => {
  for (const name of ['swallow falls', 'deep creek lake state park', 'canyon loop']) expect(wishesOf(name)).toEqual([]);
});

test.each([
  ['tent', 'camping'],
  ['acampar', 'camping'],
  ['campng', 'camping'],
  ['kayak', 'paddling'],
  ['senderos fáciles', 'easy trails'],
  ['boat rmap', 'boat ramp'],
  ['quiero pescar con mis perros', 'fishing dog friendly'],
])('%s means %s', (typed, meant) => {
  const places = (text: string) =>
    ask(text)
      .destinations.filter(({ kind }) => kind !== 'site')
      .map(({ id }) => id)
      .sort();
  expect(places(typed)).toEqual(places(meant));
  expect(places(typed)).not.toEqual([]);
});

test('parks come before campgrounds, and trails before parks when a trail is asked for', () => {
  expect(
    ask('camping')
      .destinations.map(({ kind }) => kind[0])
      .join(''),
  ).toMatch(/^p+s+$/);
  expect(
    ask('trails')
      .destinations.map(({ kind }) => kind[0])
      .join(''),
  ).toMatch(/^t+p+$/);
});

test('cycling in a park does not open all its trails to bikes', () => {
  expect(
    trailsOf('bike trails patapsco')
      .map(({ name }) => name)
      .sort(),
  ).toEqual(['Cascade Falls Trail', 'Grist Mill Trail']);
});

test.each([
  ['trails under 1 mile', 0, 1609],
  ['senderos de menos de 2,5 km', 0, 2500],
  ['hikes over ten miles', 16_093, Infinity],
  ['2-4 mile hike', 3218, 6438],
  ['5k loop', 3750, 6250],
])('%s lists trails of that length', (text, minM, maxM) => {
  const lengths = trailsOf(text).map(({ lengthM }) => lengthM);
  expect(lengths).not.toEqual([]);
  expect(lengths.filter(lengthM => lengthM < minM || lengthM > maxM)).toEqual([]);
});

test('"or" takes either, and "no" leaves out', () => {
  expect(new Set(trailsOf('easy or hard trails').map(({ difficulty }) => difficulty))).toEqual(
    new Set(['easy', 'hard']),
  );
  expect(names('camping with dogs')).toContain('Rocky Gap State Park');
  expect(names('camping, no dogs')).not.toContain('Rocky Gap State Park');
  expect(names('camping, no dogs')).toContain('Gambrill State Park');
});

test('"near" a town reaches the parks around it', () => {
  const found = names('biking near thurmont');
  expect(found).toContain('Gambrill State Park');
  expect(found).not.toContain('Green Ridge State Forest');
});

describe('towns that no park lists', () => {
  const towns = [
    { name: 'Hagerstown', lat: 39.64, lng: -77.72 },
    { name: 'Frederick', lat: 39.41, lng: -77.41 },
    { name: 'Ocean City', lat: 38.34, lng: -75.08 },
  ];
  const index = indexPlaces({ ...readLabelled('maryland').sources, state: 'Maryland', towns });

  test.each([
    'fishing near hagerstown',
    'fishing in Hagerstown, MD',
    'pesca cerca de hagerstown',
    'fishing near hagers',
  ])('%s gives the fishing parks around it, nearest first', text => {
    const { destinations, ignored } = ask(text, {}, index);
    const parks = destinations.filter(({ kind }) => kind === 'park');
    const awayM = parks.map(park => metresBetween(towns[0], park));
    expect(parks.map(({ name }) => name.en)).toContain('Cunningham Falls State Park');
    expect(parks.every(({ park }) => park.activities.includes('fishing'))).toBe(true);
    expect(Math.max(...awayM)).toBeLessThan(40_000);
    expect([awayM[0], ignored]).toEqual([Math.min(...awayM), []]);
  });

  test('may be made of words that mean something else, and never hide a park of the same name', () => {
    expect(names('camping near ocean city', {}, index)[0]).toBe('Assateague State Park');
    expect(names('fort frederick', {}, index)[0]).toBe('Fort Frederick State Park');
  });

  test.each([
    ['fishing near scranton', ['scranton']],
    ['fishing in wilkes barre', ['wilkes', 'barre']],
  ])('%s gives every fishing park, and says what was left out', (text, words) => {
    expect([names(text), ask(text).ignored]).toEqual([names('fishing'), words]);
  });
});

test('a wish that no park lists is left out of a longer query, and said to be', () => {
  const index = indexPlaces({
    parks: [{ ...makePark('p', 'Pine Flat'), activities: ['camping'] }],
    trails: [],
    facilities: [],
  });
  expect(ask('camping with kids', {}, index)).toMatchObject({ destinations: [{ id: 'p' }], ignored: ['kids'] });
  expect(names('playground', {}, index)).toEqual([]);
});

describe('near me', () => {
  const distances = (...asked: Parameters<typeof ask>) =>
    ask(...asked)
      .destinations.filter(({ kind }) => kind === 'park')
      .map(found => metresBetween(THURMONT, found));

  test.each([
    ['camping', true],
    ['camping near me', false],
    ['acampar cerca de mí', false],
  ])('%s sorts by distance', (text, nearMe) => {
    const found = distances(text, { origin: THURMONT, nearMe });
    expect(found).toHaveLength(distances('camping').length);
    expect(found).toEqual([...found].sort((a, b) => a - b));
  });

  test('a radius leaves out what lies beyond it', () => {
    expect(distances('camping within 30 km', { origin: THURMONT }).sort()).toEqual(
      distances('camping')
        .filter(metres => metres <= 30_000)
        .sort(),
    );
  });

  test('with no position it is still understood, so that the app can ask for one', () => {
    expect(ask('camping near me').nearMe).toBe(true);
    expect(names('camping near me')).toEqual(names('camping'));
  });
});
