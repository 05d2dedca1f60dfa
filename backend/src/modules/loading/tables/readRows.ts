// Matches a table's headers to fields, and reads its rows.
import { InputFault } from '../faults';
import {
  columnOf,
  columnsOf,
  type Cells,
  type Field,
  type RecordShape,
  type RowSetting,
  type Values,
} from '../fields/field';
import { readCells } from '../fields/readCells';
import { nameKey } from '../files/text';
import type { Table } from './readTable';

/** The table's header for each of our columns. */
export type ColumnChoices = Record<string, string | undefined>;

export interface ReadRow {
  number: number;
  cells: Cells;
  values: Values;
}

const namesFor = (field: Field, column: string) =>
  column === columnOf(field)
    ? [column, field.label, ...(field.bilingual ? [`${column}_en`] : []), ...(field.aliases ?? [])]
    : [column, `${columnOf(field)} spanish`];

export const headersKnownTo = (fields: readonly Field[]): string[] =>
  fields.flatMap(field => columnsOf(field).flatMap(column => namesFor(field, column)));

export function guessColumns(fields: readonly Field[], headers: readonly string[]): ColumnChoices {
  const headerFor = (names: string[]) =>
    names.map(name => headers.find(header => nameKey(header) === nameKey(name))).find(Boolean);
  return Object.fromEntries(
    fields.flatMap(field => columnsOf(field).map(column => [column, headerFor(namesFor(field, column))])),
  );
}

export const cellsOfRows = (table: Table, choices: ColumnChoices): Omit<ReadRow, 'values'>[] => {
  const places = Object.entries(choices)
    .map(([column, header]) => [column, header ? table.headers.indexOf(header) : -1] as const)
    .filter(([, at]) => at >= 0);
  return table.rows.map(({ number, cells }) => ({
    number,
    cells: Object.fromEntries(places.map(([column, at]) => [column, cells[at] ?? ''])),
  }));
};

export function readRow(shape: RecordShape, { number, cells }: Omit<ReadRow, 'values'>, setting: RowSetting): ReadRow {
  const { values, faults } = readCells(shape, cells, setting);
  const [fault] = Object.entries(faults);
  if (fault) throw new InputFault(`row ${number}, ${fault[0]}: ${fault[1]}`);
  return { number, cells, values };
}

export function requireColumns(fields: readonly Field[], table: Table, choices: ColumnChoices): void {
  const missing = fields.filter(field => field.required && !choices[columnOf(field)]).map(columnOf);
  if (missing.length > 0) {
    throw new InputFault(`has no column for ${missing.join(', ')}. Its columns are ${table.headers.join(', ')}.`);
  }
}

/** Two rows for one record would leave only the last, and nobody would know. */
export function refuseRepeats<Row extends { number: number }>(rows: readonly Row[], idOf: (row: Row) => string): void {
  const firstRows = new Map<string, number>();
  for (const row of rows) {
    const first = firstRows.get(idOf(row));
    if (first) throw new InputFault(`row ${row.number}: repeats row ${first}. Remove one, or give each its own id.`);
    firstRows.set(idOf(row), row.number);
  }
}
