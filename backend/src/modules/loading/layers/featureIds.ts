// Gives features ids that last from one load to the next, so that closures and trip stops survive an update.
import { haversineM } from '@guide/core/geo';
import type { Position } from '@guide/core/model';
import { groupBy } from 'es-toolkit/array/groupBy';
import { hash } from 'node:crypto';
import { valueKey } from '../files/text';

export const idFrom = (prefix: string, ...parts: unknown[]): string =>
  `${prefix}-${hash('sha256', JSON.stringify(parts)).slice(0, 14)}`;

/** What makes a feature itself. */
export interface Identity {
  /** Trail, road, or the facility's type. */
  sort: string;
  name: string;
  /** A point, or the centre of a line’s box and then its two ends. */
  marks: Position[];
  agencyId?: string;
}

/** A resurvey moves a feature by a few metres, and it is still the same feature. */
const SAME_PLACE_M = 25;

const apartM = (a: Position, b: Position) => haversineM(a[1], a[0], b[1], b[0]);

/** How far the worst-matched mark of either is from any mark of the other. */
const shiftM = (a: Position[], b: Position[]) => {
  const from = (marks: Position[], others: Position[]) =>
    marks.map(mark => Math.min(...others.map(other => apartM(mark, other))));
  return Math.max(...from(a, b), ...from(b, a));
};

/** A cell's side is over `SAME_PLACE_M` as far north as land goes, so a match lies in one of nine cells. */
const CELLS_PER_DEGREE = 500;

function indexByPlace(known: [id: string, identity: Identity][]) {
  const cellOf = ({ marks: [[lng, lat]] }: Identity, east = 0, north = 0) =>
    `${Math.floor(lng * CELLS_PER_DEGREE) + east},${Math.floor(lat * CELLS_PER_DEGREE) + north}`;
  const cells = groupBy(known, ([, identity]) => cellOf(identity));
  const steps = [-1, 0, 1];
  return (identity: Identity) =>
    steps.flatMap(east => steps.flatMap(north => cells[cellOf(identity, east, north)] ?? []));
}

function freshIds(prefix: string, parkId: string, identities: readonly Identity[]): string[] {
  const agencyKey = ({ sort, agencyId }: Identity) => `${sort}/${agencyId}`;
  const sharers = new Map<string, number>();
  for (const identity of identities) sharers.set(agencyKey(identity), (sharers.get(agencyKey(identity)) ?? 0) + 1);

  const seen = new Map<string, number>();
  return identities.map(identity => {
    const { sort, name, marks, agencyId } = identity;
    const place = marks.map(([lng, lat]) => `${lng.toFixed(5)},${lat.toFixed(5)}`).sort();
    const isAlone = agencyId && sharers.get(agencyKey(identity)) === 1;
    const id = isAlone ? idFrom(prefix, parkId, sort, agencyId) : idFrom(prefix, parkId, sort, valueKey(name), place);
    const copies = (seen.get(id) ?? 0) + 1;
    seen.set(id, copies);
    return copies === 1 ? id : `${id}-${copies}`;
  });
}

/** A feature whose own id is new takes over the id of a known one of its sort at its place, renamed or not. */
export function lastingIds(
  prefix: string,
  parkId: string,
  identities: readonly Identity[],
  known: ReadonlyMap<string, Identity>,
): string[] {
  const ids = freshIds(prefix, parkId, identities);
  const present = new Set(ids);
  const orphansNear = indexByPlace([...known].filter(([id]) => !present.has(id)));

  const pairs: { at: number; id: string; cost: number }[] = [];
  identities.forEach((identity, at) => {
    if (known.has(ids[at])) return;
    for (const [id, old] of orphansNear(identity)) {
      if (old.sort !== identity.sort) continue;
      const shift = shiftM(old.marks, identity.marks);
      const isRenamed = valueKey(old.name) !== valueKey(identity.name);
      // Campsites stand close together, so a new name counts as the old feature only on the very same spot.
      if (shift <= (isRenamed ? 1 : SAME_PLACE_M)) pairs.push({ at, id, cost: shift + (isRenamed ? SAME_PLACE_M : 0) });
    }
  });

  const adopters = new Set<number>();
  for (const { at, id } of pairs.sort((a, b) => a.cost - b.cost)) {
    if (adopters.has(at) || present.has(id)) continue;
    ids[at] = id;
    adopters.add(at);
    present.add(id);
  }
  return ids;
}
