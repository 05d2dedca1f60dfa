// A day's plan as lines and pins.
import { bboxOf, padBbox, toLatLng, toPosition } from '@guide/core/geo';
import type { Bbox, LatLng, Trail } from '@guide/core/model';
import type { DayPlan } from '@guide/core/trip';
import { t } from '../../i18n';
import type { Wording } from '../../i18n/wording';
import { nameOfStop } from '../../services/trips/stops';
import { mapInk } from '../../theme';
import type { SceneLayer, SceneLine, ScenePin } from '../map/scene';
import { routeLine, straightLine } from '../map/sceneParts';
import { CLOSED_LINE } from '../map/trailLooks';

export const PLAN_LAYER = 'trip-plan';
export const CAMPSITE_PIN = 'campsite';
const FRAME_MARGIN_M = 120;

/** The map marks what is closed now. These may close only on the day of the trip. */
export const closedLines = (segments: readonly Trail[]): SceneLine[] =>
  segments.map(({ id, geometry }) => ({ id: `closed-${id}`, path: geometry.coordinates, ...CLOSED_LINE }));

export const campsitePin = (place: LatLng): ScenePin => ({
  id: CAMPSITE_PIN,
  ...place,
  icon: 'tent',
  color: mapInk.camp,
  selected: true,
  label: t('trips.booking.myCampsite'),
  spoken: t('trips.booking.myCampsite'),
});

export function planLayer(plan: DayPlan, campsite: LatLng | null, say: Wording): SceneLayer {
  const lines = closedLines(plan.closed);
  const pins = campsite ? [campsitePin(campsite)] : [];
  for (const { stop, leg, walk } of plan.stops) {
    const [place] = stop.points;
    if (!place) continue;
    if (leg?.by === 'trail') {
      lines.push({ ...routeLine(`to-${stop.id}`, leg.route.line), width: 3.5 });
      lines.push(straightLine(`off-${stop.id}`, toLatLng(leg.route.line[leg.route.line.length - 1]), place));
    }
    if (walk?.route) lines.push(routeLine(stop.id, walk.route.line));
    const name = nameOfStop(stop, say);
    const text = String(pins.length + (campsite ? 0 : 1));
    pins.push({ id: stop.id, ...place, text, color: mapInk.nature, label: name, spoken: `${text}. ${name}` });
  }
  return { id: PLAN_LAYER, lines, pins };
}

/** Null for a layer with nothing in it. */
export function frameOf({ lines = [], pins = [] }: SceneLayer): Bbox | null {
  const box = bboxOf([
    ...lines.flatMap(line => (line.id.startsWith('closed-') ? [] : line.path)),
    ...pins.map(toPosition),
  ]);
  return box && padBbox(box, FRAME_MARGIN_M);
}
