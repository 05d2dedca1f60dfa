// Plans the import of parks or facilities from a table.
import { ParkSchema, type FacilityType, type Park } from '@guide/core/model';
import * as v from 'valibot';
import type { Context } from '../../../context';
import { parkIdFor } from '../applying/newParks';
import { allRecords } from '../applying/records';
import { InputFault } from '../faults';
import type { Field, RecordShape, RowSetting } from '../fields/field';
import { FACILITY_SHAPE, PARK_SHAPE } from '../fields/placeShapes';
import { keepUnchanged, writeCells } from '../fields/writeCells';
import { valueKey } from '../files/text';
import { facilitiesFrom, type FacilityDraft } from '../layers/facilities';
import { facilityTypeIn } from '../layers/synonyms';
import { cellsOfRows, readRow, refuseRepeats, type ColumnChoices } from '../tables/readRows';
import type { Table } from '../tables/readTable';
import { emptyPlan, type ImportPlan } from './plan';
import { idsMissingFrom } from './planLayer';

const withId = ({ fields, settle }: RecordShape, id: Field): RecordShape => ({ fields: [id, ...fields], settle });

export const TABLE_SHAPES = {
  parks: withId(PARK_SHAPE, { key: 'id', label: 'Id', type: 'id', aliases: ['park id'] }),
  facilities: withId(FACILITY_SHAPE, { key: 'agencyId', column: 'id', label: 'Id', type: 'line' }),
};

function rowsOf(table: Table, columns: ColumnChoices) {
  if (table.rows.length === 0) throw new InputFault('has no rows under its header.');
  return cellsOfRows(table, columns);
}

/** A row updates the park with its id, or else its name. Columns that were not chosen stay as they are. */
export function planParks(table: Table, columns: ColumnChoices, setting: RowSetting): ImportPlan {
  const shape = TABLE_SHAPES.parks;
  const byId = new Map(setting.parks.map(park => [valueKey(park.id), park]));
  const byName = new Map(setting.parks.map(park => [parkIdFor(park.name.en), park]));
  const named = rowsOf(table, columns).map(row => ({ ...row, slug: parkIdFor(row.cells.name ?? '') }));
  const namesakes = new Map<string, number>();
  for (const { slug } of named) namesakes.set(slug, (namesakes.get(slug) ?? 0) + 1);
  const rows = named.map(({ number, cells, slug }) => {
    // Namesakes in one file are told apart by their ids alone.
    const sameName = cells.id && namesakes.get(slug) !== 1 ? undefined : byName.get(slug);
    const old = cells.id ? (byId.get(valueKey(cells.id)) ?? sameName) : (sameName ?? byId.get(slug));
    const merged = {
      ...(old && writeCells(shape, old, setting.timeZone)),
      ...cells,
      id: old?.id ?? (cells.id || slug),
    };
    const { values } = readRow(shape, { number, cells: merged }, setting);
    const kept = old ? keepUnchanged(shape, values, old, setting.timeZone) : values;
    return { number, park: v.parse(ParkSchema, { updatedAt: new Date(0).toISOString(), ...old, ...kept }) };
  });
  refuseRepeats(rows, ({ park }) => valueKey(park.id));
  return { ...emptyPlan(rows.length), parks: rows.map(({ park }) => park) };
}

export interface FacilityDefaults {
  /** For rows that name none. */
  park?: Park;
  /** For every row, in place of a column. */
  type?: FacilityType;
  replace: boolean;
}

export async function planFacilities(
  context: Context,
  table: Table,
  columns: ColumnChoices,
  setting: RowSetting,
  { park, type, replace }: FacilityDefaults,
) {
  const draftsByPark = new Map<string, FacilityDraft[]>();
  for (const { number, cells } of rowsOf(table, columns)) {
    const filled = {
      ...cells,
      park_id: cells.park_id || (park?.id ?? ''),
      type: type ?? (cells.type && facilityTypeIn(cells.type)),
    };
    const { values } = readRow(TABLE_SHAPES.facilities, { number, cells: filled }, setting);
    const drafts = draftsByPark.get(String(values.parkId)) ?? [];
    drafts.push({ ...values, name: values.name ?? '' } as FacilityDraft);
    draftsByPark.set(String(values.parkId), drafts);
  }

  const plan = emptyPlan(table.rows.length);
  for (const [parkId, drafts] of draftsByPark) {
    const known = await allRecords(context.db, 'facilities', parkId);
    const facilities = facilitiesFrom(drafts, { parkId, known, updatedAt: new Date(0).toISOString() });
    const sameSort = known.filter(old => !type || old.type === type);
    plan.facilities.push(...facilities);
    if (replace) plan.removedFacilityIds.push(...idsMissingFrom(facilities, sameSort));
  }
  return plan;
}
