// Reads dates and times as people write them.
import { PlainDateSchema } from '@guide/core/model';
import { addDays, dateIn, DAY_MS, HOUR_MS, instantIn, isPlainDate, MINUTE_MS } from '@guide/core/time';
import * as v from 'valibot';
import { InputFault, quoted } from '../faults';

type DateOrder = 'monthFirst' | 'dayFirst';

export interface TimeSetting {
  timeZone: string;
  /** The moment that `+3d` counts from. Only sample content has one. */
  relativeTo?: number;
  /** How to read 7/4/2027, where the rest of the file shows it. */
  dateOrder?: DateOrder;
}

const UNIT_MS = { m: MINUTE_MS, h: HOUR_MS, d: DAY_MS };
const MONTHS = 'january february march april may june july august september october november december'.split(' ');
const CLOCK =
  /(?:t|,? (?:at )?)(\d{1,2})(?::(\d\d)(?::(\d\d)(?:\.\d+)?)?)? ?(?:([ap])\.?m\.?)? ?(z|utc|[+-]\d\d:?\d\d)?$/;

const twoDigits = (value: number | string) => String(value).padStart(2, '0');

const YEAR_LAST = /^(\d\d?)[-/.](\d\d?)[-/.](\d{4})\b/;

/** A spreadsheet rewrites every date in one order, which any day past the 12th gives away. */
export function dateOrderOf(texts: readonly string[]): DateOrder | undefined {
  const dates = texts.map(text => YEAR_LAST.exec(text)?.map(Number) ?? []);
  const [dayFirst, monthFirst] = [1, 2].map(part => dates.some(date => date[part] > 12));
  return dayFirst === monthFirst ? undefined : dayFirst ? 'dayFirst' : 'monthFirst';
}

function yearMonthDay(text: string, order: DateOrder | undefined): (string | number)[] | undefined {
  const iso = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/.exec(text) ?? /^(\d{4})(\d\d)(\d\d)$/.exec(text);
  if (iso) return iso.slice(1);

  const [whole, first, second, year] = YEAR_LAST.exec(text) ?? [];
  if (whole === text) {
    const known = dateOrderOf([text]) ?? order;
    if (known === 'dayFirst') return [year, second, first];
    if (known || Number(first) === Number(second)) return [year, first, second];
    throw new InputFault(`${quoted(text)} could be month first or day first. Write it year first, as 2027-07-04.`);
  }

  const parts = text.replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /, '').split(/[\s,.-]+/);
  const word = parts.find(part => /^[a-z]{3,}$/.test(part));
  const month = word ? MONTHS.findIndex(name => name.startsWith(word)) + 1 : 0;
  const [day, longYear] = parts.filter(part => part !== word);
  return month && parts.length === 3 ? [longYear, month, parseInt(day, 10)] : undefined;
}

function splitClock(text: string) {
  const match = CLOCK.exec(text);
  // A bare number is a day of the month, not an hour.
  if (!match || !(match[2] || match[4])) return { day: text };
  const [, hours, minutes = '00', seconds = '00', half, offset] = match;
  const hour = half ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : Number(hours);
  if (Number(hours) > (half ? 12 : 23) || Number(minutes) > 59 || Number(seconds) > 59) return { day: text };
  return { day: text.slice(0, match.index), clock: `${twoDigits(hour)}:${minutes}:${seconds}`, offset };
}

export const isRelativeTime = (text: string): boolean => /^(now$|[+-] ?\d+ ?[mhd]\b)/i.test(text);

/** A plain date where only a day is written, and otherwise an instant. */
export function readTime(written: string, { timeZone, relativeTo, dateOrder }: TimeSetting): string {
  const { day, clock, offset } = splitClock(written.toLowerCase().replace(/\s+/g, ' '));
  const unreadable = new InputFault(`${quoted(written)} is not a date or time. Write it as 2027-07-04 14:00.`);
  const iso = (timeMs: number) => new Date(timeMs).toISOString();

  if (isRelativeTime(day)) {
    if (relativeTo === undefined) {
      throw new InputFault(`${quoted(written)} is a relative time, which only sample content may use. Write the date.`);
    }
    const [, amount, unit] = /^([+-]\d{1,4})([mhd])$/.exec(day === 'now' ? '+0m' : day.replaceAll(' ', '')) ?? [];
    if (!unit || (clock && unit !== 'd')) throw unreadable;
    if (!clock) return iso(relativeTo + Number(amount) * UNIT_MS[unit as keyof typeof UNIT_MS]);
    return iso(instantIn(addDays(dateIn(relativeTo, timeZone), Number(amount)), clock, timeZone));
  }

  const date = yearMonthDay(day, dateOrder)?.map(twoDigits).join('-');
  if (!v.is(PlainDateSchema, date) || !/^(19|2\d)/.test(date)) throw unreadable;
  if (!clock) return date;
  const timeMs = offset
    ? Date.parse(`${date}T${clock}${offset.replace(/^(z|utc)$/, 'Z')}`)
    : instantIn(date, clock, timeZone);
  if (Number.isNaN(timeMs)) throw unreadable;
  return iso(timeMs);
}

/** A day as the moment that it starts. */
export const startOf = (time: string, timeZone: string): string =>
  isPlainDate(time) ? new Date(instantIn(time, '00:00', timeZone)).toISOString() : time;

/** A day as the moment that it is over. */
export const endOf = (time: string, timeZone: string): string =>
  startOf(isPlainDate(time) ? addDays(time, 1) : time, timeZone);

export const dayOf = (time: string, timeZone: string): string =>
  isPlainDate(time) ? time : dateIn(Date.parse(time), timeZone);
