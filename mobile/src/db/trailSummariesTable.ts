// Each park's trails without their lines, worked out once so that lists and search need not load any geometry.
import type { SyncPage } from '@guide/core/model';
import type { TrailSummary } from '@guide/core/trails';
import { database } from '../device/database';
import type { SqlStatement } from '../device/database.types';
import { deletedIds } from './contentTable';
import { forIds, replaceRows, selectBodies } from './rows';

export const readTrailSummaries = async () =>
  (await selectBodies<TrailSummary[]>('SELECT body FROM trail_summaries ORDER BY park_id')).flat();

export async function unsummarisedParkIds(): Promise<string[]> {
  const rows = await database.select<{ park_id: string }>(
    "SELECT DISTINCT park_id FROM content WHERE kind = 'trails' AND park_id NOT IN (SELECT park_id FROM trail_summaries)",
  );
  return rows.map(row => row.park_id);
}

export const putTrailSummaries = (byPark: [parkId: string, summaries: TrailSummary[]][]): SqlStatement[] =>
  replaceRows(
    'trail_summaries (park_id, body)',
    byPark.map(([parkId, summaries]) => [parkId, JSON.stringify(summaries)]),
  );

/** Drops what a page outdates. It goes before the page's own statements, while deleted trails still name their park. */
export function dropOutdatedSummaries(page: SyncPage): SqlStatement[] {
  const parkIds = new Set([...page.parks.map(park => park.id), ...page.trails.map(trail => trail.parkId)]);
  return [
    ...forIds([...parkIds], ids => `DELETE FROM trail_summaries WHERE park_id IN ${ids}`),
    ...forIds(
      deletedIds(page.deleted, 'trails'),
      ids =>
        `DELETE FROM trail_summaries WHERE park_id IN (SELECT park_id FROM content WHERE kind = 'trails' AND id IN ${ids})`,
    ),
  ];
}

export const dropAllSummaries: SqlStatement = ['DELETE FROM trail_summaries'];
