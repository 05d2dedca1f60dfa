// "Export everything": the one export that is complete, hidden places included.
import {
  ARCHIVE_FORMAT,
  ARCHIVE_INDEX,
  archivedPointsName,
  FileFault,
  safeFileName,
  writingArchivedPoints,
  writingGpx,
  ZIP_BYTES_MAX,
  type ArchiveIndex,
} from '@guide/core/formats';
import { isPlaced, type Owned, type Waypoint } from '@guide/core/model';
import { dateIn } from '@guide/core/time';
import { readPointsInPages } from '../../db/pointPages';
import { files } from '../../device/files';
import { t } from '../../i18n';
import { zoneOf } from '../catalog';
import { inSlices, type OnProgress } from '../inSlices';
import { askYesOrNo } from '../prompts';
import { trackRecords, tripRecords, waypointRecords } from '../records';
import { waypointFolder, waypointPhotoPath, waypointThumbPath } from '../waypointFiles';
import { valuesToArchive } from './archivedValues';
import { inVisitorsWords } from './fileFaults';
import { writeZip, type ZipEntry } from './fileWriters';
import { shareOut, type ShareResult } from './shareOut';

/** The archive keeps photos under the paths that the app does. */
export const photoFilesOf = ({ id, photos }: Waypoint) =>
  photos.flatMap(photo => [waypointPhotoPath(id, photo.id), waypointThumbPath(id, photo.id)]);

const unowned = <T extends Owned>(record: T): T => ({ ...record, userId: null, synced: false });

async function photosOnDisk(waypoints: readonly Waypoint[]): Promise<string[]> {
  const paths: string[] = [];
  let bytes = 0;
  for (const waypoint of waypoints) {
    const folder = waypointFolder(waypoint.id);
    for (const { name, sizeBytes } of await files.list(folder)) {
      if (!photoFilesOf(waypoint).includes(`${folder}/${name}`)) continue;
      paths.push(`${folder}/${name}`);
      bytes += sizeBytes;
    }
  }
  if (bytes > ZIP_BYTES_MAX) throw new FileFault('archiveTooLarge', { limit: ZIP_BYTES_MAX / 1e9 });
  return paths;
}

export async function writeArchive(path: string, onProgress?: OnProgress): Promise<void> {
  const tracks = trackRecords
    .get()
    .filter(track => track.state === 'saved')
    .map(unowned);
  const waypoints = waypointRecords.get().map(waypoint => ({ ...unowned(waypoint), photoUrl: null }));
  const index: ArchiveIndex = {
    format: ARCHIVE_FORMAT,
    exportedAt: new Date().toISOString(),
    tracks,
    waypoints,
    trips: tripRecords.get().map(unowned),
    photoFiles: await photosOnDisk(waypoints),
    values: valuesToArchive(),
  };
  const places = waypoints
    .filter(waypoint => isPlaced(waypoint))
    .map(waypoint => ({
      ...waypoint,
      name: waypoint.title,
      alt: waypoint.elevationM,
      t: waypoint.undated ? null : Date.parse(waypoint.createdAt),
    }));
  const trackEntries = tracks.flatMap(({ id, name }, number): ZipEntry[] => [
    [archivedPointsName(id), async () => inSlices(writingArchivedPoints(await readPointsInPages(id)))],
    [
      `gpx/${safeFileName(`${tracks.length - number} ${name}`, 'gpx')}`,
      async () => inSlices(writingGpx({ name, tracks: [{ name, points: await readPointsInPages(id) }] })),
    ],
  ]);
  const entries: ZipEntry[] = [
    ['README.txt', () => `${t('sharing.archive.complete')}\r\n\r\n${t('sharing.archive.howToRestore')}\r\n`],
    [ARCHIVE_INDEX, () => JSON.stringify(index)],
    ['gpx/waypoints.gpx', () => inSlices(writingGpx({ waypoints: places }))],
    ...trackEntries,
    ...index.photoFiles.map((photo): ZipEntry => [photo, () => files.readBytes(photo)]),
  ];
  await writeZip(path, entries, onProgress);
}

export async function exportEverything(onProgress?: OnProgress): Promise<ShareResult> {
  const question = {
    title: t('sharing.archive.export'),
    body: t('sharing.archive.complete'),
    yes: t('sharing.archive.confirm'),
  };
  if (!(await askYesOrNo(question))) return 'cancelled';
  const title = t('sharing.archive.fileName', { date: dateIn(Date.now(), zoneOf(null)) });
  const file = {
    name: safeFileName(title, 'zip'),
    mimeType: 'application/zip',
    write: (path: string) => writeArchive(path, onProgress),
  };
  return shareOut({ title, files: [file], forKeeping: true }).catch(error => Promise.reject(inVisitorsWords(error)));
}
