// Checkboxes for the trails that an advisory closes: whole trails by name, or single segments.
import type { Trail } from '@guide/core/model';
import { groupBy } from 'es-toolkit/array/groupBy';
import { readList } from '../../modules/loading/fields/values';
import { checkbox, notesOn, type FormState } from './controls';
import { html, type Html } from './html';
import { mapView } from './mapView';
import { counted, figure } from './wording';

const lengthText = (trails: readonly Trail[]) => `${figure(trails.reduce((sum, { lengthM }) => sum + lengthM, 0))} m`;

export const trailTitle = ({ name, kind }: Pick<Trail, 'name' | 'kind'>): string => name || `Unnamed ${kind}`;

function groupsOf(trails: readonly Trail[]): Trail[][] {
  return Object.values(groupBy(trails, ({ name, kind }) => (name ? `named ${name}` : kind))).sort(
    ([a], [b]) => Number(!a.name) - Number(!b.name) || a.name.localeCompare(b.name, 'en'),
  );
}

function groupView(name: string, segments: Trail[], chosen: ReadonlySet<string>): Html {
  const title = trailTitle(segments[0]);
  const ids = segments.map(({ id }) => id);
  // Unnamed segments have nothing in common, so they are never closed as one.
  const hasWhole = segments[0].name !== '';
  const isWhole = hasWhole && ids.every(id => chosen.has(id));
  const isPart = !isWhole && ids.some(id => chosen.has(id));
  const segmentBox = (segment: Trail, at: number) =>
    checkbox(name, segment.id, `Segment ${at + 1} · ${lengthText([segment])}`, isPart && chosen.has(segment.id));
  return html`<li data-trail>
    ${hasWhole ? checkbox(name, ids.join(';'), title, isWhole, { 'data-whole': true }) : html`<span class="check">${title}s</span>`}
    ${
      hasWhole && segments.length === 1
        ? html`<span class="hint">${lengthText(segments)}</span>`
        : html`<details ${isPart && 'open'}>
            <summary>${counted(segments.length, 'segment')}<span class="unseen"> of ${title}</span></summary>
            ${segments.map(segmentBox)}
          </details>`
    }
  </li>`;
}

export function trailPicker(state: FormState, name: string, label: string, trails: readonly Trail[]): Html {
  const chosen = new Set(readList(state.cells[name] ?? ''));
  const parkId = state.cells.park_id;
  const empty = parkId ? 'This park has no trails yet.' : 'Choose a park to see its trails.';
  return html`<fieldset id="trail-picker" data-follows-park aria-describedby="${name}-notes">
    <legend>${label}</legend>
    ${notesOn(state, name, trails.length === 0 ? empty : undefined)}
    ${
      trails.length > 0 &&
      html`<div class="pair">
        <ul class="scroller trails">
          ${groupsOf(trails).map(segments => groupView(name, segments, chosen))}
        </ul>
        ${mapView({ picks: 'trails', parkId })}
      </div>`
    }
  </fieldset>`;
}
