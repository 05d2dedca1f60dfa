import fc from 'fast-check';
import { isWithinSlips, soundOf } from './spelling';

/** The textbook definition, slow and plain. */
function edits(a, b) {
  if (!a || !b) return a.length + b.length;
  const swap = a[0] === b[1] && a[1] === b[0] ? 1 + edits(a.slice(2), b.slice(2)) : Infinity;
  return Math.min(
    Number(a[0] !== b[0]) + edits(a.slice(1), b.slice(1)),
    1 + edits(a.slice(1), b),
    1 + edits(a, b.slice(1)),
    swap,
  );
}

test('slips are counted as edits, to the whole word or to any beginning of it', () => {
  const word = fc.string({ unit: fc.constantFrom(...'abc'), maxLength: 5 });
  fc.assert(
    fc.property(word, word, fc.nat(2), (typed, known, slips) => {
      const beginnings = Array.from({ length: known.length + 1 }, (_, end) => known.slice(0, end));
      expect(isWithinSlips(typed, known, slips)).toBe(edits(typed, known) <= slips);
      expect(isWithinSlips(typed, known, slips, true)).toBe(beginnings.some(start => edits(typed, start) <= slips));
    }),
    { seed: 20270106, numRuns: 1000 },
  );
});

test.each([
  ['suskwehana', 'susquehanna'],
  ['seneka', 'seneca'],
  ['felps', 'phelps'],
])('%s sounds like %s', (typed, name) => expect(soundOf(typed)).toBe(soundOf(name)));
