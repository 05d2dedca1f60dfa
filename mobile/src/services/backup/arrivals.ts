// Applies what the server says of one record: its version, or that it was deleted.
import type { FullTrack, Owned } from '@guide/core/model';
import { mergeWaypoints } from '@guide/core/waypoint';
import { putDeletion, wasDeleted, type DeletionState } from '../../db/deletionsTable';
import { isFreshImport, settleImport } from '../../db/importsTable';
import { deletePoints, putPoints } from '../../db/pointsTable';
import type { AccountSession } from '../account/session';
import type { OwnedRecords } from '../ownedRecords';
import { waypointRecords } from '../records';
import { giveNewId } from './newIds';
import { downloadPhotos, photosToUpload, removeDroppedPhotos, type HeldWaypoint } from './photos';

const isSame = (a: Owned, b?: Owned) => JSON.stringify(a) === JSON.stringify(b);

/** False for a record deleted here, edited here since, or held here for another account. */
async function isWanted(userId: string, { kind }: Pick<OwnedRecords<Owned>, 'kind'>, there: Owned, here?: Owned) {
  if (!here) return !(await wasDeleted({ userId, kind, id: there.id }));
  return (here.userId ?? userId) === userId && here.revision <= there.revision;
}

async function takeWaypoint(session: AccountSession, there: HeldWaypoint) {
  const { id } = there;
  const wants = (here?: Owned) => isWanted(session.userId, waypointRecords, there, here);
  let before: HeldWaypoint | undefined;
  try {
    // The photos come first, so that a waypoint shows with them. If one fails, the rest still arrives.
    if (await wants(waypointRecords.find(id))) await downloadPhotos(session, there);
  } finally {
    const after = await waypointRecords.reconcile(
      id,
      async (here?: HeldWaypoint) => {
        if (!(await wants(here))) return undefined;
        const joined = here && !here.synced ? mergeWaypoints(there, here) : there;
        const merged = joined === there ? there : { ...joined, revision: there.revision + 1, synced: false };
        const next = { ...merged, synced: merged.synced && (await photosToUpload(merged)).length === 0 };
        before = here;
        return isSame(next, here) ? undefined : next;
      },
      [settleImport(id)],
    );
    if (before && after) await removeDroppedPhotos(before, after);
    // Clears the photos of one that was deleted here while they were on their way.
    await waypointRecords.forget(id, () => false);
  }
}

/** The later edit wins, and of two at the same moment the server's. */
export async function takeVersion(session: AccountSession, records: OwnedRecords<Owned>, item: Owned): Promise<void> {
  if (records.kind === 'waypoints') return takeWaypoint(session, item as HeldWaypoint);
  const { points, ...there } = item as Owned & Partial<Pick<FullTrack, 'points'>>;
  const needsPoints = points && records.find(there.id)?.revision !== there.revision;
  await records.reconcile(
    there.id,
    async here => ((await isWanted(session.userId, records, there, here)) && !isSame(there, here) ? there : undefined),
    [settleImport(there.id), ...(needsPoints ? [deletePoints(there.id), ...putPoints(there.id, points)] : [])],
  );
}

/** A deletion beats any edit. Only what the visitor has since imported from an archive lives on, under a new id. */
export async function takeDeletion(
  userId: string,
  records: OwnedRecords<Owned>,
  id: string,
  state: DeletionState = 'settled',
): Promise<void> {
  if (records.find(id)?.userId === userId && (await isFreshImport(id))) await giveNewId(records, id);
  await records.forget(id, here => here.userId === userId, [putDeletion({ userId, kind: records.kind, id }, state)]);
}
