// The editor's choices for an import: their first guesses, and the plan that follows from them.
import { FACILITY_TYPES } from '@guide/core/model';
import { badInput } from '../../errors';
import { columnOf, type Cells } from '../../modules/loading/fields/field';
import { nameKey } from '../../modules/loading/files/text';
import { attributeNamesOf, type GisFeature, type GisLayer } from '../../modules/loading/gis/features';
import type { ImportPlan } from '../../modules/loading/importing/plan';
import { planLayer } from '../../modules/loading/importing/planLayer';
import { planFacilities, planParks, TABLE_SHAPES } from '../../modules/loading/importing/planTable';
import {
  LAYER_NAMES,
  suitsLayer,
  type LayerName,
  type LayerSource,
  type SourceRole,
} from '../../modules/loading/layers/source';
import { guessColumns } from '../../modules/loading/tables/readRows';
import type { Table } from '../../modules/loading/tables/readTable';
import { parkOf, type Visit } from '../visit';
import type { ImportFile } from './uploadedFile';

export const ROLES_OF: Record<LayerName, SourceRole[]> = {
  trails: ['name', 'id', 'difficulty', 'uses', 'blaze'],
  roads: ['name', 'id', 'uses'],
  facilities: ['typeFrom', 'name', 'id'],
  boundary: [],
  water: [],
};

export const FILTERS = [
  { key: 'where', rule: 'where', label: 'Keep only by' },
  { key: 'where2', rule: 'where', label: 'And also only by' },
  { key: 'except', rule: 'except', label: 'Leave out by' },
] as const;

/** An id is never guessed: row numbers such as OBJECTID change with each export. */
const GUESSES: Record<SourceRole, string[]> = {
  name: ['name', 'trailname', 'sitename', 'title'],
  id: [],
  difficulty: ['difficulty'],
  uses: ['uses'],
  blaze: ['blaze'],
  typeFrom: ['type'],
};

/** Ticked values are posted behind this mark, so that a blank one is not lost. */
export const VALUE_MARK = '=';

export const tickedValues = (cells: Cells, key: string): string[] =>
  (cells[`${key}_values`] ?? '')
    .split('\n')
    .filter(line => line.startsWith(VALUE_MARK))
    .map(line => line.slice(VALUE_MARK.length));

export const featuresOf = (layers: GisLayer[], cells: Cells): GisFeature[] =>
  (layers[Number(cells.layer)] ?? layers[0]).features;

/** The layers that the features' shapes suit, the likeliest first. */
export function layersSuiting(features: readonly GisFeature[]): LayerName[] {
  const areAllAreas = features.every(({ points, lines }) => points.length + lines.length === 0);
  const order: readonly LayerName[] = areAllAreas ? ['boundary', 'water', 'facilities'] : LAYER_NAMES;
  return order.filter(layer => features.some(feature => suitsLayer(feature, layer)));
}

export const tableTargetOf = (cells: Cells) => (cells.target === 'facilities' ? 'facilities' : 'parks');

/** What has been posted stands, a blank too; the rest is guessed. */
export function withGuesses(file: ImportFile, posted: Cells): Cells {
  if ('table' in file) {
    const target = tableTargetOf({ target: posted.target ?? (posted.park_id ? 'facilities' : 'parks') });
    const guessed = Object.entries(guessColumns(TABLE_SHAPES[target].fields, file.table.headers));
    return {
      ...Object.fromEntries(guessed.map(([column, header]) => [`column_${column}`, header ?? ''])),
      ...posted,
      target,
    };
  }
  const features = featuresOf(file.layers, posted);
  const [names, suited] = [attributeNamesOf(features), layersSuiting(features)];
  const cells: Cells = { ...posted, target: suited.find(layer => layer === posted.target) ?? suited[0] ?? 'trails' };
  for (const [role, guesses] of Object.entries(GUESSES)) {
    const key = `from_${role}`;
    if (cells[key] !== '' && !names.includes(cells[key]))
      cells[key] = names.find(name => guesses.includes(nameKey(name))) ?? '';
  }
  for (const { key } of FILTERS) {
    const present = new Set(
      names.includes(cells[key]) ? features.map(({ attributes }) => attributes.get(cells[key]) ?? '') : [],
    );
    // Ticks that were made under another attribute no longer apply.
    const ticked =
      cells[`${key}_of`] === cells[key] ? tickedValues(cells, key).filter(value => present.has(value)) : [];
    cells[`${key}_values`] = ticked.map(value => VALUE_MARK + value).join('\n');
  }
  return cells;
}

const fixedTypeOf = (cells: Cells) => FACILITY_TYPES.find(type => type === cells.type);

function sourceOf(file: ImportFile, layer: LayerName, cells: Cells): LayerSource {
  const source: LayerSource = {
    file: file.name,
    name: '',
    type: layer === 'facilities' ? fixedTypeOf(cells) : undefined,
  };
  for (const role of ROLES_OF[layer]) source[role] = cells[`from_${role}`];
  for (const { key, rule } of FILTERS) {
    const values = tickedValues(cells, key);
    const earlier = source[rule]?.[cells[key]];
    if (values.length > 0)
      source[rule] = { ...source[rule], [cells[key]]: earlier?.filter(value => values.includes(value)) ?? values };
  }
  if (layer === 'facilities' && !source.type && !source.typeFrom)
    throw badInput('Choose a type, or the attribute that holds it.');
  return source;
}

function planTable(visit: Visit, table: Table, cells: Cells) {
  const target = tableTargetOf(cells);
  const columns = Object.fromEntries(
    Object.entries(cells).flatMap(([key, header]) =>
      key.startsWith('column_') ? [[key.slice('column_'.length), header]] : [],
    ),
  );
  const [park, type] = [parkOf(visit, cells.park_id), fixedTypeOf(cells)];
  const given: Record<string, unknown> = target === 'facilities' ? { park_id: park, type } : {};
  const missing = TABLE_SHAPES[target].fields.find(
    field => field.required && !columns[columnOf(field)] && !given[columnOf(field)],
  );
  if (missing) throw badInput(`Choose where “${missing.label}” comes from.`);

  const setting = { timeZone: visit.guide.timeZone, parks: visit.parks };
  if (target === 'parks') return planParks(table, columns, setting);
  return planFacilities(visit.context, table, columns, setting, { park, type, replace: !!cells.replace });
}

export async function planImport(visit: Visit, file: ImportFile, cells: Cells): Promise<ImportPlan> {
  if ('table' in file) return planTable(visit, file.table, cells);
  const park = parkOf(visit, cells.park_id);
  if (!park) throw badInput('Choose the park.');
  const layer = cells.target as LayerName;
  const source = sourceOf(file, layer, cells);
  return planLayer(visit.context, featuresOf(file.layers, cells), { park, layer, source, replace: !!cells.replace });
}
