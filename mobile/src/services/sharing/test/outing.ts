// Puts a park, a walk and its photos on the fake phone.
import sharp from 'sharp';
import { aTrack, aWaypoint, park, steps } from '../../../../../core/src/visit/test/outing';

export * from '../../../../../core/src/visit/test/outing';

export const drawnPhoto = (n = 0) =>
  sharp({ create: { width: 64, height: 48, channels: 3, background: `hsl(${n * 50}, 50%, 50%)` } })
    .jpeg()
    .toBuffer();

/** Modules are looked up on each call, because a test may have restarted the app. */
export async function openPhone() {
  await require('../../launch').openStorage();
  const { catalog } = require('../../catalog');
  catalog.set({
    ...catalog.get(),
    parks: [park, { ...park, id: 'otter', name: { en: 'Otter Point', es: '' }, boundary: null }],
  });
}

export async function saveOuting({ track = aTrack(steps(1, 100)), waypoints = [aWaypoint(1)] } = {}) {
  const { files } = require('../../../device/files');
  const { deletePoints, putPoints } = require('../../../db/pointsTable');
  const { trackRecords, waypointRecords } = require('../../records');
  const { waypointPhotoPath, waypointThumbPath } = require('../../waypointFiles');
  const { points, ...record } = track;
  await trackRecords.save(record, [deletePoints(track.id), ...putPoints(track.id, points)]);
  for (const [n, { id, photos }] of waypoints.entries()) {
    for (const pathOf of photos.length ? [waypointPhotoPath, waypointThumbPath] : []) {
      await files.writeBytes(pathOf(id, photos[0].id), await drawnPhoto(n));
    }
  }
  await waypointRecords.saveAll(waypoints);
  return { track: record, waypoints };
}
