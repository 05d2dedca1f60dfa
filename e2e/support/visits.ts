// A visit to put on a phone, as a personal archive that the app itself imports.
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  ARCHIVE_FORMAT,
  ARCHIVE_INDEX,
  archivedPointsName,
  finish,
  writingArchivedPoints,
  zipWriter,
} from '@guide/core/formats';
import { toLatLng } from '@guide/core/geo';
import type { ContentLists, TracePoint } from '@guide/core/model';
import { trackFigures } from '@guide/core/track';
import { routeOfTrail, summariseTrails } from '@guide/core/trails';
import sharp from 'sharp';
import { TEST_DATA } from './settings';
import { drawnPhoto, type Visitor } from './visitor';

export const VISIT_START_MS = Date.parse('2026-10-17T14:00:00Z');

/** A walk along the longest trail published. */
export function longestWalk({ trails }: ContentLists) {
  const trail = summariseTrails(trails).sort((a, b) => b.lengthM - a.lengthM)[0];
  const { line, minutes } = routeOfTrail(trails.filter(segment => trail.segmentIds.includes(segment.id)));
  const points = line.map((position, i): TracePoint => ({
    ...toLatLng(position),
    ...{
      alt: position[2] ?? null,
      acc: 5,
      seg: 0,
      t: VISIT_START_MS + Math.round((i / line.length) * minutes * 60) * 1000,
    },
  }));
  return { parkId: trail.parkId, trailName: trail.name, points };
}

async function photoNumber(n: number, real: boolean) {
  if (!real) return drawnPhoto(`hsl(${n * 47}, 40%, 50%)`);
  const folder = join(
    TEST_DATA!,
    'erving',
    readdirSync(join(TEST_DATA!, 'erving')).find(name => !name.includes('.'))!,
    'photos',
  );
  const names = readdirSync(folder);
  return sharp(readFileSync(join(folder, names[n % names.length])))
    .resize(2048)
    .flop(n >= names.length)
    .jpeg()
    .toBuffer();
}

interface Planned {
  parkId: string;
  points: TracePoint[];
  name?: string;
  /** One waypoint each, spread along the walk. */
  sights?: Record<string, unknown>[];
  realPhotos?: boolean;
  /** Makes the walk part of a two-day trip of this name. */
  tripName?: string;
}

export async function visitArchive({
  parkId,
  points,
  name = 'Morning hike',
  sights = [],
  realPhotos = false,
  tripName,
}: Planned) {
  const startedAt = new Date(points[0].t!).toISOString();
  const trips = tripName
    ? [{ id: randomUUID(), name: tripName, parkIds: [parkId], startDate: '2026-10-17', endDate: '2026-10-18' }]
    : [];
  const track = {
    tripId: trips[0]?.id,
    id: randomUUID(),
    name,
    activity: 'hike',
    startedAt,
    parkId,
    ...trackFigures(points),
  };
  const waypoints = sights.map((sight, n) => {
    const { lat, lng, alt, t } = points[Math.floor((points.length * (n + 1)) / (sights.length + 1))];
    const photos = [{ id: randomUUID(), width: 800, height: 600 }];
    const made = { trackId: track.id, createdAt: new Date(t!).toISOString(), placedBy: 'fix' };
    return {
      id: randomUUID(),
      title: `Sight ${n + 1}`,
      type: 'view',
      lat,
      lng,
      elevationM: alt,
      parkId,
      photos,
      ...made,
      ...sight,
    };
  });
  const entries: [string, string | Uint8Array][] = [];
  for (const [n, { id, photos }] of waypoints.entries()) {
    if (photos.length === 0) continue;
    const photo = await photoNumber(n, realPhotos);
    entries.push([`photos/${id}/${photos[0].id}.jpg`, photo]);
    entries.push([`photos/${id}/${photos[0].id}-thumb.jpg`, await sharp(photo).resize(480).toBuffer()]);
  }
  const index = { format: ARCHIVE_FORMAT, exportedAt: startedAt, tracks: [track], waypoints, trips, values: {} };
  entries.push([ARCHIVE_INDEX, JSON.stringify({ ...index, photoFiles: entries.map(([path]) => path) })]);
  entries.push([archivedPointsName(track.id), finish(writingArchivedPoints(points))]);
  const zip = zipWriter(VISIT_START_MS);
  const bytes = Buffer.concat([...entries.map(entry => finish(zip.adding(...entry))), zip.end()]);
  return { bytes, track, waypoints };
}

export async function openFile(visitor: Visitor, name: string, buffer: Buffer) {
  await visitor.open('/app/Import');
  const chooser = visitor.page.waitForEvent('filechooser');
  await visitor.tap(/Choose a file|Elegir un archivo/);
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

export async function importArchive(visitor: Visitor, bytes: Buffer) {
  await openFile(visitor, 'archive.zip', bytes);
  await visitor.tap(/Import everything|Importar todo/);
  await visitor.text(/Past visits|Visitas anteriores/).waitFor();
}
