// Labelled form controls, each with its hint and its fault beside it.
import type { FastifyReply } from 'fastify';
import type { CellFaults, Cells } from '../../modules/loading/fields/field';
import { MEGABYTE } from '../../modules/loading/limits';
import { csrfSubjectOf } from '../access/sessions';
import { UPLOADS_MAX } from '../postedForm';
import { attributes, html, type Attributes, type Content, type Html } from './html';
import { labelOf } from './wording';

export interface FormState {
  cells: Cells;
  /** The key '' is for a fault of the whole form. */
  faults: CellFaults;
}

export type Option = readonly [value: string, label: string];

const csrfTokens = new WeakMap<FastifyReply, string>();

export const hiddenInput = (name: string, value: string | undefined): Html =>
  html`<input type="hidden" name="${name}" value="${value}" />`;

export function csrfInput(reply: FastifyReply): Html {
  // On a first visit each call would make a new secret, and void the page's other forms.
  const token = csrfTokens.get(reply) ?? reply.generateCsrf({ userInfo: csrfSubjectOf(reply.request) });
  csrfTokens.set(reply, token);
  return hiddenInput('_csrf', token);
}

export function faultSummary({ faults }: FormState): Content {
  if (Object.keys(faults).length === 0) return null;
  return html`<div class="alert" role="alert" tabindex="-1" autofocus>
    ${faults[''] ?? 'Nothing was saved. Correct what is marked below.'}
  </div>`;
}

export const notesOn = ({ faults }: FormState, name: string, hint?: string): Html =>
  html`<div id="${name}-notes">
    ${faults[name] && html`<p class="fault">${faults[name].charAt(0).toUpperCase() + faults[name].slice(1)}</p>`}
    ${hint && html`<p class="hint">${hint}</p>`}
  </div>`;

function labelled(
  state: FormState,
  name: string,
  label: string,
  hint: string | undefined,
  control: (shared: Attributes) => Html,
) {
  const shared = {
    id: name,
    name,
    'aria-describedby': `${name}-notes`,
    'aria-invalid': name in state.faults && 'true',
  };
  return html`<div class="control">
    <label for="${name}">${label}</label>${control(shared)}${notesOn(state, name, hint)}
  </div>`;
}

export const textInput = (state: FormState, name: string, label: string, extra: Attributes = {}, hint?: string): Html =>
  labelled(
    state,
    name,
    label,
    hint,
    shared => html`<input ${attributes({ ...shared, value: state.cells[name], ...extra })} />`,
  );

export const textArea = (state: FormState, name: string, label: string, extra: Attributes = {}, hint?: string): Html =>
  labelled(state, name, label, hint, shared => {
    const text = state.cells[name];
    // prettier-ignore
    return html`<textarea ${attributes({ ...shared, rows: 3, ...extra })}>${text}</textarea>`;
  });

export const select = (
  state: FormState,
  name: string,
  label: string,
  options: readonly Option[],
  extra: Attributes = {},
  hint?: string,
): Html =>
  labelled(state, name, label, hint, shared => {
    const option = ([value, text]: Option) =>
      html`<option ${attributes({ value, selected: value === state.cells[name] })}>${text}</option>`;
    return html`<select ${attributes({ ...shared, ...extra })}>
      ${options.map(option)}
    </select>`;
  });

export const codeOptions = (codes: readonly string[]): Option[] => codes.map(code => [code, labelOf(code)]);

export const checkbox = (name: string, value: string, label: Content, checked: boolean, extra: Attributes = {}): Html =>
  html`<label class="check"
    ><input ${attributes({ type: 'checkbox', name, value, checked, ...extra })} /><span>${label}</span></label
  >`;

export interface FileRule {
  label: string;
  accept: string;
  /** Of all the files together. */
  bytesMax: number;
  hint: string;
  multiple?: boolean;
  required?: boolean;
}

export function fileInput(state: FormState, { label, accept, bytesMax, hint, multiple, required }: FileRule): Html {
  const limits = `Up to ${multiple ? `${UPLOADS_MAX} files and ` : ''}${bytesMax / MEGABYTE} MB.`;
  // A browser cannot be given back the files that it sent.
  const again = Object.keys(state.faults).length > 0 ? ' Choose any file again.' : '';
  const extra = { type: 'file', value: undefined, accept, multiple, required };
  return textInput(
    state,
    'file',
    label,
    { ...extra, 'data-bytes-max': bytesMax, 'data-files-max': UPLOADS_MAX },
    `${hint} ${limits}${again}`,
  );
}

/** Shows what follows from a choice, for browsers that run no script. */
export const refreshButton = (label: string): Html =>
  html`<noscript><button name="intent" value="refresh" formnovalidate>${label}</button></noscript>`;

/** A form that is one button. */
export const actionButton = (reply: FastifyReply, action: string, label: string, extra: Attributes = {}): Html =>
  html`<form method="post" action="${action}">${csrfInput(reply)}<button ${attributes(extra)}>${label}</button></form>`;
