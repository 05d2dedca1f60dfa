// Map packs. Their form starts a build, and a page follows its progress.
import { bboxesOverlap, parkBbox } from '@guide/core/geo';
import { PACK_BYTES_MAX, type MapPack, type Park } from '@guide/core/model';
import { badInput, notFound } from '../../errors';
import { findEntry, type ContentEdit } from '../../modules/content';
import { startBuildInTurn } from '../../modules/loading/applying/packBuilds';
import { isInputFault } from '../../modules/loading/faults';
import type { Field } from '../../modules/loading/fields/field';
import { PARK_FIELD } from '../../modules/loading/fields/placeShapes';
import { ELEVATION_BYTES_MAX, MEGABYTE } from '../../modules/loading/limits';
import {
  HEIGHT_UNITS,
  packBuildStatus,
  removePack,
  storedElevation,
  type HeightUnit,
  type PackBuildStatus,
} from '../../modules/packs';
import { logChange } from '../changeLog';
import type { Upload } from '../postedForm';
import { consoleUrl, html, type Html } from '../views/html';
import { sendPage } from '../views/layout';
import { mapView } from '../views/mapView';
import { figure } from '../views/wording';
import { parkOf, type Visit } from '../visit';
import { contentStore, type Entity } from './entity';

export const buildUrl = (parkId: string): string => consoleUrl(`/packs/${parkId}/build`);

const factsOf = (pack: MapPack) => [
  `Version ${pack.version}`,
  `${Math.max(0.1, pack.sizeBytes / MEGABYTE).toFixed(1)} MB`,
  `Zoom ${pack.minZoom} to ${pack.maxZoom}`,
];

async function elevationFor(park: Park, { bytes }: Upload, unit?: HeightUnit) {
  const { readElevation } = await import('../../modules/packs/elevation/readElevation');
  const elevation = await readElevation(bytes, unit).catch(error => {
    throw isInputFault(error) ? badInput(error.message, 'file') : error;
  });
  if (bboxesOverlap(elevation.bbox, parkBbox(park))) return elevation;
  throw badInput(`The elevation file does not cover ${park.name.en}. Check the file and the park's position.`, 'file');
}

const UNIT_FIELD: Field = {
  key: 'unit',
  label: 'Unit of heights',
  type: 'choice',
  choices: HEIGHT_UNITS,
  hint: 'For an elevation file that does not say. Left blank it is meters, and you are asked if feet look likely.',
};

export const packs: Entity<MapPack> = {
  section: 'packs',
  one: 'map pack',
  many: 'map packs',
  store: contentStore('mapPacks'),
  shape: { fields: [PARK_FIELD, UNIT_FIELD] },
  keepsPark: true,
  submitLabel: 'Build the pack',
  fileRule: () => ({
    label: 'Elevation (GeoTIFF)',
    accept: '.tif,.tiff',
    bytesMax: ELEVATION_BYTES_MAX,
    hint: `Leave empty to draw again from the last one. The pack must come out under ${PACK_BYTES_MAX / MEGABYTE} MB.`,
  }),
  titleOf: ({ parkId }, visit) => `Map of ${parkOf(visit, parkId)?.name.en}`,
  detailsOf: factsOf,
  deleteWarning: 'The elevation file and water that it was drawn from go with it.',
  panel: async (pack, visit) => progressView(visit, pack.parkId, await packBuildStatus(visit.context, pack.parkId)),

  async submit({ visit, values, uploads: [upload] }) {
    const park = parkOf(visit, String(values.parkId)) as Park;
    const unit = (values.unit || undefined) as HeightUnit | undefined;
    const elevation = upload
      ? await elevationFor(park, upload, unit)
      : unit && (await storedElevation(visit.context, park.id, unit));
    const alongside = async (edit: ContentEdit) => {
      const title = `Map of ${park.name.en}${upload ? ` from ${upload.name}` : ''}`;
      await logChange(edit.tx, visit, { action: 'built', section: 'packs', recordId: park.id, title });
    };
    await startBuildInTurn(visit.context, park.id, { elevation, alongside });
    return visit.reply.redirect(buildUrl(park.id), 303);
  },

  settle: async (context, { parkId }, wasDeleted) => wasDeleted && removePack(context, parkId),
};

async function progressView({ context }: Visit, parkId: string, status: PackBuildStatus | null): Promise<Html> {
  if (status?.state === 'building') {
    const text = status.total > 0 ? `${figure(status.done)} of ${figure(status.total)} tiles drawn` : 'Getting ready';
    return html`<div id="build" class="card" data-polls>
      <label for="tiles">${text}</label>
      <progress id="tiles" max="${status.total || 1}" value="${status.done}"></progress>
      <p class="hint">You may leave this page. Visitors keep the last version until this one is complete.</p>
      <noscript><a href="${buildUrl(parkId)}">Check again</a></noscript>
    </div>`;
  }
  const pack = (await findEntry(context.db, 'mapPacks', parkId))?.record;
  return html`<div id="build" class="stack">
    ${status?.error && html`<p class="alert">The last build failed. ${status.error}</p>`}
    ${pack && [html`<p>Ready · ${factsOf(pack).join(' · ')}</p>`, mapView({ parkId })]}
  </div>`;
}

export async function sendBuildPage(visit: Visit) {
  const park = parkOf(visit, visit.params.id);
  if (!park) throw notFound('park');
  const progress = await progressView(visit, park.id, await packBuildStatus(visit.context, park.id));
  return sendPage(
    visit,
    `Map of ${park.name.en}`,
    html`<div aria-live="polite">${progress}</div>`,
    html`<a class="button" href="${consoleUrl('/packs/new', { park: park.id })}">Build again</a>
      <a class="button" href="${consoleUrl(`/parks/${park.id}/edit`)}">Open the park</a>`,
  );
}
