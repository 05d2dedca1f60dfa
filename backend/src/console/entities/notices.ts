// Advisories and closures, news, and events.
import {
  advisoriesInForce,
  TITLE_MAX,
  type Advisory,
  type NewsItem,
  type ParkEvent,
  type Prose,
} from '@guide/core/model';
import { allRecords } from '../../modules/loading/applying/records';
import type { Field } from '../../modules/loading/fields/field';
import { ADVISORY_SHAPE, EVENT_SHAPE, NEWS_SHAPE } from '../../modules/loading/fields/noticeShapes';
import { PARK_FIELD } from '../../modules/loading/fields/placeShapes';
import { PICTURE_BYTES_MAX } from '../../modules/pictures';
import { actionButton } from '../views/controls';
import { consoleUrl } from '../views/html';
import { counted, labelOf, whenText } from '../views/wording';
import { zoneOf, type Visit } from '../visit';
import { blankForNow, contentStore, type Entity } from './entity';
import { PICTURE_TYPES, storeUpload } from './photos';

const ADVISORY_FORM = blankForNow(ADVISORY_SHAPE, 'startsAt');
const NEWS_FORM = blankForNow(NEWS_SHAPE, 'publishedAt');

export const isInForce = (advisory: Advisory, { context }: Visit): boolean =>
  advisoriesInForce([advisory], context.now()).length > 0;

function spanText(advisory: Advisory, visit: Visit): string {
  const { startsAt, endsAt, parkId } = advisory;
  const when = (time: string) => whenText(time, zoneOf(visit, parkId));
  if (isInForce(advisory, visit)) return `In force until ${endsAt ? when(endsAt) : 'further notice'}`;
  return endsAt && Date.parse(endsAt) <= visit.context.now() ? `Ended ${when(endsAt)}` : `Starts ${when(startsAt)}`;
}

export const advisories: Entity<Advisory> = {
  section: 'advisories',
  one: 'advisory',
  many: 'advisories',
  store: contentStore('advisories'),
  shape: ADVISORY_FORM,
  titleOf: ({ title }) => title.en,
  detailsOf: (advisory, visit) => [
    advisory.parkId ? '' : 'The whole state',
    labelOf(advisory.severity),
    spanText(advisory, visit),
    advisory.closedTrailIds.length > 0 ? `Closes ${counted(advisory.closedTrailIds.length, 'segment')}` : '',
  ],
  compare: (a, b) => b.startsAt.localeCompare(a.startsAt),
  shortcut: (advisory, visit) =>
    isInForce(advisory, visit) &&
    actionButton(visit.reply, consoleUrl(`/advisories/${advisory.id}/end`), 'End now', {
      'aria-label': `End now: ${advisory.title.en}`,
    }),
};

const advisoryField = (key: string, changes: Partial<Field> = {}) =>
  ({ ...ADVISORY_SHAPE.fields.find(field => field.key === key), ...changes }) as Field;

function closureTitle(names: string[], isPart: boolean): Prose {
  const [en, es] = isPart ? ['Partly closed', 'Cierre parcial'] : ['Closed', 'Cerrado'];
  const named = { en: `${en}: ${names.join(', ')}`, es: `${es}: ${names.join(', ')}` };
  const fits = names.every(Boolean) && named.es.length <= TITLE_MAX;
  return fits ? named : { en: 'Trail closure', es: 'Cierre de senderos' };
}

/** The short form for a new advisory that closes trails from now on. */
export const closures: Entity<Advisory> = {
  ...advisories,
  one: 'closure',
  submitLabel: 'Post the closure',
  starting: { severity: 'warning' },
  newShape: {
    fields: [
      PARK_FIELD,
      advisoryField('closedTrailIds', { label: 'Trails to close', required: true }),
      advisoryField('body', { label: 'Reason' }),
      advisoryField('severity'),
      advisoryField('endsAt'),
    ],
    settle: ADVISORY_FORM.settle,
  },

  async prepare({ visit, values }) {
    const closedIds = new Set(values.closedTrailIds as string[]);
    const trails = await allRecords(visit.context.db, 'trails', String(values.parkId));
    const names = new Set(trails.filter(({ id }) => closedIds.has(id)).map(({ name }) => name));
    const isPart = trails.some(({ id, name }) => names.has(name) && !closedIds.has(id));
    return { drafts: [{ ...values, title: closureTitle([...names], isPart) }] };
  },
};

export const news: Entity<NewsItem> = {
  section: 'news',
  one: 'news item',
  many: 'news',
  store: contentStore('news'),
  newShape: NEWS_FORM,
  shape: {
    ...NEWS_FORM,
    fields: [...NEWS_FORM.fields, { key: 'noPicture', label: 'Remove the picture', type: 'flag' }],
  },
  fileRule: () => ({ label: 'Picture', accept: PICTURE_TYPES, bytesMax: PICTURE_BYTES_MAX, hint: 'Optional.' }),
  titleOf: ({ title }) => title.en,
  detailsOf: ({ publishedAt }, visit) => [whenText(publishedAt, visit.guide.timeZone)],
  pictureOf: ({ imageUrl }) => imageUrl,
  compare: (a, b) => b.publishedAt.localeCompare(a.publishedAt),

  async prepare({ visit, values: { noPicture, ...values }, uploads: [upload] }) {
    if (upload) return { drafts: [{ ...values, imageUrl: (await storeUpload(visit.context, upload)).url }] };
    return { drafts: [noPicture ? { ...values, imageUrl: '' } : values] };
  },
};

export const events: Entity<ParkEvent> = {
  section: 'events',
  one: 'event',
  many: 'events',
  store: contentStore('events'),
  shape: EVENT_SHAPE,
  titleOf: ({ title }) => title.en,
  detailsOf: ({ startsAt, parkId, allDay }, visit) => [
    whenText(startsAt, zoneOf(visit, parkId)),
    allDay ? 'All day' : '',
  ],
  compare: (a, b) => b.startsAt.localeCompare(a.startsAt),
};
