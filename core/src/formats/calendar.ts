// Writes an iCalendar file (RFC 5545). The libraries that do so call `crypto`, which Hermes lacks.
import { strToU8 } from 'fflate';
import type { LatLng } from '../model';
import { addDays } from '../time';
import { writableText } from './text';

export const CALENDAR_MIME = 'text/calendar';

export interface CalendarEntry {
  /** The same on every export, so that a calendar updates the entry and does not double it. */
  id: string;
  title: string;
  /** Instants, or plain dates for an all-day entry, its last day included. */
  startsAt: string;
  endsAt: string;
  allDay: boolean;
  note?: string;
  /** The place in words. */
  location?: string;
  place?: LatLng;
}

const LINE_BYTES_MAX = 75;

const escaped = (text: string) =>
  writableText(text)
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\r\n?|\n/g, '\\n');

const utcStamp = (timeMs: number) => new Date(timeMs).toISOString().replace(/[-:]|\.\d+/g, '');
const dayStamp = (date: string) => date.replace(/-/g, '');

/** Breaks between characters, never inside one. */
function folded(line: string): string {
  let result = '';
  let used = 0;
  for (const character of line) {
    const size = character < '\u0080' ? 1 : strToU8(character).length;
    if (used + size > LINE_BYTES_MAX) {
      result += '\r\n ';
      used = 1;
    }
    result += character;
    used += size;
  }
  return result;
}

function entryLines({ id, title, startsAt, endsAt, allDay, note, location, place }: CalendarEntry, nowMs: number) {
  // Plain dates have no zone, so the day is the same in every calendar. The end is the day after the last.
  const span = allDay
    ? [`DTSTART;VALUE=DATE:${dayStamp(startsAt)}`, `DTEND;VALUE=DATE:${dayStamp(addDays(endsAt, 1))}`]
    : [`DTSTART:${utcStamp(Date.parse(startsAt))}`, `DTEND:${utcStamp(Date.parse(endsAt))}`];
  return [
    'BEGIN:VEVENT',
    `UID:${escaped(id)}@state-park-guide`,
    `DTSTAMP:${utcStamp(nowMs)}`,
    ...span,
    `SUMMARY:${escaped(title)}`,
    ...(note ? [`DESCRIPTION:${escaped(note)}`] : []),
    ...(location ? [`LOCATION:${escaped(location)}`] : []),
    ...(place ? [`GEO:${place.lat.toFixed(5)};${place.lng.toFixed(5)}`] : []),
    'END:VEVENT',
  ];
}

export function writeCalendar(entries: readonly CalendarEntry[], nowMs: number): string {
  const lines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//State Park Outdoor Guide//EN',
    ...entries.flatMap(entry => entryLines(entry, nowMs)),
    'END:VCALENDAR',
  ];
  return lines.map(line => `${folded(line)}\r\n`).join('');
}
