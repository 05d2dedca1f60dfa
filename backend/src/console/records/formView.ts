// The page for adding or editing any record.
import { allRecords } from '../../modules/loading/applying/records';
import type { RecordShape } from '../../modules/loading/fields/field';
import { readChanges } from '../changeLog';
import type { Entity, Entry, Item } from '../entities/entity';
import { changeList } from '../views/changeList';
import { actionButton, csrfInput, faultSummary, fileInput, hiddenInput, type FormState } from '../views/controls';
import { fieldInputs } from '../views/fieldInputs';
import { attributes, consoleUrl, html } from '../views/html';
import { sendPage } from '../views/layout';
import { parkOf, type Visit } from '../visit';
import { statusTag } from './listView';

const HISTORY_LENGTH = 5;

export const shapeFor = (entity: Entity, isNew: boolean): RecordShape => (isNew && entity.newShape) || entity.shape;

/** Loaded only for a form that closes trails. */
export const trailsFor = async ({ context }: Visit, shape: RecordShape, parkId: string | undefined) =>
  parkId && shape.fields.some(({ type }) => type === 'trails') ? allRecords(context.db, 'trails', parkId) : [];

function recordActions(visit: Visit, entity: Entity, { record, published }: Entry<Item>) {
  const url = (action: string) => consoleUrl(`/${entity.section}/${record.id}/${action}`);
  return html`${entity.shortcut?.(record, visit)}
    ${published ? actionButton(visit.reply, url('unpublish'), 'Unpublish') : actionButton(visit.reply, url('publish'), 'Publish')}
    <a class="button danger" href="${url('delete')}">Delete</a>`;
}

async function recordHead(visit: Visit, entity: Entity, entry: Entry<Item>) {
  const { record } = entry;
  const picture = entity.pictureOf?.(record);
  const parkName = entity.keepsPark && parkOf(visit, record.parkId)?.name.en;
  return html`${(parkName || !entry.visible) && html`<p class="hint">${parkName} ${statusTag(entry)}</p>`}
  ${picture && html`<img class="picture" src="${picture}?w=800" alt="The present picture" />`}
  ${await entity.panel?.(record, visit)}`;
}

async function history(visit: Visit, { section }: Entity, { id }: Item) {
  const changes = await readChanges(visit.context.db, { limit: HISTORY_LENGTH, record: { section, id } });
  return (
    changes.length > 0 &&
    html`<h2>Last changes</h2>
      ${changeList(visit, changes)}`
  );
}

export async function sendForm(visit: Visit, entity: Entity, state: FormState, entry?: Entry<Item> | null) {
  const isNew = !visit.params.id;
  const shape = shapeFor(entity, isNew);
  const isParkFixed = !isNew && entity.keepsPark;
  const fields = shape.fields.filter(({ type }) => type !== 'park' || !isParkFixed);
  const mapParkId = entity.section === 'parks' ? visit.params.id : undefined;
  const scene = { ...state, visit, mapParkId, trails: await trailsFor(visit, shape, state.cells.park_id) };
  const fileRule = entity.fileRule?.(isNew);

  const form = html`<form
    ${attributes({ method: 'post', class: 'card', enctype: fileRule && 'multipart/form-data', 'data-guarded': true })}
  >
    ${csrfInput(visit.reply)} ${!isNew && hiddenInput('opened', state.cells.opened)}
    ${isParkFixed && hiddenInput('park_id', state.cells.park_id)} ${fieldInputs(scene, fields)}
    ${fileRule && fileInput(state, fileRule)}
    <div class="row">
      <button class="primary">${entity.submitLabel ?? 'Save'}</button>
      <a class="button" href="${consoleUrl(`/${entity.section}`)}">Cancel</a>
    </div>
  </form>`;

  if (!entry) return sendPage(visit, `${isNew ? 'New' : 'Deleted'} ${entity.one}`, [faultSummary(state), form]);
  const body = [
    faultSummary(state),
    await recordHead(visit, entity, entry),
    form,
    await history(visit, entity, entry.record),
  ];
  return sendPage(visit, entity.titleOf(entry.record, visit), body, recordActions(visit, entity, entry));
}
