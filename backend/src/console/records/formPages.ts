// Shows a record's form, and checks and saves what is posted.
import { GuideError, notFound } from '../../errors';
import { columnsOf, type Cells, type Values } from '../../modules/loading/fields/field';
import { readCells } from '../../modules/loading/fields/readCells';
import { keepUnchanged, writeCells } from '../../modules/loading/fields/writeCells';
import type { Entity, Item } from '../entities/entity';
import { formOf } from '../postedForm';
import { consoleUrl } from '../views/html';
import { redirectWithNotice } from '../views/layout';
import { counted } from '../views/wording';
import { zoneOf, type Pages, type Visit } from '../visit';
import { sendForm, shapeFor, trailsFor } from './formView';
import { deletedMeanwhile, saveSubmission } from './save';
import { EditConflict, mergedForm, parseSnapshot, snapshotOf, valuesOf } from './snapshot';

function showNew(visit: Visit, entity: Entity) {
  const parkId = visit.query.park ?? (visit.parks.length === 1 ? visit.parks[0].id : '');
  return sendForm(visit, entity, { cells: { park_id: parkId, ...entity.starting }, faults: {} });
}

async function showOld(visit: Visit, entity: Entity) {
  const entry = await entity.store.find(visit.context.db, visit.params.id);
  if (!entry) throw notFound(entity.one);
  const cells = snapshotOf(visit, entity, entry.record);
  return sendForm(visit, entity, { cells: { ...cells, opened: JSON.stringify(cells) }, faults: {} }, entry);
}

function afterSaving(visit: Visit, entity: Entity, saved: Item[]) {
  const [record] = saved;
  const what = saved.length > 1 ? counted(saved.length, entity.one) : `“${entity.titleOf(record, visit)}”`;
  // A park's own page leads on to its photos and maps.
  const url =
    entity.section === 'parks'
      ? consoleUrl(`/parks/${record.id}/edit`)
      : consoleUrl(`/${entity.section}`, { park: record.parkId });
  return redirectWithNotice(visit, url, `Saved ${what}.`);
}

async function receive(visit: Visit, entity: Entity) {
  const { context, guide, parks, params, reply } = visit;
  const { cells, uploads } = formOf(visit.request);
  const entry = params.id ? await entity.store.find(context.db, params.id) : null;
  const old = entry?.record;
  const refuse = (status: number, faults: Cells, shown = cells) => {
    reply.status(status);
    return sendForm(visit, entity, { cells: shown, faults }, entry);
  };
  if (params.id && !old) return refuse(409, { '': deletedMeanwhile().message });
  if (old && entity.keepsPark) cells.park_id = old.parkId ?? '';
  if (cells.intent === 'refresh') return refuse(200, {});

  const shape = shapeFor(entity, !old);
  const trails = await trailsFor(visit, shape, cells.park_id);
  const read = readCells(shape, cells, { timeZone: guide.timeZone, now: context.now(), parks, trails });
  if (entity.fileRule?.(!old)?.required && uploads.length === 0) read.faults.file = 'Choose a file.';
  if (Object.keys(read.faults).length > 0) return refuse(400, read.faults);

  const zone = zoneOf(visit, cells.park_id);
  const values: Values = old ? keepUnchanged(shape, read.values, valuesOf(entity, old), zone) : read.values;
  const submission = { visit, values, uploads, old };
  const opened = parseSnapshot(cells.opened);
  try {
    if (entity.submit) return await entity.submit(submission);
    return afterSaving(visit, entity, await saveSubmission(entity, submission, opened));
  } catch (error) {
    if (error instanceof EditConflict) {
      const merged = mergedForm(shape, opened, writeCells(shape, values, zone), error.theirs);
      return refuse(409, merged.faults, merged.cells);
    }
    if (!(error instanceof GuideError) || error.status >= 500) throw error;
    const column = ['file', ...shape.fields.flatMap(columnsOf)].find(name => name === error.field);
    return refuse(error.status, { [column ?? '']: error.message });
  }
}

/** `path` is the form's address: under a record's id, or for a new one. */
export function addFormPages(pages: Pages, entity: Entity, path: string) {
  const isNew = !path.includes(':id');
  pages.get(path, visit => (isNew ? showNew(visit, entity) : showOld(visit, entity)));
  pages.post(path, visit => receive(visit, entity), entity.fileRule?.(isNew)?.bytesMax);
}
