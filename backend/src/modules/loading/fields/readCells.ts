// Turns a row of text into a record's values, by its fields.
import { IdSchema, TitleSchema, type Park } from '@guide/core/model';
import * as v from 'valibot';
import { InputFault, quoted } from '../faults';
import { oneLine, tidy, valueKey } from '../files/text';
import {
  columnsOf,
  type CellFaults,
  type Cells,
  type Field,
  type RecordShape,
  type RowSetting,
  type Values,
} from './field';
import { readTime } from './times';
import * as read from './values';

const LINE_MAX = 300;
const PARAGRAPHS_MAX = 10_000;

type Setting = RowSetting & { park?: Park };

function checked(schema: v.GenericSchema<string>, text: string): string {
  const result = v.safeParse(schema, text);
  if (!result.success) throw new InputFault(`${result.issues[0].message}.`);
  return result.output;
}

const limited = (text: string, max: number) =>
  checked(v.pipe(v.string(), v.maxLength(max, `must be at most ${max} characters`)), text);

const parkNamed = (text: string, parks: readonly Park[]) =>
  parks.find(park => park.id === text) ??
  parks.find(park => [park.id, park.name.en].some(name => valueKey(name) === valueKey(text)));

function closedTrailIds(text: string, { park, trails = [], trailIdsOf }: Setting): string[] {
  if (!park) throw new InputFault('needs the park that the trails are in.');
  const inPark = trails.filter(trail => trail.parkId === park.id);
  const ids = read.readList(text).flatMap(name => {
    const named = inPark.filter(trail => trail.id === name || valueKey(trail.name) === valueKey(name));
    const found = named.length > 0 ? named.map(trail => trail.id) : (trailIdsOf?.(park.id, name) ?? []);
    if (found.length === 0) throw new InputFault(`${park.name.en} has no trail named ${quoted(name)}.`);
    return found;
  });
  return [...new Set(ids)];
}

function readValue(field: Field, text: string, setting: Setting): unknown {
  switch (field.type) {
    case 'id':
      return checked(IdSchema, text);
    case 'title':
      return checked(TitleSchema, oneLine(text));
    case 'line':
      return limited(oneLine(text), LINE_MAX);
    case 'paragraphs':
      return limited(text, PARAGRAPHS_MAX);
    case 'flag':
      return read.readFlag(text);
    case 'degrees':
      return read.readDegrees(text);
    case 'path':
      return read.readPath(text);
    case 'number': {
      const value = read.readNumber(text, field.min, field.max);
      if (field.whole && !Number.isInteger(value)) throw new InputFault('must be a whole number.');
      return value;
    }
    case 'time':
      return readTime(text, setting);
    case 'phone':
      return read.readPhone(text);
    case 'email':
      return read.readEmail(text);
    case 'url':
      return read.readWebAddress(text);
    case 'zone':
      return read.readTimeZone(text);
    case 'choice':
      return read.readChoice(text, field.choices);
    case 'code':
      return read.readCode(checked(TitleSchema, text), field.choices);
    case 'codes':
      return read.readCodes(limited(text, PARAGRAPHS_MAX), field.choices);
    case 'park':
      if (!setting.park) throw new InputFault(`there is no park ${quoted(text)}.`);
      return setting.park.id;
    case 'trails':
      return closedTrailIds(text, setting);
  }
}

/** A blank cell gives `undefined`, which the record's schema turns into its default. */
export function readCells(
  shape: RecordShape,
  cells: Cells,
  rowSetting: RowSetting,
): { values: Values; faults: CellFaults } {
  const park = cells.park_id ? parkNamed(tidy(cells.park_id), rowSetting.parks) : undefined;
  const setting = { ...rowSetting, park, timeZone: park?.timeZone || rowSetting.timeZone };
  const values: Values = {};
  const faults: CellFaults = {};

  for (const field of shape.fields) {
    const [first, spanish] = columnsOf(field).map((column, index) => {
      const text = tidy(cells[column] ?? '');
      try {
        if (text) return readValue(field, text, setting);
        if (field.required && index === 0) faults[column] = 'must not be blank.';
      } catch (error) {
        if (!(error instanceof InputFault)) throw error;
        faults[column] = error.message;
      }
      return undefined;
    });
    values[field.key] = field.bilingual ? { en: first ?? '', es: spanish ?? '' } : first;
  }
  if (Object.keys(faults).length > 0) return { values, faults };
  return { values, faults: shape.settle?.(values, setting) ?? {} };
}
