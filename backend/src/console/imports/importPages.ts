// Importing a file: upload it, choose and preview, then apply.
import { createHash } from 'node:crypto';
import { GuideError } from '../../errors';
import { isInputFault } from '../../modules/loading/faults';
import type { Cells } from '../../modules/loading/fields/field';
import { applyImport, previewImport, type ImportOutcome, type ImportPlan } from '../../modules/loading/importing/plan';
import { LAYER_BYTES_MAX, MEGABYTE, TABLE_BYTES_MAX } from '../../modules/loading/limits';
import { mapInTurns } from '../../turns';
import { logChange } from '../changeLog';
import { buildUrl } from '../entities/packs';
import { formOf } from '../postedForm';
import {
  csrfInput,
  faultSummary,
  fileInput,
  hiddenInput,
  refreshButton,
  type FileRule,
  type FormState,
} from '../views/controls';
import { consoleUrl, html } from '../views/html';
import { redirectWithNotice, sendPage } from '../views/layout';
import { parkOf, type Pages, type Visit } from '../visit';
import { planImport, withGuesses } from './choices';
import { choicesView } from './choicesView';
import { countsText, previewView } from './previewView';
import { heldUpload, holdUpload, readImportFile, type ImportFile } from './uploadedFile';

const FILE_RULE: FileRule = {
  label: 'File',
  accept: '.csv,.tsv,.txt,.xlsx,.geojson,.json,.zip,.kml,.kmz,.gpx',
  bytesMax: LAYER_BYTES_MAX,
  required: true,
  hint: `Parks or facilities as CSV or Excel (under ${TABLE_BYTES_MAX / MEGABYTE} MB). Trails, roads, facilities, a boundary or water as GeoJSON, a zipped shapefile, KML, KMZ or GPX.`,
};

const sendUploadForm = (visit: Visit, state: FormState) =>
  sendPage(
    visit,
    'Import a file',
    html`${faultSummary(state)}
      <form method="post" enctype="multipart/form-data" class="card">
        ${csrfInput(visit.reply)} ${fileInput(state, FILE_RULE)}
        <p>Next you choose what to take and see it on a map. Nothing changes until you apply it.</p>
        <div class="row"><button class="primary">Continue</button></div>
      </form>`,
  );

/** A loader's fault goes on from the file's name; a `GuideError` is a sentence of its own. */
const faultText = (error: Error, name: string) =>
  error instanceof GuideError || error.message.startsWith(name) ? error.message : `“${name}”: ${error.message}`;

async function receiveUpload(visit: Visit) {
  const [upload] = formOf(visit.request).uploads;
  const refuse = (file: string) =>
    sendUploadForm({ ...visit, reply: visit.reply.status(400) }, { cells: {}, faults: { file } });
  if (!upload) return refuse('Choose a file.');
  try {
    await readImportFile(upload);
  } catch (error) {
    if (isInputFault(error)) return refuse(faultText(error, upload.name));
    throw error;
  }
  return visit.reply.redirect(
    consoleUrl(`/import/${await holdUpload(visit.context, upload)}`, { park: visit.query.park }),
    303,
  );
}

/** Times of change are left out. A replacer would visit every coordinate, at several times the cost. */
async function digestOf({ parks, trails, facilities, ...rest }: ImportPlan, { counts }: ImportOutcome) {
  const hash = createHash('sha256').update(JSON.stringify([rest, counts]));
  await mapInTurns([...parks, ...trails, ...facilities], record =>
    hash.update(JSON.stringify({ ...record, updatedAt: undefined })),
  );
  return hash.digest('hex');
}

async function previewOf(visit: Visit, file: ImportFile, cells: Cells) {
  try {
    const plan = await planImport(visit, file, cells);
    const outcome = await previewImport(visit.context, plan);
    return { plan, outcome, digest: await digestOf(plan, outcome) };
  } catch (error) {
    if (!isInputFault(error)) throw error;
    return { fault: faultText(error, file.name) };
  }
}

