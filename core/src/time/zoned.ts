// Calendar days and wall-clock times in a park's zone, which may not be the phone's.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const formats = new Map<string, Intl.DateTimeFormat>();

/** What a wall clock in the zone shows, as if it were UTC. Hermes has no Temporal, and iOS's has no reliable formatToParts. */
function wallClockMs(timeMs: number, timeZone: string): number {
  let format = formats.get(timeZone);
  if (!format) {
    format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    });
    formats.set(timeZone, format);
  }
  const [month, day, year, hour, minute, second] = (format.format(timeMs).match(/\d+/g) ?? []).map(Number);
  return Date.UTC(year, month - 1, day, hour % 24, minute, second);
}

const offsetMs = (timeMs: number, timeZone: string) => wallClockMs(timeMs, timeZone) - Math.floor(timeMs / 1000) * 1000;

/** A day as YYYY-MM-DD, as against a moment. */
export const isPlainDate = (time: string | number): boolean => typeof time === 'string' && time.length === 10;

/** The day, as YYYY-MM-DD. */
export const dateIn = (timeMs: number, timeZone: string): string =>
  new Date(wallClockMs(timeMs, timeZone)).toISOString().slice(0, 10);

/** The time of day, as HH:MM. */
export const clockIn = (timeMs: number, timeZone: string): string =>
  new Date(wallClockMs(timeMs, timeZone)).toISOString().slice(11, 16);

/** The moment at which the zone's clocks show this. A repeated time is the first; a skipped one moves forward. */
export function instantIn(date: string, clock: string, timeZone: string): number {
  const wall = Date.parse(`${date}T${clock}Z`);
  const before = wall - offsetMs(wall - DAY_MS, timeZone);
  const after = wall - offsetMs(wall + DAY_MS, timeZone);
  return wallClockMs(before, timeZone) !== wall && wallClockMs(after, timeZone) === wall ? after : before;
}

export const addDays = (date: string, days: number): string =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

export const daysFrom = (from: string, to: string): number => Math.round((Date.parse(to) - Date.parse(from)) / DAY_MS);
