// Parks, trails and facilities.
import { ParkSchema, type Difficulty, type Facility, type Park, type Position, type Trail } from '@guide/core/model';
import * as v from 'valibot';
import { badInput } from '../../errors';
import { findEntry } from '../../modules/content';
import { furnishParks, parkIdFor } from '../../modules/loading/applying/newParks';
import { FACILITY_SHAPE, PARK_SHAPE, TRAIL_SHAPE } from '../../modules/loading/fields/placeShapes';
import { gradeOf, measure } from '../../modules/loading/layers/trails';
import { refreshPack, removePack, storedElevation } from '../../modules/packs';
import { consoleUrl, html } from '../views/html';
import { trailTitle } from '../views/trailPicker';
import { counted, figure, labelOf } from '../views/wording';
import { contentStore, type Entity } from './entity';

const PARK_LINKS = [
  ['/closures/new', 'Post a closure'],
  ['/photos/new', 'Upload photos'],
  ['/import', 'Import map data'],
  ['/packs/new', 'Upload terrain'],
  ['/trails', 'Its trails'],
  ['/facilities', 'Its facilities'],
  ['/photos', 'Its photos'],
];

export const parks: Entity<Park> = {
  section: 'parks',
  one: 'park',
  many: 'parks',
  store: contentStore('parks'),
  shape: PARK_SHAPE,
  titleOf: park => park.name.en,
  detailsOf: park => [
    park.region,
    counted(park.trailIds.length, 'trail segment'),
    park.featured ? 'Featured' : '',
    park.sample ? 'Sample park' : '',
  ],
  deleteWarning: 'Its photos, trails, facilities, map pack, advisories, events and weather go with it.',
  panel: park =>
    html`<div class="tasks">
      ${PARK_LINKS.map(([path, label]) => html`<a class="button" href="${consoleUrl(path, { park: park.id })}">${label}</a>`)}
    </div>`,

  async prepare({ visit: { context, parks: known }, values, old }) {
    if (old) return { drafts: [values] };
    const draft = v.parse(ParkSchema, { ...values, id: 'new', updatedAt: new Date(0).toISOString() });
    const park = { ...draft, id: parkIdFor(draft.name.en) };
    const taken = badInput('A park of this name exists already. Edit that one, or choose another name.', 'name');
    if (known.some(({ name }) => parkIdFor(name.en) === park.id)) throw taken;
    // A renamed park keeps its id.
    for (let copy = 2; await findEntry(context.db, 'parks', park.id); copy++)
      park.id = `${parkIdFor(draft.name.en)}-${copy}`;
    return { drafts: [park], alongside: await furnishParks(context, [park]) };
  },

  async settle(context, { id }, wasDeleted) {
    if (!wasDeleted) return void refreshPack(context, id);
    await removePack(context, id);
    await context.db.deleteFrom('withheld_weather').where('park_id', '=', id).execute();
  },
};

export const trails: Entity<Trail> = {
  section: 'trails',
  one: 'trail',
  many: 'trails',
  store: contentStore('trails'),
  keepsListOf: 'trails',
  shape: TRAIL_SHAPE,
  keepsPark: true,
  valuesOf: trail => ({
    ...trail,
    path: trail.geometry.coordinates,
    difficulty: trail.difficultyEstimated ? undefined : trail.difficulty,
  }),
  titleOf: trailTitle,
  detailsOf: trail => [
    trail.kind === 'road' ? 'Road' : labelOf(trail.difficulty) + (trail.difficultyEstimated ? ' (estimate)' : ''),
    `${figure(trail.lengthM)} m`,
    trail.climbM === null ? '' : `${figure(trail.climbM)} m up`,
  ],

  async prepare({ visit, values: { path, ...values }, old }) {
    const stated = values.difficulty as Difficulty | undefined;
    const line =
      old && path === old.geometry.coordinates
        ? gradeOf(old.lengthM, old.climbM, stated)
        : measure(path as Position[], await storedElevation(visit.context, String(values.parkId)), stated);
    return { drafts: [{ ...values, ...line }] };
  },

  settle: async (context, { parkId }) => void refreshPack(context, parkId),
};

export const facilities: Entity<Facility> = {
  section: 'facilities',
  one: 'facility',
  many: 'facilities',
  store: contentStore('facilities'),
  keepsListOf: 'facilities',
  shape: FACILITY_SHAPE,
  starting: { type: 'other' },
  titleOf: ({ type, name }) => (/^\d/.test(name) ? `${labelOf(type)} ${name}` : name || labelOf(type)),
  detailsOf: ({ type, lat, lng }) => [labelOf(type), `${lat.toFixed(5)}, ${lng.toFixed(5)}`],
  settle: async (context, { parkId }) => void refreshPack(context, parkId),
};
