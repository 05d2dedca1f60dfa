import { readablePhone, typedPhoneToE164 } from '.';

test.each([
  '2025550123',
  ' (202) 555-0123 ',
  '1.202.555.0123',
  '+1 202 555 0123',
  'tel:+1-202-555-0123',
  '202–555–0123',
  '２０２５５５０１２３',
  // As pasted from a contacts app, with its direction marks and unbreakable spacing.
  '\u202d+1\u00a0(202)\u202f555\u20110123\u202c',
])('%j is stored in E.164', typed => expect(typedPhoneToE164(typed)).toBe('+12025550123'));

test.each(['', '911', '555-0123', '202 555 01234', '202 555 0123 x4', 'Ana', '202 555 0123 or 202 555 0124'])(
  '%j cannot be texted',
  typed => expect(typedPhoneToE164(typed)).toBeNull(),
);

test.each(['+12025550123', '+525512345678', '+34612345678'])('%s reads back from how it is shown', number => {
  expect(typedPhoneToE164(readablePhone(number))).toBe(number);
});
