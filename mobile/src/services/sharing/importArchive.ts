// Restores a personal archive. It removes nothing, and running it again picks up where it stopped.
import {
  archivedPointsName,
  openZip,
  readArchiveIndex,
  readingArchivedPoints,
  type ArchiveIndex,
  type OpenZip,
} from '@guide/core/formats';
import type { Owned } from '@guide/core/model';
import { markImported, readSuccessors } from '../../db/importsTable';
import { deletePoints, putPoints } from '../../db/pointsTable';
import type { SqlStatement } from '../../device/database.types';
import { files } from '../../device/files';
import { currentOwnerId } from '../account/signedInUser';
import { relinked } from '../backup/newIds';
import { inSlices, type OnProgress } from '../inSlices';
import { noteOutboxChange, type OwnedRecords } from '../ownedRecords';
import { allRecords, trackRecords, tripRecords, waypointRecords } from '../records';
import { valueRestorers } from './archivedValues';
import { photoFilesOf } from './exportArchive';

const WAYPOINTS_A_WRITE = 100;

export interface OpenArchive {
  zip: OpenZip;
  index: ArchiveIndex;
}

export async function openArchive(path: string): Promise<OpenArchive> {
  const zip = await openZip(range => files.readBytes(path, range), await files.size(path));
  const index = await readArchiveIndex(zip);
  valueRestorers(index.values);
  return { zip, index };
}

const isNewer = (there: Owned, here: Owned | undefined) => !here || here.revision < there.revision;

const restore = <T extends Owned>(records: OwnedRecords<T>, archived: T[], together: SqlStatement[] = []) =>
  records.reconcileEach(
    archived,
    (there, here) =>
      isNewer(there, here) ? { ...there, userId: here ? here.userId : currentOwnerId(), synced: false } : undefined,
    ({ id }) => (records.find(id) ? together : [...together, markImported(id)]),
  );

/** Leaves out what an earlier import already brought back under a new id, and points the rest at it. */
async function withoutRevived(index: ArchiveIndex): Promise<ArchiveIndex> {
  const isHere = (id: string) => allRecords.some(records => records.find(id));
  const newIds = new Map((await readSuccessors()).filter(([, successorId]) => isHere(successorId)));
  const rest = <T extends Owned>(list: T[]) => list.filter(({ id }) => !newIds.has(id));
  const { tracks, waypoints, trips } = index;
  return relinked({ ...index, tracks: rest(tracks), waypoints: rest(waypoints), trips: rest(trips) }, newIds);
}

export async function importArchive({ zip, index: whole }: OpenArchive, onProgress?: OnProgress): Promise<void> {
  const index = await withoutRevived(whole);
  const total = index.tracks.length + index.waypoints.length;
  let done = 0;
  await restore(tripRecords, index.trips);

  for (const track of index.tracks) {
    onProgress?.(done++ / total);
    if (!isNewer(track, trackRecords.find(track.id))) continue;
    const entry = archivedPointsName(track.id);
    const points = await inSlices(readingArchivedPoints(await zip.bytesOf(entry), entry));
    await restore(
      trackRecords,
      [{ ...track, state: 'saved' }],
      [deletePoints(track.id), ...putPoints(track.id, points)],
    );
  }

  const ready: typeof index.waypoints = [];
  for (const waypoint of index.waypoints) {
    onProgress?.(done++ / total);
    const here = waypointRecords.find(waypoint.id);
    // Paths come from checked ids and never from the zip, so no entry can write outside the photos folder.
    for (const path of photoFilesOf(here && !isNewer(waypoint, here) ? here : waypoint)) {
      if (zip.has(path) && !(await files.exists(path))) await files.writeBytes(path, await zip.bytesOf(path));
    }
    if (ready.push(waypoint) === WAYPOINTS_A_WRITE) await restore(waypointRecords, ready.splice(0));
  }
  await restore(waypointRecords, ready);
  for (const restoreValue of valueRestorers(index.values)) await restoreValue();
  noteOutboxChange();
}
