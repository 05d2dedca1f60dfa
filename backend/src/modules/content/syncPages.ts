// Builds the pages of GET /sync by joining stored JSON, so that no record is parsed on the way out.
import { CONTENT_KINDS, type ContentKind } from '@guide/core/model';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { lastStampWithin, reusable } from '../../db';
import { isoOf, jsonOf, UNNAMED_GUIDE } from './queries';

const PAGE_RECORDS = 2000;
/** Small enough for a phone to parse and store between frames. One larger record still goes, alone. */
const PAGE_BYTES = 1_000_000;

export interface Head {
  stamp: number | null;
  epoch: string;
  guide: string | null;
}

const headQuery = reusable(db => {
  const setting = (name: string) => db.selectFrom('settings').select('value').where('name', '=', sql.lit(name));
  const stamp = db.selectFrom('content').select(({ fn }) => fn.max('stamp').as('stamp'));
  return db.selectNoFrom([stamp.as('stamp'), setting('epoch').as('epoch'), setting('guide').as('guide')]);
});

/** Where the content's history stands. While it is the same, so is every page. */
export async function readHead({ db }: Context) {
  const [head] = (await headQuery(db, {})) as Head[];
  const latest = head.stamp ?? 0;
  return { ...head, latest, unchangedPage: pageOf(head, [], latest) };
}

interface Change {
  kind: ContentKind;
  id: string;
  stamp: number;
  visible: number;
  body: string | null;
}

function pageOf(head: Head, changes: Change[], until: number): string {
  const lists = Object.fromEntries(CONTENT_KINDS.map(kind => [kind, [] as string[]]));
  const deleted = [];
  for (const change of changes) {
    if (change.visible) lists[change.kind].push(jsonOf(change));
    else deleted.push({ kind: change.kind, id: change.id });
  }
  const rest = { deleted, updatedAt: isoOf(until), more: until < (head.stamp ?? 0), epoch: head.epoch };
  const records = CONTENT_KINDS.map(kind => `"${kind}":[${lists[kind].join(',')}]`).join(',');
  return `{${records},"guide":${head.guide ?? JSON.stringify(UNNAMED_GUIDE)},${JSON.stringify(rest).slice(1)}`;
}

/** The changes after `since`, as far as one page reaches. */
export async function readPage({ db }: Context, head: Head, since: number): Promise<string> {
  const later = db.selectFrom('content').where('stamp', '>', since).orderBy('stamp');
  const sizes = await later
    .select(['stamp', sql<number>`coalesce(octet_length(body), 0) * visible`.as('bytes')])
    .where('stamp', '<=', head.stamp ?? 0)
    .limit(PAGE_RECORDS)
    .execute();
  const until = lastStampWithin(sizes, PAGE_BYTES) ?? head.stamp ?? 0;
  const changes = await later.select(['kind', 'id', 'stamp', 'visible', 'body']).where('stamp', '<=', until).execute();
  // A phone that has nothing needs no deletions.
  return pageOf(head, since === 0 ? changes.filter(change => change.visible) : changes, until);
}
