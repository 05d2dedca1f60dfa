// Entries of the change log.
import type { LoggedChange } from '../changeLog';
import type { Visit } from '../visit';
import { html, type Html } from './html';
import { labelOf, whenText } from './wording';

const changeView = ([label, before, after]: LoggedChange['changes'][number]) =>
  html`<li>${label}: ${before && html`<del>${before}</del> → `}${after ? html`<ins>${after}</ins>` : '(blank)'}</li>`;

export const changeList = ({ guide }: Visit, entries: readonly LoggedChange[]): Html =>
  html`<ul class="log">
    ${entries.map(
      entry =>
        html`<li>
          <strong>${labelOf(entry.action)} “${entry.title}”</strong>
          <span class="hint"
            >${labelOf(entry.section)} · ${entry.editor} · ${whenText(entry.made_at, guide.timeZone)}</span
          >
          ${
            entry.changes.length > 0 &&
            html`<ul>
              ${entry.changes.map(changeView)}
            </ul>`
          }
        </li>`,
    )}
  </ul>`;
