import { dateOrderOf, readTime } from './times';

const setting = { timeZone: 'America/New_York', relativeTo: Date.parse('2027-03-13T17:00:00Z') };

test.each([
  ['2027-07-04', '2027-07-04'],
  ['July 4, 2027', '2027-07-04'],
  ['4-Jul-2027', '2027-07-04'],
  ['7/14/2027', '2027-07-14'],
  ['2027-07-04 14:00', '2027-07-04T18:00:00.000Z'],
  ['2027-07-04\n14:00', '2027-07-04T18:00:00.000Z'],
  ['Sunday, July 4, 2027 at 2 PM', '2027-07-04T18:00:00.000Z'],
  ['2027-01-04 12:30 am', '2027-01-04T05:30:00.000Z'],
  ['2027-07-04T14:00:00-07:00', '2027-07-04T21:00:00.000Z'],
  ['2027-07-04T14:00:00.000Z', '2027-07-04T14:00:00.000Z'],
  ['now', '2027-03-13T17:00:00.000Z'],
  ['-20m', '2027-03-13T16:40:00.000Z'],
  ['+1d 09:00', '2027-03-14T13:00:00.000Z'],
])('%s is %s', (written, time) => expect(readTime(written, setting)).toBe(time));

test.each([
  ['7/4/2027', 'month first or day first'],
  ['2027-02-30', 'is not a date'],
  ['2027-07-04 25:00', 'is not a date'],
  ['46572', 'is not a date'],
  ['14:00', 'is not a date'],
])('%s is refused', (written, message) => expect(() => readTime(written, setting)).toThrow(message));

test.each([
  [['7/14/2027 9:00', '1/2/2027'], '2027-07-04'],
  [['14.07.2027'], '2027-04-07'],
])('beside %s, 7/4/2027 is %s', (others, date) => {
  expect(readTime('7/4/2027', { ...setting, dateOrder: dateOrderOf(others) })).toBe(date);
});

test('only sample content may use relative times', () => {
  expect(() => readTime('+3d', { timeZone: 'UTC' })).toThrow('only sample content');
});
