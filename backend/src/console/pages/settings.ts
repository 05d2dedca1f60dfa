// The settings of the whole guide, and who its editors are.
import type { GuideInfo } from '@guide/core/model';
import { editContent, readGuide } from '../../modules/content';
import { GUIDE_SHAPE } from '../../modules/loading/fields/guideShape';
import { readCells } from '../../modules/loading/fields/readCells';
import { writeCells } from '../../modules/loading/fields/writeCells';
import { listEditors } from '../access/editors';
import { logChange } from '../changeLog';
import { formOf } from '../postedForm';
import { changesBetween, EditConflict, expectSnapshot, mergedForm, parseSnapshot } from '../records/snapshot';
import { csrfInput, faultSummary, hiddenInput, type FormState } from '../views/controls';
import { fieldInputs } from '../views/fieldInputs';
import { html } from '../views/html';
import { redirectWithNotice, sendPage } from '../views/layout';
import type { Visit } from '../visit';

const cellsOf = (guide: object) => writeCells(GUIDE_SHAPE, guide, 'UTC');

export async function sendSettings(visit: Visit, refused?: FormState) {
  const cells = cellsOf(visit.guide);
  const state = refused ?? { cells: { ...cells, opened: JSON.stringify(cells) }, faults: {} };
  const editors = await listEditors(visit.context.db);
  return sendPage(
    visit,
    'Settings',
    html`${faultSummary(state)}
      <form method="post" class="card" data-guarded>
        ${csrfInput(visit.reply)} ${hiddenInput('opened', state.cells.opened)}
        ${fieldInputs({ ...state, visit }, GUIDE_SHAPE.fields)}
        <div class="row"><button class="primary">Save</button></div>
      </form>
      <h2>Editors</h2>
      <ul class="log">
        ${editors.map(({ name, email }) => html`<li><strong>${name}</strong><span class="hint">${email}</span></li>`)}
      </ul>
      <p class="hint">Whoever runs the server adds one with <code>state-park-guide editor add EMAIL</code>.</p>`,
  );
}

export async function saveSettings(visit: Visit) {
  const { cells } = formOf(visit.request);
  const refuse = (status: number, state: FormState) =>
    sendSettings({ ...visit, reply: visit.reply.status(status) }, state);
  const { values, faults } = readCells(GUIDE_SHAPE, cells, { timeZone: 'UTC', parks: [] });
  if (Object.keys(faults).length > 0) return refuse(400, { cells, faults });

  const [opened, mine] = [parseSnapshot(cells.opened), cellsOf(values)];
  try {
    await editContent(visit.context, async edit => {
      const stored = await readGuide(edit.tx);
      expectSnapshot(opened, cellsOf(stored));
      await edit.setGuide({ ...(values as GuideInfo), towns: stored.towns });
      const changes = changesBetween(GUIDE_SHAPE, opened, mine);
      await logChange(edit.tx, visit, {
        action: 'edited',
        section: 'settings',
        recordId: '',
        title: mine.name,
        changes,
      });
    });
  } catch (error) {
    if (!(error instanceof EditConflict)) throw error;
    return refuse(409, mergedForm(GUIDE_SHAPE, opened, mine, error.theirs));
  }
  return redirectWithNotice(visit, '/console/settings', 'Saved the settings.');
}