type Preview = Awaited<ReturnType<typeof previewOf>>;

function sendChoices(visit: Visit, file: ImportFile, cells: Cells, preview: Preview, fault?: string) {
  const state = { cells, faults: fault ? { '': fault } : ({} as Cells) };
  const parkId = cells.target === 'parks' ? undefined : cells.park_id;
  const shown = preview.plan
    ? html`${previewView(preview.plan, preview.outcome, cells.target, parkId)}
        ${hiddenInput('previewed', preview.digest)}
        <div class="row"><button class="primary" name="intent" value="apply">Apply the import</button></div>`
    : html`<p class="alert">${preview.fault}</p>`;
  return sendPage(
    visit,
    `Import ${file.name}`,
    html`${faultSummary(state)}
      <form method="post" class="split" data-refreshes="#preview">
        <div class="card">
          ${csrfInput(visit.reply)} ${choicesView(visit, file, state)} ${refreshButton('Update the preview')}
        </div>
        <section class="card preview" aria-labelledby="preview-title" aria-live="polite">
          <h2 id="preview-title">Preview</h2>
          <div id="preview" class="stack">${shown}</div>
        </section>
      </form>`,
    html`<a class="button" href="${consoleUrl('/import', { park: parkId })}">Import another file</a>
      ${parkOf(visit, parkId) && html`<a class="button" href="${consoleUrl(`/parks/${parkId}/edit`)}">Open the park</a>`}`,
  );
}

async function choose(visit: Visit, posted: Cells) {
  const { context, params, reply } = visit;
  const file = await readImportFile(await heldUpload(context, params.id));
  const cells = withGuesses(file, posted);
  const preview = await previewOf(visit, file, cells);
  if (cells.intent !== 'apply') return sendChoices(visit, file, cells, preview);
  if (!preview.plan || preview.digest !== cells.previewed) {
    reply.status(409);
    return sendChoices(
      visit,
      file,
      cells,
      preview,
      'Nothing was imported, because the preview had changed. Check it and apply again.',
    );
  }

  const { plan, outcome } = preview;
  const park = cells.target === 'parks' ? undefined : parkOf(visit, cells.park_id);
  const summary = `${file.name} as ${cells.target}${park ? ` of ${park.name.en}` : ''}: ${countsText(outcome.counts)}`;
  const change = { action: 'imported', section: 'parks', recordId: park?.id ?? '', title: summary };
  await applyImport(context, plan, outcome, edit => logChange(edit.tx, visit, change));
  const next = plan.water ? buildUrl(plan.water.parkId) : consoleUrl(`/import/${params.id}/done`, { park: park?.id });
  return redirectWithNotice(visit, next, `Imported ${summary}.`);
}

function sendDone(visit: Visit) {
  const park = parkOf(visit, visit.query.park)?.id;
  return sendPage(
    visit,
    'Imported',
    html`<p>Phones get the changes at their next sync.</p>
      <div class="row">
        <a class="button" href="${consoleUrl(`/import/${visit.params.id}`, { park })}">Import more from this file</a>
        <a class="button" href="${consoleUrl('/import', { park })}">Import another file</a>
        <a class="button primary" href="${consoleUrl(park ? `/parks/${park}/edit` : '/parks')}"
          >${park ? 'Open the park' : 'See the parks'}</a
        >
      </div>`,
  );
}

export function addImportPages(pages: Pages) {
  pages.get('/import', async visit => sendUploadForm(visit, { cells: {}, faults: {} }));
  pages.post('/import', receiveUpload, FILE_RULE.bytesMax);
  pages.get('/import/:id', visit => choose(visit, { park_id: visit.query.park ?? '' }));
  pages.post('/import/:id', visit => choose(visit, formOf(visit.request).cells));
  pages.get('/import/:id/done', async visit => sendDone(visit));
}
