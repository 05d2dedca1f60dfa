// Publishing, unpublishing and deleting any record, and ending an advisory.
import type { Advisory } from '@guide/core/model';
import { notFound } from '../../errors';
import { editContent, type ContentEdit } from '../../modules/content';
import { logChange } from '../changeLog';
import type { Entity, Entry, Item } from '../entities/entity';
import { advisories, isInForce } from '../entities/notices';
import { actionButton } from '../views/controls';
import { consoleUrl, html } from '../views/html';
import { redirectWithNotice, sendPage } from '../views/layout';
import { labelOf } from '../views/wording';
import type { Pages, Visit } from '../visit';

async function act<Record extends Item>(
  visit: Visit,
  entity: Entity<Record>,
  action: string,
  change: (edit: ContentEdit, entry: Entry<Record>) => Promise<unknown>,
) {
  const { section } = entity;
  const { record, title } = await editContent(visit.context, async edit => {
    const entry = await entity.store.find(edit.tx, visit.params.id);
    if (!entry) throw notFound(entity.one);
    const title = entity.titleOf(entry.record, visit);
    await change(edit, entry);
    await logChange(edit.tx, visit, { action, section, recordId: entry.record.id, title });
    return { record: entry.record, title };
  });
  await entity.settle?.(visit.context, record, action === 'deleted');
  return redirectWithNotice(
    visit,
    consoleUrl(`/${section}`, { park: record.parkId }),
    `${labelOf(action)} “${title}”.`,
  );
}

async function askBeforeDeleting(visit: Visit, entity: Entity) {
  const entry = await entity.store.find(visit.context.db, visit.params.id);
  if (!entry) throw notFound(entity.one);
  const url = (action: string) => consoleUrl(`/${entity.section}/${entry.record.id}/${action}`);
  return sendPage(
    visit,
    `Delete “${entity.titleOf(entry.record, visit)}”?`,
    html`<div class="card">
      <p>${entity.deleteWarning} This cannot be undone. To hide it for a while, unpublish it instead.</p>
      <div class="row">
        ${actionButton(visit.reply, url('delete'), `Delete this ${entity.one}`, { class: 'destroy' })}
        <a class="button" href="${url('edit')}">Keep it</a>
      </div>
    </div>`,
  );
}

export function addActionPages(pages: Pages, entity: Entity) {
  const { store } = entity;
  const base = `/${entity.section}/:id`;
  for (const [action, published] of [
    ['publish', true],
    ['unpublish', false],
  ] as const) {
    pages.post(`${base}/${action}`, visit =>
      act(visit, entity, `${action}ed`, (edit, entry) => store.setPublished(edit, entry, published, visit.context)),
    );
  }
  pages.get(`${base}/delete`, visit => askBeforeDeleting(visit, entity));
  pages.post(`${base}/delete`, visit =>
    act(visit, entity, 'deleted', (edit, { record }) => store.remove(edit, record.id)),
  );
}

export const endAdvisory = (visit: Visit) =>
  act<Advisory>(visit, advisories, 'ended', async (edit, { record }) => {
    if (isInForce(record, visit))
      await edit.put('advisories', [{ ...record, endsAt: new Date(visit.context.now()).toISOString() }]);
  });
