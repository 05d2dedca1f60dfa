// A record as the text of its form. Comparing two tells what an edit changed, and whether someone else got there first.
import {
  columnOf,
  columnsOf,
  type CellFaults,
  type Cells,
  type RecordShape,
  type Values,
} from '../../modules/loading/fields/field';
import { writeCells } from '../../modules/loading/fields/writeCells';
import type { FieldChange } from '../changeLog';
import type { Entity, Item } from '../entities/entity';
import type { FormState } from '../views/controls';
import { zoneOf, type Visit } from '../visit';

export const valuesOf = (entity: Entity, record: Item): Values => entity.valuesOf?.(record) ?? { ...record };

export const snapshotOf = (visit: Visit, entity: Entity, record: Item): Cells => ({
  ...writeCells(entity.shape, valuesOf(entity, record), zoneOf(visit, record.parkId)),
  file: entity.pictureOf?.(record) ?? '',
});

/** A long list of points or ids tells a reader nothing. */
function readable(shape: RecordShape, column: string, text = ''): string {
  const type = shape.fields.find(field => columnOf(field) === column)?.type;
  if (text && type === 'path') return `${text.split('\n').length} points`;
  if (text && type === 'trails') return `${text.split(';').length} segments`;
  return text;
}

function labelFor(shape: RecordShape, column: string): string {
  const field = shape.fields.find(candidate => columnsOf(candidate).includes(column));
  return field ? field.label + (column === columnOf(field) ? '' : ' (Spanish)') : 'Picture';
}

const differing = (before: Cells, after: Cells) =>
  Object.keys(after).filter(column => before[column] !== after[column]);

export const changesBetween = (shape: RecordShape, before: Cells, after: Cells): FieldChange[] =>
  differing(before, after).map(column => [
    labelFor(shape, column),
    readable(shape, column, before[column]),
    readable(shape, column, after[column]),
  ]);

export function parseSnapshot(text: string | undefined): Cells {
  try {
    return { ...JSON.parse(text ?? '') };
  } catch {
    return {};
  }
}

export class EditConflict extends Error {
  constructor(readonly theirs: Cells) {
    super('The record changed after its form was opened');
  }
}

export function expectSnapshot(opened: Cells, current: Cells): void {
  if (differing(opened, current).length > 0) throw new EditConflict(current);
}

/** The form again, with the other editor's changes in it. Where both changed a field, mine stands beside theirs. */
export function mergedForm(shape: RecordShape, opened: Cells, mine: Cells, theirs: Cells): FormState {
  const cells: Cells = { ...mine, opened: JSON.stringify(theirs) };
  const faults: CellFaults = {};
  const changed = differing(opened, theirs);
  for (const column of changed) {
    if (mine[column] === opened[column]) cells[column] = theirs[column];
    else if (mine[column] !== theirs[column] && column !== 'file') {
      faults[column] = `The other editor saved: ${readable(shape, column, theirs[column]) || '(blank)'}`;
    }
  }
  const labels = changed.map(column => labelFor(shape, column)).join(', ');
  faults[''] =
    `Nothing was saved, because someone else changed this record after you opened it (${labels}). Their changes and yours are both below. Check them and save again.`;
  return { cells, faults };
}
