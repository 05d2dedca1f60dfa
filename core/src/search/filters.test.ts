import { filterChoices, type Facet, type Tag } from '.';
import { ask, maryland, names } from './test/asking';

test('activities must all be offered, and any one of the regions will do', () => {
  expect(names('', { tags: ['activity:skiing', 'activity:camping'] })).toEqual(['New Germany State Park']);
  expect(names('', { tags: ['activity:swimming', 'category:bay', 'region:Eastern', 'region:Western'] })).toEqual([
    'Assateague State Park',
    'Elk Neck State Park',
  ]);
});

test("trail filters list trails alone, by their park's name too", () => {
  expect(names('', { tags: ['shape:loop', 'use:bike', 'length:short'] })).toEqual(['Red Trail']);
  expect(names('patapsco', { tags: ['difficulty:easy'] })).toEqual(['Grist Mill Trail']);
});

test.each<Facet>(['activity', 'category', 'region', 'amenity', 'length', 'difficulty', 'shape', 'use'])(
  'each count for %s is what choosing it lists',
  facet => {
    const tags: Tag[] = ['amenity:cabins'];
    const choices = filterChoices(maryland, { text: 'lake', tags }, facet);
    expect(choices.some(({ count }) => count > 0)).toBe(true);
    for (const { tag, count } of choices) {
      expect(
        ask('lake', { tags: [...tags, tag] }).destinations.filter(
          ({ kind, trail }) =>
            kind === 'park' || (trail && !['activity', 'category', 'region', 'amenity'].includes(facet)),
        ),
      ).toHaveLength(count);
    }
  },
);

test("a chosen region leaves the other regions' counts as they were", () => {
  expect(filterChoices(maryland, { text: '', tags: ['region:Western'] }, 'region')).toEqual(
    filterChoices(maryland, { text: '' }, 'region'),
  );
});
