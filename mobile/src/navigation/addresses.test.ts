import fc from 'fast-check';
import { pathOf, screenAt, stateFor } from './addresses';

test('shared links name their screens', () => {
  expect(screenAt('/park/elk-neck?utm_source=mail')).toEqual({ name: 'Park', params: { parkId: 'elk-neck' } });
  expect(screenAt('/trail/t-1/')).toEqual({ name: 'Trail', params: { trailId: 't-1' } });
  expect(screenAt('/')).toEqual({ name: 'Home' });
  expect(pathOf(stateFor({ name: 'Event', params: { eventId: 'owl-walk' } }))).toBe('/event/owl-walk');
});

test('a path that cannot be read opens nothing', () => {
  expect(['/park', '/nowhere/1', '/park/%E0%A4%A'].map(screenAt)).toEqual([null, null, null]);
});

test('any text survives the trip through a path', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), name => {
      const screen = { name: 'Compass', params: { name, lat: '39.5', lng: '-77.1' } };
      expect(screenAt(pathOf(stateFor(screen)))).toEqual(screen);
    }),
    { seed: 3 },
  );
});
