import fc from 'fast-check';
import { lastingIds } from './featureIds';

const site = (n, shift = 0, name = '') => ({
  sort: 'campsite',
  name,
  marks: [[-77 + (n % 6) * 0.0002 + shift, 40 + Math.floor(n / 6) * 0.0002]],
});
const idsOf = (sites, known = new Map()) => lastingIds('site', 'a', sites, known);

test('ids are unique, and outlast a new order, a resurvey and the loss of neighbours', () => {
  const numbers = fc.uniqueArray(fc.nat(35), { minLength: 1 });
  const load = numbers.chain(all =>
    fc.tuple(fc.constant(all), fc.shuffledSubarray(all), fc.integer({ min: -50, max: 50 })),
  );
  fc.assert(
    fc.property(load, ([all, kept, microdegrees]) => {
      const first = idsOf(all.map(n => site(n)));
      const known = new Map(first.map((id, at) => [id, site(all[at])]));
      expect(known.size).toBe(all.length);
      expect(
        idsOf(
          kept.map(n => site(n, microdegrees / 1e6)),
          known,
        ),
      ).toEqual(kept.map(n => first[all.indexOf(n)]));
    }),
    { seed: 1 },
  );
});

test("an agency's id holds wherever the feature goes, and a shared one or a twin still gives each its own", () => {
  expect(idsOf([{ ...site(0), agencyId: '7' }])).toEqual(idsOf([{ ...site(30, 0, 'Moved'), agencyId: '7' }]));
  expect(new Set(idsOf([0, 1, 1].map(n => ({ ...site(n), agencyId: '7' })))).size).toBe(3);
});

test("a new campsite does not take its neighbour's id", () => {
  const known = new Map([['old', site(0, 0, '11')]]);
  expect(idsOf([site(1, 0, '12')], known)).not.toContain('old');
});
