// The console's first page, and the change log.
import { readChanges } from '../changeLog';
import { advisories, isInForce } from '../entities/notices';
import { recordList } from '../records/listView';
import { changeList } from '../views/changeList';
import { consoleUrl, html } from '../views/html';
import { sendPage } from '../views/layout';
import type { Visit } from '../visit';

const RECENT_LENGTH = 6;
const LOG_PAGE_LENGTH = 50;

const TASKS = [
  ['/weather/new', 'Enter the weather'],
  ['/photos/new', 'Upload photos'],
  ['/events/new', 'Add an event'],
  ['/parks/new', 'Add a park'],
  ['/import', 'Import a file'],
];

const NO_CHANGES = html`<p class="hint">Changes made in the console will be listed here.</p>`;

export async function sendOverview(visit: Visit) {
  const { db } = visit.context;
  const inForce = (await advisories.store.list(db)).filter(
    ({ record, visible }) => visible && isInForce(record, visit),
  );
  const changes = await readChanges(db, { limit: RECENT_LENGTH });
  return sendPage(
    visit,
    'Overview',
    html`<div class="tasks">
        <a class="button primary" href="/console/closures/new">Post a closure</a>
        ${TASKS.map(([path, label]) => html`<a class="button" href="${consoleUrl(path)}">${label}</a>`)}
      </div>
      <h2>In force now</h2>
      ${inForce.length > 0 ? recordList(visit, advisories, inForce) : html`<p class="hint">No advisory or closure is in force.</p>`}
      <h2>Recent changes</h2>
      ${changes.length > 0 ? changeList(visit, changes) : NO_CHANGES}`,
  );
}

export async function sendChangeLog(visit: Visit) {
  const before = /^\d{1,15}$/.test(visit.query.before ?? '') ? Number(visit.query.before) : undefined;
  const changes = await readChanges(visit.context.db, { limit: LOG_PAGE_LENGTH, before });
  const older = consoleUrl('/log', { before: changes.at(-1)?.made_at });
  return sendPage(visit, 'Change log', [
    changes.length > 0 ? changeList(visit, changes) : NO_CHANGES,
    changes.length === LOG_PAGE_LENGTH && html`<div class="row"><a class="button" href="${older}">Older</a></div>`,
  ]);
}
