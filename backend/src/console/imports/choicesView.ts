// The inputs for saying what a file holds, and which attribute or column is which.
import { FACILITY_TYPES } from '@guide/core/model';
import { columnsOf } from '../../modules/loading/fields/field';
import { attributeNamesOf, type GisFeature, type GisLayer } from '../../modules/loading/gis/features';
import { TABLE_SHAPES } from '../../modules/loading/importing/planTable';
import type { LayerName, SourceRole } from '../../modules/loading/layers/source';
import type { Table } from '../../modules/loading/tables/readTable';
import { checkbox, codeOptions, hiddenInput, select, type FormState, type Option } from '../views/controls';
import { parkOptions } from '../views/fieldInputs';
import { html, type Content } from '../views/html';
import { figure } from '../views/wording';
import type { Visit } from '../visit';
import { featuresOf, FILTERS, layersSuiting, ROLES_OF, tableTargetOf, tickedValues, VALUE_MARK } from './choices';
import type { ImportFile } from './uploadedFile';

const VALUES_SHOWN_MAX = 1000;
const SAMPLE_LENGTH = 24;

const ROLE_LABELS: Record<SourceRole, string> = {
  name: 'Name',
  id: 'Lasting id',
  difficulty: 'Difficulty',
  uses: 'Uses',
  blaze: 'Blaze color',
  typeFrom: 'Each one’s type',
};

/** Redraws these parts of the page too, besides the preview. */
const redrawing = (selector: string) => ({ 'data-refreshes': selector });

const withSample = (name: string, sample = ''): Option => [
  name,
  sample ? `${name} (${sample.length > SAMPLE_LENGTH ? `${sample.slice(0, SAMPLE_LENGTH)}…` : sample})` : name,
];

function valueBoxes(state: FormState, key: string, features: readonly GisFeature[]): Content {
  const attribute = state.cells[key];
  if (!attribute) return null;
  const counts = new Map<string, number>();
  for (const { attributes } of features) {
    const value = attributes.get(attribute) ?? '';
    counts.set(value, (counts.get(value) ?? 0) + 1);
  }
  if (counts.size > VALUES_SHOWN_MAX)
    return html`<p class="fault">That attribute has too many different values to list.</p>`;
  const ticked = tickedValues(state.cells, key);
  const box = ([value, count]: [string, number]) =>
    checkbox(`${key}_values`, VALUE_MARK + value, `${value || '(blank)'} · ${figure(count)}`, ticked.includes(value));
  return html`<fieldset>
    <legend>Values of ${attribute} to ${key === 'except' ? 'leave out' : 'keep'}</legend>
    ${hiddenInput(`${key}_of`, attribute)}
    <div class="chips scroller">
      ${[...counts].sort(([a], [b]) => a.localeCompare(b, 'en', { numeric: true })).map(box)}
    </div>
  </fieldset>`;
}

const typeSelect = (state: FormState) =>
  select(state, 'type', 'Type of them all', [['', 'As the file says'], ...codeOptions(FACILITY_TYPES)]);

const replaceBox = (state: FormState, what: string) =>
  checkbox('replace', 'yes', `Remove the park’s ${what} that this import does not hold`, !!state.cells.replace);

function layerChoices(state: FormState, features: readonly GisFeature[]): Content {
  const layer = state.cells.target as LayerName;
  const sampleOf = (name: string) => features.find(({ attributes }) => attributes.get(name))?.attributes.get(name);
  const options: Option[] = [['', 'None'], ...attributeNamesOf(features).map(name => withSample(name, sampleOf(name)))];
  const roles = ROLES_OF[layer];
  return html`${
      roles.length > 0 &&
      html`<h2>Which attribute is which</h2>
        <div class="grid">
          ${layer === 'facilities' && typeSelect(state)}
          ${roles.map(role => select(state, `from_${role}`, ROLE_LABELS[role], options))}
        </div>`
    }
    <h2>Which features to take</h2>
    ${FILTERS.map(
      ({ key, label }) =>
        html`<div>
          ${select(state, key, label, options, redrawing(`#${key}-values`))}
          <div id="${key}-values">${valueBoxes(state, key, features)}</div>
        </div>`,
    )}
    ${roles.length > 0 ? replaceBox(state, layer === 'facilities' ? 'facilities of this type' : layer) : html`<p class="hint">This replaces the park’s ${layer}.</p>`}`;
}

function tableChoices(state: FormState, { headers, rows }: Table): Content {
  const target = tableTargetOf(state.cells);
  const options: Option[] = [
    ['', 'None'],
    ...headers.flatMap((name, at) => (name ? [withSample(name, rows[0]?.cells[at])] : [])),
  ];
  const selects = TABLE_SHAPES[target].fields.flatMap(field =>
    columnsOf(field).map((column, at) =>
      select(state, `column_${column}`, `${field.label}${at > 0 ? ' (Spanish)' : ''} column`, options),
    ),
  );
  return html`<h2>Which column is which</h2>
    <div class="grid">${target === 'facilities' && typeSelect(state)}${selects}</div>
    ${target === 'facilities' && replaceBox(state, 'facilities of this type')}`;
}

const layerOptions = (layers: GisLayer[]): Option[] => layers.map(({ name }, at) => [String(at), name]);

export function choicesView(visit: Visit, file: ImportFile, state: FormState): Content {
  const features = 'layers' in file ? featuresOf(file.layers, state.cells) : [];
  const targets = 'table' in file ? Object.keys(TABLE_SHAPES) : layersSuiting(features);
  return html`<div class="grid">
      ${'layers' in file && file.layers.length > 1 && select(state, 'layer', 'Layer', layerOptions(file.layers), redrawing('#targets, #choices'))}
      <div id="targets">
        ${select(state, 'target', 'Import as', codeOptions(targets), redrawing('#choices, #into'))}
      </div>
      <div id="into">
        ${state.cells.target !== 'parks' && select(state, 'park_id', 'Into the park', parkOptions(visit, 'Choose a park'))}
      </div>
    </div>
    <div id="choices" class="stack">
      ${'table' in file ? tableChoices(state, file.table) : layerChoices(state, features)}
    </div>`;
}
