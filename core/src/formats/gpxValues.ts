// Numbers and times as GPX files really spell them.
import { LAST_MS } from '../model';

/** Null for anything that is no number. Some apps write their language's decimal comma. */
export function gpxNumber(text: string | undefined): number | null {
  if (text === undefined || text.trim() === '') return null;
  const plain = Number(text);
  const value = Number.isNaN(plain) ? Number(text.replace(',', '.')) : plain;
  return Number.isFinite(value) ? value : null;
}

const ISO_TIME = /^(\d{4}-\d\d-\d\d)(?:[T ](\d\d:\d\d)(:\d\d)?(?:[.,](\d+))? ?(?:Z|UTC|([+-]\d\d):?(\d\d)?)?)?$/i;

/**
 * Milliseconds since 1970, or NaN where the text is no ISO time. GPX times are UTC even with no Z.
 * Loggers with no clock write a year up to 1970, which gives null.
 */
export function gpxTime(text: string): number | null {
  if (text === '') return null;
  const found = ISO_TIME.exec(text);
  if (!found) return NaN;
  const [, date, clock = '00:00', seconds = ':00', fraction = '', zoneHours, zoneMinutes = '00'] = found;
  const zone = zoneHours ? `${zoneHours}:${zoneMinutes}` : 'Z';
  const time = Date.parse(`${date}T${clock}${seconds}.${fraction.padEnd(3, '0').slice(0, 3)}${zone}`);
  if (time > LAST_MS) return NaN;
  return time <= 0 ? null : time;
}
