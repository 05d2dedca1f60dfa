// Finding waypoints among thousands.
import type { Waypoint, WaypointKind } from '../model';
import { foldedWords } from '../search';

export interface WaypointSieve {
  text: string;
  type?: WaypointKind;
  parkId?: string;
  /** From the first instant up to the second. */
  between?: readonly [string, string];
}

const ownWords = new WeakMap<Waypoint, string>();

function wordsOf(waypoint: Waypoint): string {
  const words =
    ownWords.get(waypoint) ?? foldedWords(`${waypoint.title} ${waypoint.note} ${waypoint.trailName ?? ''}`).join(' ');
  ownWords.set(waypoint, words);
  return words;
}

/** Every typed word must be in the title, note or trail, or in `labelOf`, whatever its case and accents. */
export function siftWaypoints(
  waypoints: readonly Waypoint[],
  { text, type, parkId, between }: WaypointSieve,
  labelOf: (waypoint: Pick<Waypoint, 'type' | 'parkId'>) => string,
): readonly Waypoint[] {
  const wanted = foldedWords(text);
  if (wanted.length === 0 && !type && !parkId && !between) return waypoints;
  const labels = new Map<string, string>();
  function labelWords(waypoint: Waypoint) {
    const key = `${waypoint.type} ${waypoint.parkId}`;
    const words = labels.get(key) ?? foldedWords(labelOf(waypoint)).join(' ');
    labels.set(key, words);
    return words;
  }
  return waypoints.filter(
    waypoint =>
      (!type || waypoint.type === type) &&
      (!parkId || waypoint.parkId === parkId) &&
      (!between || (!waypoint.undated && waypoint.createdAt >= between[0] && waypoint.createdAt < between[1])) &&
      wanted.every(word => wordsOf(waypoint).includes(word) || labelWords(waypoint).includes(word)),
  );
}
