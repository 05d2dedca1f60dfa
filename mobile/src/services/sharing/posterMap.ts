// The map of a story, from our own layers and the packs on the phone.
import { bboxesOverlap, bboxOf, padBbox, toPosition } from '@guide/core/geo';
import type { Position, Trail } from '@guide/core/model';
import { trackLines } from '@guide/core/track';
import { t } from '../../i18n';
import type { Wording } from '../../i18n/wording';
import type { PosterMap, PosterTiles } from '../studio/studioProtocol';
import type { Story } from './story';

const SCALE_STEPS = [0.05, 0.1, 0.2, 0.5, 1, 2, 5, 10, 20, 50];
/** A frame shows about this far past a short route, and further past a long one. */
const SURROUNDINGS_M = 1200;

/** Heights and spare digits would only slow the message to the page. */
const flat = (line: readonly Position[]) =>
  line.map(([lng, lat]): Position => [Math.round(lng * 1e6) / 1e6, Math.round(lat * 1e6) / 1e6]);

/** Null where the story shows no place. It is framed on what is shown, so its centre gives nothing away. */
export function posterMapOf(
  story: Story,
  segments: readonly Trail[],
  packs: PosterTiles[],
  say: Wording,
): PosterMap | null {
  const lines = trackLines(story.shown.outline).map(flat);
  const pins = story.sights.flatMap(({ place, pin }) =>
    place ? [{ lat: place.lat, lng: place.lng, number: story.kind === 'waypoint' ? null : pin }] : [],
  );
  const bbox = bboxOf([...lines.flat(), ...pins.map(toPosition)]);
  if (!bbox) return null;

  const around = padBbox(bbox, SURROUNDINGS_M + (story.shown.figures?.distanceM ?? 0));
  const near = segments.filter(({ geometry }) => bboxesOverlap(around, bboxOf(geometry.coordinates) ?? around));
  const linesOf = (kind: Trail['kind']) =>
    near.filter(segment => segment.kind === kind).map(({ geometry }) => flat(geometry.coordinates));
  const source = [...new Set(story.parks.map(park => say.mapSource(park) || story.brand))].join('; ');
  return {
    lines,
    pins,
    packs,
    trails: linesOf('trail'),
    roads: linesOf('road'),
    rings: story.parks.flatMap(park => park.boundary?.coordinates.flat().map(flat) ?? []),
    attribution: source && t('sharing.story.mapCredit', { source }),
    scales: SCALE_STEPS.map(step => ({ metres: step * say.longUnitM, label: `${step} ${say.longUnit}` })),
  };
}
