// What an import would do: its counts, and its shapes on the park's map.
import { toPosition } from '@guide/core/geo';
import type { Position } from '@guide/core/model';
import {
  waterIdAt,
  type ImportCounts,
  type ImportOutcome,
  type ImportPlan,
} from '../../modules/loading/importing/plan';
import { html, type Html } from '../views/html';
import { mapView, type PreviewShape } from '../views/mapView';
import { trailTitle } from '../views/trailPicker';
import { counted, figure, labelOf } from '../views/wording';

/** More would only slow the page. */
const POINTS_SHOWN_MAX = 100_000;

export const countsText = (counts: ImportCounts): string =>
  Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([outcome, count]) => `${figure(count)} ${outcome}`)
    .join(', ');

function shapesOf(plan: ImportPlan, { addedIds, changedIds }: ImportOutcome, isBoundary: boolean): PreviewShape[] {
  const shape = (id: string, label: string, line: Position[]): PreviewShape => ({
    outcome: addedIds.has(id) ? 'added' : changedIds.has(id) ? 'changed' : 'unchanged',
    label,
    line,
  });
  const shapes = [
    ...plan.trails.map(trail => shape(trail.id, trailTitle(trail), trail.geometry.coordinates)),
    ...plan.facilities.map(site => shape(site.id, `${labelOf(site.type)} ${site.name}`, [toPosition(site)])),
    ...plan.parks.flatMap(park =>
      (isBoundary ? (park.boundary?.coordinates.flat() ?? []) : [[toPosition(park)]]).map(line =>
        shape(park.id, park.name.en, line),
      ),
    ),
    ...(plan.water?.features ?? []).map((water, at) =>
      shape(waterIdAt(at), 'Water', water.type === 'Polygon' ? water.coordinates[0] : water.coordinates),
    ),
  ];
  const step = Math.ceil(shapes.reduce((sum, { line }) => sum + line.length, 0) / POINTS_SHOWN_MAX);
  const thinned = (line: Position[]) => line.filter((_, at) => at % step === 0 || at === line.length - 1);
  return shapes.map(({ line, ...rest }) => ({ ...rest, line: thinned(line).map(([lng, lat]) => [lng, lat]) }));
}

function factsOf({ inFile, skipped, trails, facilities }: ImportPlan): string {
  const lengthM = trails.reduce((sum, trail) => sum + trail.lengthM, 0);
  const types = [...new Set(facilities.map(({ type }) => type))];
  return [
    `Takes ${figure(inFile - skipped)} of the file’s ${figure(inFile)}`,
    trails.length > 0 && `${counted(trails.length, 'segment')}, ${figure(lengthM)} m`,
    ...types.map(type => `${labelOf(type)}: ${figure(facilities.filter(site => site.type === type).length)}`),
  ]
    .filter(Boolean)
    .join(' · ');
}

export const previewView = (
  plan: ImportPlan,
  outcome: ImportOutcome,
  target: string,
  parkId: string | undefined,
): Html =>
  html`<ul class="counts">
      ${Object.entries(outcome.counts).map(([name, count]) => html`<li class="${name}"><strong>${figure(count)}</strong> ${name}</li>`)}
    </ul>
    <p>${factsOf(plan)}</p>
    ${mapView({ parkId, shapes: shapesOf(plan, outcome, target === 'boundary') })}`;
