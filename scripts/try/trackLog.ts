// Reads the fixes of a GPX or CSV log, one list for each unbroken stretch.
import { readGpx } from '@guide/core/formats';
import type { Fix } from '@guide/core/model';
import { parse } from 'csv-parse/sync';
import { gpxNumber, gpxTime } from '../../core/src/formats/gpxValues';

const COLUMNS = ['t', 'lat', 'lng', 'acc', 'alt', 'speed', 'heading'];
/** For logs that state none: a receiver in the open. */
const ASSUMED_ACCURACY_M = 5;

function gpxStretches(xml: string): Fix[][] {
  const stretches = readGpx(xml).tracks.flatMap(({ points }) => {
    const segments: Fix[][] = [];
    for (const { seg, t, acc, ...place } of points) {
      if (t === null) continue;
      (segments[seg] ??= []).push({
        ...place,
        t,
        acc: acc ?? ASSUMED_ACCURACY_M,
        altAcc: null,
        speed: null,
        heading: null,
      });
    }
    return segments.filter(Boolean);
  });
  if (stretches.length === 0) throw new Error('The log has no track points with times, so it cannot be replayed.');
  return stretches;
}

function csvFixes(text: string): Fix[] {
  const delimiter = /lat"? *([;\t|])/i.exec(text)?.[1] ?? ',';
  const options = { delimiter, record_delimiter: ['\r\n', '\n', '\r'], relax_column_count: true, relax_quotes: true };
  const grid: string[][] = parse(text, { ...options, bom: true, trim: delimiter !== '\t' });
  const namesIn = (cells: string[]) => cells.map(cell => cell.trim().toLowerCase());
  const headerAt = grid.findIndex(cells => namesIn(cells).includes('lat'));
  const headers = headerAt < 0 ? COLUMNS : namesIn(grid[headerAt]);
  const rows = grid
    .map((cells, index) => ({ number: index + 1, cells }))
    .slice(headerAt + 1)
    .filter(({ cells }) => cells.some(Boolean) && !namesIn(cells).includes('lat'));
  const places = COLUMNS.map(column => headers.indexOf(column));
  const missing = COLUMNS.slice(0, 4).filter((_, index) => places[index] < 0);
  if (missing.length > 0)
    throw new Error(`The log has no column for ${missing.join(', ')}. It needs ${COLUMNS.join(',')}.`);

  return rows.map(({ number, cells }) => {
    const cell = (column: string) => (cells[places[COLUMNS.indexOf(column)]] ?? '').trim().replace('\u2212', '-');
    const refuse = (column: string, wanted: string): never => {
      throw new Error(`Row ${number}, ${column}: "${cell(column)}" is not ${wanted}.`);
    };
    const optional = (column: string) =>
      /^(|null|nan|n\/?a)$/i.test(cell(column)) ? null : (gpxNumber(cell(column)) ?? refuse(column, 'a number'));
    const degrees = (column: string, limit: number) => {
      const value = optional(column) ?? NaN;
      return Math.abs(value) <= limit ? value : refuse(column, `from -${limit} to ${limit} degrees`);
    };
    return {
      t: gpxTime(cell('t')) || refuse('t', 'an ISO time such as 2027-07-04T14:00:00Z'),
      lat: degrees('lat', 90),
      lng: degrees('lng', 180),
      acc: optional('acc') ?? refuse('acc', 'an accuracy in metres'),
      alt: optional('alt'),
      altAcc: null,
      speed: optional('speed'),
      heading: optional('heading'),
    };
  });
}

export function fixesInLog(text: string): Fix[][] {
  if (/^\s*</.test(text)) return gpxStretches(text);
  const fixes = csvFixes(text);
  if (fixes.length === 0) throw new Error('The log has no fixes.');
  return [fixes];
}
