// One description of a field serves a table's column and a console form's input alike.
import type { Park, Trail } from '@guide/core/model';
import type { TimeSetting } from './times';

export type FieldType =
  | { type: 'id' | 'title' | 'line' | 'paragraphs' | 'flag' | 'degrees' | 'time' }
  | { type: 'phone' | 'email' | 'url' | 'zone' | 'park' | 'trails' | 'path' }
  | { type: 'number'; min: number; max: number; whole?: boolean }
  /** A `choice` is one of the list, a `code` may be anything else too, and `codes` are several such. */
  | { type: 'choice' | 'code' | 'codes'; choices: readonly string[] };

export type Field = FieldType & {
  /** The record's property. */
  key: string;
  label: string;
  hint?: string;
  required?: boolean;
  /** Holds `{en, es}`, from its own column and one ending in `_es`. */
  bilingual?: boolean;
  /** The column's name, where that is not the key in snake case. */
  column?: string;
  /** Other headers that people give the column. */
  aliases?: readonly string[];
};

/** Text by column: a row of a table, or a posted form. */
export type Cells = Record<string, string>;
/** What is wrong, by column. */
export type CellFaults = Record<string, string>;
export type Values = Record<string, unknown>;

/** What a row is checked against. */
export interface RowSetting extends TimeSetting {
  parks: readonly Park[];
  /** When a form was posted. */
  now?: number;
  /** The trails that a closure may name. */
  trails?: readonly Trail[];
  /** Trail ids by the id that the agency's own file gives them. */
  trailIdsOf?: (parkId: string, agencyId: string) => string[];
}

export interface RecordShape {
  fields: readonly Field[];
  /** Rules that span fields. It may complete `values`, and returns what is wrong. */
  settle?: (values: Values, setting: RowSetting & { park?: Park }) => CellFaults | undefined;
}

export const columnOf = (field: Field): string =>
  field.column ?? field.key.replace(/[A-Z]/g, capital => `_${capital.toLowerCase()}`);

export const columnsOf = (field: Field): string[] =>
  field.bilingual ? [columnOf(field), `${columnOf(field)}_es`] : [columnOf(field)];
