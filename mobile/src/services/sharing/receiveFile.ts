// A file from outside, on its way in: read and previewed first, and kept only when the visitor says so.
import { xmlText } from '@guide/core/decoding';
import { checkGpxSize, FileFault, readingGpx, ZIP_BYTES_MAX } from '@guide/core/formats';
import type { TracePoint, Track } from '@guide/core/model';
import { outlining, receiving, type Received } from '@guide/core/visit';
import { putPoints } from '../../db/pointsTable';
import { documentPicker } from '../../device/documentPicker';
import { files } from '../../device/files';
import type { OutsideFile } from '../../device/files.types';
import { links } from '../../device/links';
import type { Incoming } from '../../device/links.types';
import { newId } from '../../device/newId';
import { catalog } from '../catalog';
import { inSlices, stretchOf, type OnProgress } from '../inSlices';
import { oneAtATime } from '../inTurn';
import { observable } from '../observable';
import { trackRecords, waypointRecords } from '../records';
import { inVisitorsWords } from './fileFaults';
import { importArchive, openArchive, type OpenArchive } from './importArchive';

type Contents =
  { state: 'gpx'; received: Received; outline: TracePoint[] } | { state: 'archive'; archive: OpenArchive };

export type Arrival = { path: string; name: string } & (
  Contents | { state: 'reading'; progress: number } | { state: 'failed'; error: unknown }
);

export const arrival = observable<Arrival | null>(null);

const BYTES_A_READ = 65_536;

function checkSize(name: string, bytes: number) {
  if (!/\.zip$/i.test(name)) checkGpxSize(bytes);
  else if (bytes > ZIP_BYTES_MAX) throw new FileFault('archiveTooLarge', { limit: ZIP_BYTES_MAX / 1e9 });
}

async function readContents(path: string, name: string, onProgress: OnProgress): Promise<Contents> {
  const size = await files.size(path);
  const start = await files.readBytes(path, { start: 0, length: 2 });
  if (String.fromCharCode(...start) === 'PK') return { state: 'archive', archive: await openArchive(path) };

  checkGpxSize(size);
  const bytes = new Uint8Array(size);
  for (let at = 0; at < size; at += BYTES_A_READ) {
    bytes.set(await files.readBytes(path, { start: at, length: BYTES_A_READ }), at);
    onProgress((0.3 * at) / size);
  }
  const document = await inSlices(readingGpx(xmlText(bytes)), stretchOf(onProgress, 0.3, 0.85));
  const context = { fallbackName: name.replace(/\.\w+$/, ''), parks: catalog.get().parks, nowMs: Date.now(), newId };
  const received = await inSlices(receiving(document, context), stretchOf(onProgress, 0.85, 1));
  return { state: 'gpx', received, outline: await inSlices(outlining(received.tracks.map(track => track.points))) };
}

/** Removing a file waits its turn behind an import, which goes on if its screen is left. */
const inTurn = oneAtATime();

export const restoreArchive = (archive: OpenArchive, onProgress: OnProgress): Promise<void> =>
  inTurn(() => importArchive(archive, onProgress)).catch(error => Promise.reject(inVisitorsWords(error)));

export async function dismissArrival(): Promise<void> {
  const path = arrival.get()?.path;
  arrival.set(null);
  if (path) await inTurn(() => files.remove(path));
}

/** Never throws: the outcome, good or bad, is put in `arrival`. */
export async function receiveFile({ uri, name, sizeBytes }: OutsideFile): Promise<void> {
  const previous = arrival.get()?.path;
  const file = { path: `tmp/arrival-${newId()}`, name };
  const isWanted = () => arrival.get()?.path === file.path;
  let shownPercent = 0;
  arrival.set({ ...file, state: 'reading', progress: 0 });
  try {
    if (previous) await inTurn(() => files.remove(previous));
    checkSize(name, sizeBytes ?? 0);
    await files.copyIn(uri, file.path);
    const contents = await readContents(file.path, name, progress => {
      if (!isWanted()) throw new Error('The visitor has moved on.');
      if (progress * 100 < shownPercent + 2) return;
      shownPercent = progress * 100;
      arrival.set({ ...file, state: 'reading', progress });
    });
    if (isWanted()) arrival.set({ ...file, ...contents });
  } catch (error) {
    if (isWanted()) arrival.set({ ...file, state: 'failed', error: inVisitorsWords(error) });
  }
}

export async function chooseFile(): Promise<void> {
  const file = await documentPicker.pick();
  if (file) void receiveFile(file);
}

/** Takes the files that other apps hand over, the one that launched the app among them. */
export async function listenForFiles(): Promise<void> {
  const take = (incoming: Incoming | null) => (incoming?.kind === 'file' ? receiveFile(incoming.file) : undefined);
  links.subscribe(take);
  await take(await links.initial());
}

/** A route with no times is as long as its own reverse, so only its name tells the two apart. */
const isSameTrack = (kept: Track, track: Received['tracks'][number]) =>
  kept.imported &&
  kept.distanceM === track.distanceM &&
  kept.elapsedS === track.elapsedS &&
  (track.elapsedS > 0 ? kept.startedAt === track.startedAt : kept.name === track.name);

/** What the phone lacks, so that opening a file twice doubles nothing. */
export const notYetKept = ({ tracks, waypoints }: Received): Received => ({
  tracks: tracks.filter(track => !trackRecords.get().some(kept => isSameTrack(kept, track))),
  waypoints: waypoints.filter(
    place =>
      !waypointRecords
        .get()
        .some(kept => kept.lat === place.lat && kept.lng === place.lng && kept.title === place.title),
  ),
});

export async function keepReceived(received: Received): Promise<void> {
  const { tracks, waypoints } = notYetKept(received);
  for (const { points, ...track } of tracks) await trackRecords.save(track, putPoints(track.id, points));
  await waypointRecords.saveAll(
    waypoints.map(waypoint => (trackRecords.find(waypoint.trackId ?? '') ? waypoint : { ...waypoint, trackId: null })),
  );
}
