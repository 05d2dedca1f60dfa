import fc from 'fast-check';
import { indexInSteps, indexPlaces, QUERY_LENGTH_MAX } from '.';
import { ask, indexOfNames, maryland, names } from './test/asking';
import { makePark, makeSite, makeTrail, missesOf, readLabelled } from './test/labelled';

const SEEDED = { seed: 20270106, numRuns: 300 };
const parkNames = readLabelled('maryland').sources.parks.map(({ name }) => name.en);

test.each(['maryland', 'west'])('the right place comes first for 98%% of the %s queries', set => {
  const { sources, queries } = readLabelled(set);
  const index = indexPlaces(sources);
  const missed = missesOf(queries, query => names(query, {}, index)[0]);
  expect(missed.slice(Math.floor(queries.length * 0.02))).toEqual([]);
});

describe('names', () => {
  const index = indexOfNames(
    'Cañón Verde',
    "Saint Mary's",
    'Mount Pine',
    'Hickory',
    'Pine Grove',
    'Marysville',
    'Hicks Run',
  );

  test.each([
    ['canon', 'Cañón Verde'],
    ['CAÑÓN', 'Cañón Verde'],
    ['cañón'.normalize('NFD'), 'Cañón Verde'],
    ['st marys', "Saint Mary's"],
    ['St. Mary’s', "Saint Mary's"],
    ['mt pine', 'Mount Pine'],
    ['mtpine', 'Mount Pine'],
    ['hickry', 'Hickory'],
  ])('%s finds %s first', (query, name) => expect(names(query, {}, index)[0]).toBe(name));

  test('every name finds itself first: as written, reversed, run together and in capitals', () => {
    for (const name of parkNames) {
      const forms = [name, name.split(' ').reverse().join(' '), name.replace(/ /g, ''), name.toUpperCase()];
      expect(forms.map(form => names(form)[0])).toEqual(forms.map(() => name));
    }
  });

  test.each(['park', 'trail', 'site'])('a %s whose name reads like a request is still found by it', kind => {
    const awkward =
      `Great Falls, Ten Mile Creek, 7 Mile Beach, Long Lake, Point No Point, No Dogs Ridge, Lake of the Woods, Top of the World
      Hard Labor Creek, Camp Hero, Near Point, Close Cove, Easy Pass, Best Day, The Gorge, Sin Nombre, La Playa, Horse Canyon Falls
      Lake Maryland, Mile Rock, Nearby Pond, Beach to Bay, Look See, Route 66, Lake 22, Three Mile`
        .split(/,|\n/)
        .map(name => name.trim());
    const { parks, trails, facilities } = readLabelled('maryland').sources;
    awkward.forEach((name, at) => {
      if (kind === 'park') parks.push(makePark(`a${at}`, `${name} State Park`));
      else if (kind === 'trail') trails.push(makeTrail(`a${at}`, `${name} Trail`, parks[0]));
      else facilities.push(makeSite(`a${at}`, name, parks[0], 'other'));
    });
    const crowded = indexPlaces({ parks, trails, facilities, state: 'MD' });
    expect(awkward.map(name => names(name, {}, crowded)[0]?.replace(/ (State Park|Trail)$/, ''))).toEqual(awkward);
  });

  test('one slip anywhere in a full name is forgiven', () => {
    const letter = fc.constantFrom('', ...'aeiklnrstx');
    fc.assert(
      fc.property(fc.constantFrom(...parkNames), fc.nat(), letter, fc.boolean(), (name, seed, slip, replaces) => {
        const at = seed % name.length;
        expect(names(name.slice(0, at) + slip + name.slice(replaces ? at + 1 : at)).slice(0, 3)).toContain(name);
      }),
      SEEDED,
    );
  });

  test('a place stays in the list at every keystroke of its name', () => {
    for (const name of parkNames) {
      const lost = Array.from(name, (_, end) => name.slice(0, end + 1)).filter(typed => !names(typed).includes(name));
      expect(lost).toEqual([]);
    }
  });

  test('a name outranks a mention, and each says why it matched', () => {
    const outcome = ask('herrington');
    expect(outcome.destinations.map(found => [found.name.en, outcome.reasonsFor(found)])).toEqual([
      ['Herrington Manor State Park', [{ kind: 'name' }]],
      ['Deep Creek Lake State Park', [{ kind: 'mention', word: 'herrington' }]],
    ]);
    const misspelt = ask('gambril sate park');
    expect(misspelt.reasonsFor(misspelt.destinations[0])).toContainEqual({ kind: 'spelling' });
  });

  test("the state's name may be added, and one stray word is set aside and reported", () => {
    expect(ask('rocks maryland')).toMatchObject({
      ignored: [],
      destinations: [{ name: { en: 'Rocks State Park' } }, {}, {}],
    });
    expect(ask('Gambrill Skiing')).toMatchObject({
      ignored: ['Skiing'],
      destinations: [{ name: { en: 'Gambrill State Park' } }],
    });
  });

  test.each(['MD', 'Maryland'])('a guide for %s takes the state in either form', state => {
    const inState = indexPlaces({ ...readLabelled('maryland').sources, state });
    for (const typed of ['md', 'maryland'])
      expect(names(`camping in western ${typed}`, {}, inState)).toEqual(names('western camping'));
  });

  test("a park's name and a kind of site find that site, and no other", () => {
    const park = makePark('p', 'Heron Lake');
    const facilities = [
      makeSite('v', 'Heron Overlook', park, 'viewpoint'),
      makeSite('c', 'Lakeview', park, 'campground'),
    ];
    expect(names('heron lake campground', {}, indexPlaces({ parks: [park], trails: [], facilities }))).toEqual([
      'Heron Lake',
      'Lakeview',
    ]);
  });

  test("a park's name picks between trails of one name", () => {
    expect(ask('red trail calvert').destinations.map(({ park }) => park.name.en)).toEqual([
      'Calvert Cliffs State Park',
    ]);
  });
});

