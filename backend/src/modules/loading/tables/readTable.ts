// Reads CSV and Excel files as staff really save them, into a header and rows of text.
import { parse } from 'csv-parse/sync';
import { messageOf } from '../../../errors';
import { InputFault, quoted } from '../faults';
import { isZip, unzipped } from '../files/archive';
import { nameKey, oneLine, tidy, utf8Text } from '../files/text';
import { MEGABYTE, TABLE_ROWS_MAX } from '../limits';

export interface TableRow {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
}

export interface Table {
  headers: string[];
  rows: TableRow[];
}

const DELIMITERS = [',', ';', '\t', '|'];
/** How far down a title block may push the header. */
const HEADER_ROWS_MAX = 25;
const WORKBOOK_BYTES_MAX = 50 * MEGABYTE;

/** The row most like a header: it has the most known names, then the most words. */
function findHeader(grid: string[][], known: ReadonlySet<string>) {
  let best = { index: -1, score: 0 };
  grid.slice(0, HEADER_ROWS_MAX).forEach((cells, index) => {
    const words = cells.filter(cell => /\p{L}/u.test(cell));
    const score = new Set(words.map(nameKey).filter(key => known.has(key))).size * 1000 + words.length;
    if (score > best.score) best = { index, score };
  });
  return best;
}

function csvGrid(text: string, delimiter: string, to?: number): string[][] {
  const options = { delimiter, to, record_delimiter: ['\r\n', '\n', '\r'], relax_column_count: true };
  // Spaces before a quote and quotes inside a cell are both common, and the parser cannot allow both at once.
  try {
    return parse(text, { ...options, trim: delimiter !== '\t' });
  } catch {
    return parse(text, { ...options, ltrim: delimiter !== '\t', relax_quotes: true });
  }
}

function readCsv(bytes: Uint8Array, known: ReadonlySet<string>): string[][] {
  const text = utf8Text(bytes);
  const scores = DELIMITERS.map(delimiter => {
    try {
      return findHeader(csvGrid(text, delimiter, HEADER_ROWS_MAX), known).score;
    } catch {
      return 0;
    }
  });
  try {
    return csvGrid(text, DELIMITERS[scores.indexOf(Math.max(...scores))], TABLE_ROWS_MAX + HEADER_ROWS_MAX + 1);
  } catch (error) {
    throw new InputFault(`is not valid CSV (${messageOf(error)}). Check its quotation marks.`);
  }
}

function excelText(value: unknown): string {
  if (!(value instanceof Date)) return String(value ?? '');
  // Excel's times have no zone, and its fractions of a day miss the second by a hair.
  const wallClock = new Date(Math.round(value.getTime() / 1000) * 1000).toISOString();
  return wallClock.slice(0, 19).replace('T00:00:00', '');
}

async function readWorkbook(bytes: Uint8Array, known: ReadonlySet<string>): Promise<string[][]> {
  const parts = unzipped(bytes, /./, WORKBOOK_BYTES_MAX);
  if (!parts.has('xl/workbook.xml')) throw new InputFault('is not an Excel workbook. Save it as .xlsx or CSV.');
  const { default: readSheets } = await import('read-excel-file/node');
  const sheets = await readSheets(Buffer.from(bytes)).catch(error => {
    throw new InputFault(`cannot be read as an Excel workbook (${messageOf(error)}). Save it as CSV.`);
  });
  const grids = sheets.map(({ data }) => data.map(row => row.map(excelText)));
  const scores = grids.map(grid => findHeader(grid, known).score);
  return grids[scores.indexOf(Math.max(...scores))] ?? [];
}

const isOldWorkbook = (bytes: Uint8Array) => bytes[0] === 0xd0 && bytes[1] === 0xcf && bytes[2] === 0x11;

/** `knownHeaders` help to tell the header from a title, and the right sheet from the rest. */
export async function readTable(bytes: Uint8Array, knownHeaders: readonly string[]): Promise<Table> {
  if (isOldWorkbook(bytes)) throw new InputFault('is an old or locked Excel workbook. Save it as .xlsx or CSV.');
  const known = new Set(knownHeaders.map(nameKey));
  const grid = isZip(bytes) ? await readWorkbook(bytes, known) : readCsv(bytes, known);
  const { index } = findHeader(grid, known);
  if (index < 0) throw new InputFault('has no header row. Put the names of the columns in its first row.');
  if (grid.length - index - 1 > TABLE_ROWS_MAX) {
    throw new InputFault(`has more than ${TABLE_ROWS_MAX.toLocaleString('en-US')} rows. Split it.`);
  }

  const headers = grid[index].map(oneLine);
  const twice = headers.find(
    (name, at) => known.has(nameKey(name)) && headers.map(nameKey).indexOf(nameKey(name)) < at,
  );
  if (twice) throw new InputFault(`has two columns named ${quoted(twice)}. Remove or rename one.`);

  const rows = grid
    .map((cells, at) => ({ number: at + 1, cells: cells.map(tidy) }))
    .slice(index + 1)
    .filter(({ cells }) => cells.some(Boolean) && !headers.every((name, at) => name === (cells[at] ?? '')));
  const spilling = rows.find(({ cells }) => cells.slice(headers.length).some(Boolean));
  if (spilling) {
    throw new InputFault(
      `row ${spilling.number}: has more cells than the header has columns. Put quotation marks round any cell that holds the separator.`,
    );
  }
  return { headers, rows };
}
