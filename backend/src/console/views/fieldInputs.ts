// The inputs of any record's form, drawn from the description of its fields.
import { TITLE_MAX, type Trail } from '@guide/core/model';
import { columnOf, columnsOf, type Field } from '../../modules/loading/fields/field';
import { readCodes } from '../../modules/loading/fields/values';
import { zoneOf, type Visit } from '../visit';
import {
  checkbox,
  codeOptions,
  notesOn,
  refreshButton,
  select,
  textArea,
  textInput,
  type FormState,
  type Option,
} from './controls';
import { attributes, html, type Attributes, type Content, type Html } from './html';
import { mapView } from './mapView';
import { trailPicker } from './trailPicker';
import { labelOf } from './wording';

export interface FormScene extends FormState {
  visit: Visit;
  /** Of the form's park. */
  trails?: readonly Trail[];
  /** The park that a map should show, where the form has no input for one. */
  mapParkId?: string;
}

const INPUT_TYPES: Partial<Record<Field['type'], string>> = { phone: 'tel', email: 'email', url: 'url' };

export const parkOptions = ({ parks }: Visit, blank: string): Option[] => [
  ['', blank],
  ...parks.map((park): Option => [park.id, park.name.en]),
];

function codesInput(scene: FormScene, name: string, field: Field, codes: readonly string[]): Html {
  const chosen = readCodes(scene.cells[name] ?? '', codes);
  const others = chosen.filter(code => !codes.includes(code)).join('; ');
  return html`<fieldset aria-describedby="${name}-notes">
    <legend>${field.label}</legend>
    <div class="chips">${codes.map(code => checkbox(name, code, labelOf(code), chosen.includes(code)))}</div>
    <label class="aside"
      >Other ${field.label.toLowerCase()}, separated by semicolons<input name="${name}" value="${others}"
    /></label>
    ${notesOn(scene, name, field.hint)}
  </fieldset>`;
}

function timeInput(scene: FormScene, name: string, { label, required, hint }: Field): Html {
  const [, date, clock] = /^\s*(\d+-\d+-\d+)?\s*(\S*)/.exec(scene.cells[name] ?? '') ?? [];
  const shared = { name, 'aria-invalid': name in scene.faults && 'true' };
  return html`<fieldset aria-describedby="${name}-notes">
    <legend>${label}</legend>
    <div class="row">
      <input ${attributes({ ...shared, type: 'date', value: date, required, 'aria-label': `${label}: day` })} />
      <input ${attributes({ ...shared, type: 'time', value: clock, 'aria-label': `${label}: time` })} />
      <span class="hint" id="${name}-zone" data-follows-park
        >${zoneOf(scene.visit, scene.cells.park_id).replaceAll('_', ' ')} time</span
      >
    </div>
    ${notesOn(scene, name, hint)}
  </fieldset>`;
}

function suggestingInput(scene: FormScene, name: string, field: Field, suggestions: readonly string[]): Html {
  return html`${textInput(scene, name, field.label, { required: field.required, list: `${name}-list` }, field.hint)}
    <datalist id="${name}-list">${suggestions.map(value => html`<option value="${value}"></option>`)}</datalist>`;
}

function writtenInput(scene: FormScene, field: Field): Html {
  const control = field.type === 'paragraphs' ? textArea : textInput;
  const [name, spanishName] = columnsOf(field);
  const shared: Attributes = { type: INPUT_TYPES[field.type], autocomplete: 'off' };
  const hint = field.hint ?? (field.type === 'title' && field.bilingual ? `Up to ${TITLE_MAX} characters.` : undefined);
  if (!spanishName) return control(scene, name, field.label, { ...shared, required: field.required }, hint);
  return html`<div class="pair">
    ${control(scene, name, `${field.label} (English)`, { ...shared, required: field.required }, hint)}
    ${control(scene, spanishName, `${field.label} (Spanish)`, { ...shared, lang: 'es' })}
  </div>`;
}

function inputFor(scene: FormScene, field: Field): Content {
  const name = columnOf(field);
  const { label, required, hint } = field;
  const parkId = scene.mapParkId ?? scene.cells.park_id;
  switch (field.type) {
    case 'flag':
      return checkbox(name, 'yes', label, !!scene.cells[name]);
    case 'park': {
      const options = parkOptions(scene.visit, required ? 'Choose a park' : 'The whole state');
      return [
        select(scene, name, label, options, { required, 'data-refreshes': '[data-follows-park]' }, hint),
        refreshButton('Use this park'),
      ];
    }
    case 'choice':
      return select(
        scene,
        name,
        label,
        [...(required ? [] : [['', ''] as const]), ...codeOptions(field.choices)],
        {},
        hint,
      );
    case 'codes':
      return codesInput(scene, name, field, field.choices);
    case 'code':
      return suggestingInput(scene, name, field, field.choices);
    case 'zone':
      return suggestingInput(
        scene,
        name,
        field,
        Intl.supportedValuesOf('timeZone').filter(zone => /^(America|Pacific)/.test(zone)),
      );
    case 'number':
      return textInput(
        scene,
        name,
        label,
        { type: 'number', required, min: field.min, max: field.max, step: field.whole ? 1 : 'any' },
        hint,
      );
    case 'time':
      return timeInput(scene, name, field);
    case 'trails':
      return trailPicker(scene, name, label, scene.trails ?? []);
    case 'path':
      return [textArea(scene, name, label, { required, rows: 5 }, hint), followingMap('path', parkId)];
    case 'degrees':
      // The pair is drawn once, for its latitude. The inputs are text, as a phone's number pad has no minus sign.
      if (name !== 'lat') return null;
      return [
        html`<div class="pair">
          ${textInput(scene, 'lat', 'Latitude', { required })}${textInput(scene, 'lng', 'Longitude', { required })}
        </div>`,
        followingMap('place', parkId),
      ];
    default:
      return writtenInput(scene, field);
  }
}

const followingMap = (picks: 'place' | 'path', parkId: string) =>
  html`<div id="picking-map" data-follows-park>${mapView({ picks, parkId })}</div>`;

export const fieldInputs = (scene: FormScene, fields: readonly Field[]): Content[] =>
  fields.map(field => inputFor(scene, field));
