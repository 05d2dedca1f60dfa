// A track's points, a row each, so that every one is safe as soon as it arrives.
import type { TracePoint } from '@guide/core/model';
import { database } from '../device/database';
import type { SqlStatement } from '../device/database.types';
import { replaceRows } from './rows';

export const readPoints = (trackId: string) =>
  database.select<TracePoint>('SELECT lat, lng, alt, acc, t, seg FROM track_points WHERE track_id = ? ORDER BY n', [
    trackId,
  ]);

/** `firstIndex` is the number of points that the track already has. */
export const putPoints = (trackId: string, points: readonly TracePoint[], firstIndex = 0): SqlStatement[] =>
  replaceRows(
    'track_points (track_id, n, seg, lat, lng, alt, acc, t)',
    points.map(({ seg, lat, lng, alt, acc, t }, index) => [trackId, firstIndex + index, seg, lat, lng, alt, acc, t]),
  );

export const deletePoints = (trackId: string): SqlStatement => [
  'DELETE FROM track_points WHERE track_id = ?',
  [trackId],
];

export const movePoints = (fromTrackId: string, toTrackId: string): SqlStatement => [
  'UPDATE track_points SET track_id = ? WHERE track_id = ?',
  [toTrackId, fromTrackId],
];
