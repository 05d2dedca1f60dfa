// Restores a personal archive. It removes nothing, and running it again picks up where it stopped.
import {
  archivedPointsName,
  openZip,
  readArchiveIndex,
  readingArchivedPoints,
  type ArchiveIndex,
  type OpenZip,
} from '@guide/core/formats';
import type { Owned, Waypoint } from '@guide/core/model';
import { mergeWaypoints } from '@guide/core/waypoint';
import { markImported, readSuccessors } from '../../db/importsTable';
import { deletePoints, putPoints } from '../../db/pointsTable';
import type { SqlStatement } from '../../device/database.types';
import { files } from '../../device/files';
import { currentOwnerId } from '../account/signedInUser';
import { relinked } from '../backup/newIds';
import { inSlices, type OnProgress } from '../inSlices';
import { noteOutboxChange, type OwnedRecords } from '../ownedRecords';
import { allRecords, trackRecords, tripRecords, waypointRecords } from '../records';
import { noteLatePhoto } from '../waypointFiles';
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

/** The archive's version, if it is the later one. */
const laterOf = <T extends Owned>(there: T, here: T | undefined) => (isNewer(there, here) ? there : undefined);

/** Neither version costs the other a photo. Undefined if the phone's needs no change. */
function joinedWaypoint(there: Waypoint, here: Waypoint | undefined): Waypoint | undefined {
  if (!here) return there;
  const [later, earlier] = isNewer(there, here) ? [there, here] : [here, there];
  const merged = mergeWaypoints(later, earlier);
  return merged === later ? laterOf(there, here) : { ...merged, revision: later.revision + 1 };
}

function restore<T extends Owned>(
  records: OwnedRecords<T>,
  archived: T[],
  together: SqlStatement[] = [],
  join = laterOf<T>,
) {
  return records.reconcileEach(
    archived,
    (there, here) => {
      const joined = join(there, here);
      return joined && { ...joined, userId: here ? here.userId : currentOwnerId(), synced: false };
    },
    ({ id }) => (records.find(id) ? together : [...together, markImported(id)]),
  );
}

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
    const joined = joinedWaypoint(waypoint, here) ?? here ?? waypoint;
    // Paths come from checked ids and never from the zip, so no entry can write outside the photos folder.
    for (const photo of joined.photos) {
      const lacking = [];
      for (const path of photoFilesOf({ ...joined, photos: [photo] })) {
        if (zip.has(path) && !(await files.exists(path))) lacking.push(path);
      }
      for (const path of lacking) await files.writeBytes(path, await zip.bytesOf(path));
      if (here && lacking.length > 0) noteLatePhoto(photo.id);
    }
    if (ready.push(waypoint) === WAYPOINTS_A_WRITE) await restore(waypointRecords, ready.splice(0), [], joinedWaypoint);
  }
  await restore(waypointRecords, ready, [], joinedWaypoint);
  for (const restoreValue of valueRestorers(index.values)) await restoreValue();
  noteOutboxChange();
}
