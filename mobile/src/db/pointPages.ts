// Reads a long track a page at a time, since each reply from the database is parsed in one go.
import type { TracePoint } from '@guide/core/model';
import { database } from '../device/database';

const PAGE_POINTS = 4000;
const PAGE = `SELECT lat, lng, alt, acc, t, seg FROM track_points WHERE track_id = ? AND n >= ? ORDER BY n LIMIT ${PAGE_POINTS}`;

export async function readPointsInPages(trackId: string): Promise<TracePoint[]> {
  const pages: TracePoint[][] = [];
  do pages.push(await database.select<TracePoint>(PAGE, [trackId, pages.length * PAGE_POINTS]));
  while (pages[pages.length - 1].length === PAGE_POINTS);
  return pages.flat();
}