describe('odd input', () => {
  test.each(['pizza', 'lake tahoe', 'mount rainier', 'hello world', '🌲', '(((', 'constructor', '__proto__'])(
    '%s finds nothing',
    query => expect(names(query)).toEqual([]),
  );

  test('a blank query lists every park by name', () => {
    expect(names('  ')).toHaveLength(maryland.parkCount);
    expect(names('', {}, indexOfNames('Zion', 'Águila', 'Bay'))).toEqual(['Águila', 'Bay', 'Zion']);
  });

  test.each(['', 'the', 'near me', 'camping'])('"%s" finds nothing before any park has arrived', query => {
    expect(names(query, {}, indexOfNames())).toEqual([]);
    expect(names(query, { tags: ['shape:loop'] }, indexOfNames())).toEqual([]);
  });

  test('a query past the limit finds nothing', () => {
    expect(names('rocks'.padEnd(QUERY_LENGTH_MAX))).toContain('Rocks State Park');
    expect(names('rocks'.padEnd(QUERY_LENGTH_MAX + 1))).toEqual([]);
  });

  test('any text gives each place at most once, with a reason for it', () => {
    const word = fc.oneof(
      fc.string({ unit: 'grapheme', maxLength: 6 }),
      fc.constantFrom(...'no near me or 3 miles easy lake trail of falls oakland to sin'.split(' ')),
    );
    fc.assert(
      fc.property(fc.array(word, { maxLength: 6 }), words => {
        const { destinations, reasonsFor, understood } = ask(words.join(' '), { origin: { lat: 39, lng: -77 } });
        expect(new Set(destinations).size).toBe(destinations.length);
        const hasWish = understood.some(({ wishes }) => wishes[0].kind !== 'nearMe');
        if (hasWish && destinations.length > 0) expect(reasonsFor(destinations[0])).not.toEqual([]);
      }),
      SEEDED,
    );
  });
});

describe('the index', () => {
  const park = makePark('p', 'Otter Point', { activities: ['Kayaking', 'Disc Golf'], region: 'Eastern Shore' });
  const index = indexPlaces({
    parks: [park],
    trails: [makeTrail('t', 'Orphan Trail', makePark('gone', 'Gone'))],
    facilities: [makeSite('c', '', park, 'campground'), makeSite('s', 'B12', park, 'campsite')],
  });

  test.each(['disc golf', 'golf', 'canoe', 'shore', 'este', 'acampar'])(
    "%s finds a park by the agency's own codes and facilities",
    query => expect(names(query, {}, index)).toEqual(['Otter Point']),
  );

  test('a numbered campsite is found by its number alone', () => {
    expect(names('site b12', {}, index)).toEqual(['B12']);
    expect(names('campsite', {}, index)).toEqual(['Otter Point']);
  });

  test('a trail whose park is not published is left out', () => expect(names('orphan', {}, index)).toEqual([]));

  test('is built in steps that stay small however many trails there are', () => {
    const trails = Array.from({ length: 2000 }, (_, at) => makeTrail(`t${at}`, `Trail ${at}`, park));
    const shares = [...indexInSteps({ parks: [park], trails, facilities: [] })];
    expect(Math.max(...shares.slice(1).map((share, at) => share - shares[at]))).toBeLessThan(0.02);
    expect(shares[shares.length - 1]).toBe(1);
  });
});
