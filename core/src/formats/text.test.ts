import fc from 'fast-check';
import { safeFileName } from './text';

test.each([
  ['Loop 7/4 10:30?', 'Loop-7-4-10-30.gpx'],
  ['..', 'park-guide.gpx'],
  ['NUL', 'park-guide.gpx'],
  ['=1+1', '1-1.gpx'],
  ['Cañón Verde', 'Cañón-Verde.gpx'],
  ['🌲'.repeat(80), `${'🌲'.repeat(60)}.gpx`],
])('%s is saved as %s', (title, name) => expect(safeFileName(title, 'gpx')).toBe(name));

test('any title gives a name that file systems and file URLs accept', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 120 }), title => {
      const name = safeFileName(title, 'gpx');
      expect(name).toMatch(/^[^/\\:?*"<>|.%#\s]+\.gpx$/);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
      expect(decodeURIComponent(encodeURIComponent(name))).toBe(name);
    }),
    { seed: 7 },
  );
});
