import { writeCalendar } from './calendar';

const NOW = Date.parse('2027-01-06T12:00:00Z');
const fourth = { id: 'e1', title: 'Fireworks', startsAt: '2027-07-04', endsAt: '2027-07-04', allDay: true };
const unfolded = file => file.replace(/\r\n /g, '').split('\r\n');

test('an all-day entry is a plain date that ends the day after, so no zone can move it', () => {
  expect(unfolded(writeCalendar([fourth], NOW))).toEqual(
    expect.arrayContaining(['DTSTART;VALUE=DATE:20270704', 'DTEND;VALUE=DATE:20270705']),
  );
});

test('a timed entry is written in UTC', () => {
  const entry = { ...fourth, allDay: false, startsAt: '2027-07-04T21:00:00-04:00', endsAt: '2027-07-05T02:30:00Z' };
  expect(unfolded(writeCalendar([entry], NOW))).toEqual(
    expect.arrayContaining(['DTSTART:20270705T010000Z', 'DTEND:20270705T023000Z']),
  );
});

test('text cannot start a line of its own, and long lines fold between characters', () => {
  const file = writeCalendar([{ ...fourth, title: 'a;b,c\\\r\nEND:VEVENT', note: '🌲ñ'.repeat(60) }], NOW);
  expect(unfolded(file)).toContain('SUMMARY:a\\;b\\,c\\\\\\nEND:VEVENT');
  expect(unfolded(Buffer.from(file).toString())).toContain(`DESCRIPTION:${'🌲ñ'.repeat(60)}`);
  expect(Math.max(...file.split('\r\n').map(line => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
});
