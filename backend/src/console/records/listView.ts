// The searchable list of any kind of record.
import type { Entity, Entry, Item } from '../entities/entity';
import { select, textInput } from '../views/controls';
import { parkOptions } from '../views/fieldInputs';
import { consoleUrl, html, type Content, type Html } from '../views/html';
import { sendPage } from '../views/layout';
import { figure, labelOf } from '../views/wording';
import { parkOf, type Visit } from '../visit';
import { folded, listRows } from './listRows';

const PAGE_LENGTH = 50;

export const statusTag = ({ published, visible }: Entry<Item>): Content =>
  !visible && html`<span class="tag">${published ? 'Its park is unpublished' : 'Unpublished'}</span>`;

function rowView(visit: Visit, entity: Entity, entry: Entry<Item>): Html {
  const { record } = entry;
  const title = entity.titleOf(record, visit);
  const details = [parkOf(visit, record.parkId)?.name.en, ...entity.detailsOf(record, visit)]
    .filter(Boolean)
    .join(' · ');
  const picture = entity.pictureOf?.(record);
  return html`<li class="${entry.visible ? '' : 'withheld'}">
    <a href="${consoleUrl(`/${entity.section}/${record.id}/edit`)}">
      ${picture && html`<img src="${picture}?w=320" alt="" loading="lazy" />`}
      <span><strong>${title}</strong> ${statusTag(entry)}<span class="hint">${details}</span></span>
    </a>
    ${entity.shortcut?.(record, visit)}
  </li>`;
}

export const recordList = (visit: Visit, entity: Entity, entries: readonly Entry<Item>[]): Html =>
  html`<ul class="records">
    ${entries.map(entry => rowView(visit, entity, entry))}
  </ul>`;

export async function sendList(visit: Visit, entity: Entity) {
  const { section, one, many } = entity;
  const hasParks = entity.shape.fields.some(({ type }) => type === 'park');
  const { q = '', park = '' } = visit.query;
  const words = folded(q).split(' ').filter(Boolean);
  const all = await listRows(visit, entity, (hasParks && park) || undefined);
  const parkNames = new Map(visit.parks.map(({ id, name }) => [id, folded(name.en)]));
  const found = all.filter(row =>
    words.every(word => row.words.includes(word) || parkNames.get(row.entry.record.parkId ?? '')?.includes(word)),
  );

  const lastPage = Math.max(1, Math.ceil(found.length / PAGE_LENGTH));
  const page = Math.min(lastPage, Math.max(1, parseInt(visit.query.page ?? '', 10) || 1));
  const shown = found.slice((page - 1) * PAGE_LENGTH, page * PAGE_LENGTH).map(({ entry }) => entry);
  const pageLink = (to: number, label: string) =>
    html`<a class="button" href="${consoleUrl(`/${section}`, { q, park, page: to })}">${label}</a>`;
  const state = { cells: { q, park }, faults: {} };
  const nothing =
    all.length > 0 ? 'Nothing matches. Try fewer words.' : `There is no ${one} here yet. Add the first one above.`;

  return sendPage(
    visit,
    labelOf(many),
    html`<form class="search" role="search">
        ${textInput(state, 'q', `Search ${many}`, { type: 'search' })}
        ${hasParks && select(state, 'park', 'Park', parkOptions(visit, 'All parks'))}
        <button>Search</button>
      </form>
      <p class="hint">${found.length === 0 ? nothing : `${figure(found.length)} of ${figure(all.length)}`}</p>
      ${shown.length > 0 && recordList(visit, entity, shown)}
      ${
        lastPage > 1 &&
        html`<nav class="row" aria-label="Pages">
          ${page > 1 && pageLink(page - 1, 'Previous')}<span class="hint">Page ${page} of ${lastPage}</span>
          ${page < lastPage && pageLink(page + 1, 'Next')}
        </nav>`
      }`,
    html`${section === 'advisories' && html`<a class="button" href="${consoleUrl('/closures/new', { park })}">Post a closure</a>`}
      <a class="button primary" href="${consoleUrl(`/${section}/new`, { park })}">New ${one}</a>`,
  );
}
