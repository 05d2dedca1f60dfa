// For the backup: recap titles and notes move from one preference to records of their own, and removed photos are named.
import { database } from '../../device/database';
import type { SqlStatement } from '../../device/database.types';
import { newId } from '../../device/newId';
import { replaceRows, selectBodies } from '../rows';

const EDITS = "FROM preferences WHERE key = 'visitEdits'";

/** They join an account unasked only where everything on the phone belongs to it, and no other has signed in here. */
async function soleOwner(): Promise<string | null> {
  const rows = await database.select<{ body: string }>(
    'SELECT body FROM tracks UNION ALL SELECT body FROM waypoints UNION ALL SELECT body FROM trips',
  );
  const [seen = {}] = await selectBodies<object>("SELECT body FROM preferences WHERE key = 'ownerEmails'");
  const owners = new Set<string | null>([...rows.map(row => JSON.parse(row.body).userId), ...Object.keys(seen)]);
  return rows.length > 0 && owners.size === 1 ? [...owners][0] : null;
}

interface StoredWaypoint {
  id: string;
  photos: { id: string }[];
  uploadedPhotoIds?: string[];
}

/** A photo that was removed but is still in the backup must now be named, or the backup would return it. */
async function namingRemovedPhotos(): Promise<SqlStatement[]> {
  const rows = (await selectBodies<StoredWaypoint>('SELECT body FROM waypoints')).flatMap(waypoint => {
    const { id, photos, uploadedPhotoIds = [] } = waypoint;
    // The server calls the photo of a waypoint that lists none `main`.
    const kept = ['main', ...photos.map(photo => photo.id)];
    const removedPhotoIds = uploadedPhotoIds.filter(photoId => !kept.includes(photoId));
    return removedPhotoIds.length > 0 ? [[id, JSON.stringify({ ...waypoint, removedPhotoIds })]] : [];
  });
  return replaceRows('waypoints (id, body)', rows);
}

export async function recaps(): Promise<SqlStatement[]> {
  const [edits = {}] = await selectBodies<Record<string, object>>(`SELECT body ${EDITS}`);
  const userId = Object.keys(edits).length > 0 ? await soleOwner() : null;
  const rows = Object.entries(edits).map(([visitId, edit]) => {
    const id = newId();
    return [id, JSON.stringify({ id, userId, revision: 1, synced: false, visitId, ...edit })];
  });
  return [
    ['CREATE TABLE recaps (id TEXT PRIMARY KEY, body TEXT NOT NULL)'],
    ...replaceRows('recaps (id, body)', rows),
    [`DELETE ${EDITS}`],
    ...(await namingRemovedPhotos()),
  ];
}
