// Reads content. Pass a transaction as `db` to see its own writes.
import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { ContentKind, ContentOf, GuideInfo } from '@guide/core/model';
import { sql } from 'kysely';
import { readSetting, type Db } from '../../db';
import type { ContentRow } from '../../db/migrations/001-content';
import { mapInTurns } from '../../turns';

export const isoOf = (stamp: number) => new Date(stamp).toISOString();

/** A stored body as the JSON that phones receive, without the cost of parsing it. */
export const jsonOf = (row: { body: string | null; stamp: number }) =>
  `${row.body?.slice(0, -1)},"updatedAt":"${isoOf(row.stamp)}"}`;

export interface ContentFilter {
  parkId?: string;
  ids?: readonly string[];
}

export interface ContentEntry<Kind extends ContentKind> {
  record: ContentOf<Kind>;
  published: boolean;
  /** Whether phones get it: false too when its park is unpublished. */
  visible: boolean;
}

function rowsOf(db: Db, kind: ContentKind, { parkId, ids }: ContentFilter) {
  let query = db.selectFrom('content').select(['body', 'stamp', 'published', 'visible']).where('kind', '=', kind);
  if (parkId !== undefined) query = query.where('park_id', '=', parkId);
  if (ids) query = query.where('id', 'in', ids.length > 0 ? ids : ['']);
  return query.where('body', 'is not', null).orderBy('id');
}

type EntryRow = Pick<ContentRow, 'body' | 'stamp' | 'published' | 'visible'>;

const entryOf = <Kind extends ContentKind>(row: EntryRow): ContentEntry<Kind> => ({
  record: JSON.parse(jsonOf(row)),
  published: !!row.published,
  visible: !!row.visible,
});

/** What editors see: every record that is not deleted. */
export const listEntries = async <Kind extends ContentKind>(db: Db, kind: Kind, filter: ContentFilter = {}) =>
  mapInTurns(await rowsOf(db, kind, filter).execute(), entryOf<Kind>);

const CHANGES_A_READ = 500;

/** What has become of a kind's records since a stamp, oldest change first. A deleted one has no entry. */
export async function* entryChanges<Kind extends ContentKind>(db: Db, kind: Kind, since: number) {
  for (;;) {
    // Every kind is read, since with a condition on it SQLite leaves the index of stamps and sorts all of the kind.
    const rows = await db
      .selectFrom('content')
      .select(['kind', 'id', 'stamp', 'published', 'visible'])
      .select(sql<string | null>`case when kind = ${kind} then body end`.as('body'))
      .where('stamp', '>', since)
      .orderBy('stamp')
      .limit(CHANGES_A_READ)
      .execute();
    if (rows.length === 0) return;
    since = rows[rows.length - 1].stamp;
    const changes = rows.filter(row => row.kind === kind);
    yield { stamp: since, changes: changes.map(row => ({ id: row.id, entry: row.body ? entryOf<Kind>(row) : null })) };
    await letOthersRun();
  }
}

export const findEntry = async <Kind extends ContentKind>(db: Db, kind: Kind, id: string) =>
  (await listEntries(db, kind, { ids: [id] })).at(0) ?? null;

/** What visitors see. */
export async function listContent<Kind extends ContentKind>(db: Db, kind: Kind, filter: ContentFilter = {}) {
  const rows = await rowsOf(db, kind, filter).where('visible', '=', 1).execute();
  return rows.map((row): ContentOf<Kind> => JSON.parse(jsonOf(row)));
}

export const findContent = async <Kind extends ContentKind>(db: Db, kind: Kind, id: string) =>
  (await listContent(db, kind, { ids: [id] })).at(0) ?? null;

export const UNNAMED_GUIDE: GuideInfo = {
  name: 'State Park Guide',
  state: '',
  timeZone: 'UTC',
  emergencyNumber: '911',
  sample: false,
};

export async function readGuide(db: Db): Promise<GuideInfo> {
  const stored = await readSetting(db, 'guide');
  return stored ? JSON.parse(stored) : UNNAMED_GUIDE;
}

/** The stamp of the last change, or 0 if there has never been any content. */
export async function latestStamp(db: Db): Promise<number> {
  const last = await db.selectFrom('content').select('stamp').orderBy('stamp', 'desc').limit(1).executeTakeFirst();
  return last?.stamp ?? 0;
}
