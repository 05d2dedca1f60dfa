import fc from 'fast-check';
import * as v from 'valibot';
import { NOTE_MAX, VisitEditsSchema } from '../model';
import { joinEdits } from './edits';

const someEdits = fc.record({
  title: fc.constantFrom(null, 'First snow', 'With Ana'),
  note: fc.oneof(fc.string(), fc.string({ minLength: NOTE_MAX, maxLength: NOTE_MAX })),
  leftOutIds: fc.array(fc.uuid()),
});

test('joining two recaps loses no word or choice, and gives one that can be backed up', () => {
  fc.assert(
    fc.property(someEdits, someEdits, (first, second) => {
      const joined = v.parse(VisitEditsSchema, joinEdits(first, second));
      for (const { title, note, leftOutIds } of [first, second]) {
        expect(`${joined.title} ${joined.note}`).toContain(title ?? '');
        expect(joined.note).toContain(note);
        expect(joined.leftOutIds).toEqual(expect.arrayContaining(leftOutIds));
      }
      expect(joinEdits(first, first)).toMatchObject({ title: first.title, note: first.note });
    }),
    { seed: 7 },
  );
});
