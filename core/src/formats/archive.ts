// The contents of the personal archive, which alone among exports holds every exact place.
import { strFromU8 } from 'fflate';
import * as v from 'valibot';
import {
  InstantSchema,
  TRACK_POINTS_MAX,
  TracePointSchema,
  TrackSchema,
  TripSchema,
  WaypointSchema,
  type TracePoint,
} from '../model';
import { FileFault } from './fault';
import { POINTS_A_STEP, type Work } from './work';
import type { OpenZip } from './zipReader';

export const ARCHIVE_INDEX = 'archive.json';
export const ARCHIVE_FORMAT = 'state-park-guide-archive/1';

const ArchiveIndexSchema = v.object({
  format: v.literal(ARCHIVE_FORMAT),
  exportedAt: InstantSchema,
  tracks: v.array(TrackSchema),
  waypoints: v.array(WaypointSchema),
  trips: v.array(TripSchema),
  /** The photo files that the zip must hold. */
  photoFiles: v.array(v.string()),
  /** Settings and the like by name, each checked by the feature that owns it. */
  values: v.record(v.string(), v.unknown()),
});
export type ArchiveIndex = v.InferOutput<typeof ArchiveIndexSchema>;

export const archivedPointsName = (trackId: string) => `points/${trackId}.jsonl`;

function parsed(json: string, entry: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    throw new FileFault('archiveDamaged', { entry });
  }
}

/** Also checks that every file which the index names is there, so that a fault shows before anything is written. */
export async function readArchiveIndex(zip: OpenZip): Promise<ArchiveIndex> {
  if (!zip.has(ARCHIVE_INDEX)) throw new FileFault(zip.has('doc.kml') ? 'otherFormat' : 'notArchive', { kind: 'KMZ' });
  const result = v.safeParse(ArchiveIndexSchema, parsed(strFromU8(await zip.bytesOf(ARCHIVE_INDEX)), ARCHIVE_INDEX));
  if (!result.success) {
    const path = v.getDotPath(result.issues[0]) ?? 'format';
    throw path === 'format'
      ? new FileFault('notArchive')
      : new FileFault('archiveDamaged', { entry: `${ARCHIVE_INDEX} (${path})` });
  }
  const { tracks, photoFiles } = result.output;
  const missing = [...tracks.map(track => archivedPointsName(track.id)), ...photoFiles].find(name => !zip.has(name));
  if (missing) throw new FileFault('archiveDamaged', { entry: missing });
  return result.output;
}

/** A line holds a JSON array of points, so that a long track is written and read in steps. */
export function* writingArchivedPoints(points: readonly TracePoint[]): Work<string> {
  const lines: string[] = [];
  for (let at = 0; at < points.length; at += POINTS_A_STEP) {
    lines.push(`${JSON.stringify(points.slice(at, at + POINTS_A_STEP))}\n`);
    yield at / points.length;
  }
  return lines.join('');
}

const PointsSchema = v.array(TracePointSchema);
const NEWLINE = 10;

export function* readingArchivedPoints(bytes: Uint8Array, entry: string): Work<TracePoint[]> {
  const points: TracePoint[] = [];
  for (let at = 0, end = 0; at < bytes.length; at = end) {
    end = bytes.indexOf(NEWLINE, at) + 1 || bytes.length;
    const result = v.safeParse(PointsSchema, parsed(strFromU8(bytes.subarray(at, end), true).trim() || '[]', entry));
    if (!result.success) throw new FileFault('archiveDamaged', { entry });
    for (const point of result.output) points.push(point);
    if (points.length > TRACK_POINTS_MAX) throw new FileFault('tooManyPoints', { limit: TRACK_POINTS_MAX });
    yield end / bytes.length;
  }
  return points;
}
