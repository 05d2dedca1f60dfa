// The one way to change content. An edit applies whole or not at all, and edits take turns across instances, so
// stamps rise in commit order and a phone's cursor never skips a change.
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { CONTENT_SCHEMAS, GuideInfoSchema, type ContentKind, type ContentOf, type Park } from '@guide/core/model';
import { sql } from 'kysely';
import type * as v from 'valibot';
import type { Context } from '../../context';
import { inBatches, withLock, writeSetting, type Tx } from '../../db';
import { badInput, parseInput } from '../../errors';
import { isoOf, latestStamp } from './queries';
import { parkIdOf, rowOf, tombstoneOf, type UnstampedRow } from './rows';

/** A record as it is given to `put`: fields with defaults may be left out. */
export type Draft<Kind extends ContentKind> = Omit<v.InferInput<(typeof CONTENT_SCHEMAS)[Kind]>, 'updatedAt'>;

/** Ids, by what happened to them. */
export interface PutResult {
  added: string[];
  changed: string[];
  unchanged: string[];
}

const REPLACED = ['park_id', 'stamp', 'published', 'visible', 'list_order', 'picture', 'body'] as const;
const NEW_VALUES = Object.fromEntries(REPLACED.map(column => [column, sql.ref(`excluded.${column}`)]));

const listsOf = ({ photoIds = [], trailIds = [], mapPackId = null }: Partial<Park>) => ({
  photoIds,
  trailIds,
  mapPackId,
});

export class ContentEdit {
  private readonly touchedParkIds = new Set<string>();

  constructor(
    /** For the caller's own reads and writes, which commit with the edit. */
    readonly tx: Tx,
    private lastStamp: number,
  ) {}

  /** Adds or replaces records. Without `published`, new ones are published and others stay as they are. */
  async put<Kind extends ContentKind>(
    kind: Kind,
    drafts: readonly Draft<Kind>[],
    options: { published?: boolean } = {},
  ) {
    const result: PutResult = { added: [], changed: [], unchanged: [] };
    const seen = new Set<string>();
    for (const batch of inBatches(drafts)) {
      const records = batch.map(draft => this.check(kind, draft, seen));
      const existing = await this.rowsById(
        kind,
        records.map(({ id }) => id),
      );
      const parks = await this.visibilityOfParks(records.map(parkIdOf));
      const rows = records.flatMap(checked => {
        const old = existing.get(checked.id);
        const record = kind === 'parks' ? { ...checked, ...listsOf(JSON.parse(old?.body ?? '{}')) } : checked;
        const parkVisible = parks.get(parkIdOf(record));
        if (parkVisible === undefined) {
          throw badInput(`${kind} "${record.id}": there is no park "${parkIdOf(record)}"`, 'parkId');
        }
        const published = options.published ?? old?.published !== 0;
        const row = rowOf(kind, record, published, published && parkVisible);
        const same = old?.body === row.body && old.published === row.published;
        result[same ? 'unchanged' : old ? 'changed' : 'added'].push(record.id);
        if (!same && old?.park_id) this.touchedParkIds.add(old.park_id);
        return same ? [] : [row];
      });
      await this.write(rows);
      await letOthersRun();
    }
    return result;
  }

  /** Unpublishing a park hides all that belongs to it, and publishing it again brings that back. */
  async setPublished(kind: ContentKind, ids: readonly string[], published: boolean) {
    for (const batch of inBatches(ids)) {
      const rows = [...(await this.rowsById(kind, batch)).values()];
      await this.put(
        kind,
        rows.map(row => JSON.parse(row.body as string)),
        { published },
      );
    }
  }

  /** Deleting a park deletes all that belongs to it. Unknown ids are ignored. */
  async remove(kind: ContentKind, ids: readonly string[]) {
    for (const batch of inBatches(ids)) {
      await this.write([...(await this.rowsById(kind, batch)).values()].map(tombstoneOf));
      if (kind !== 'parks') continue;
      await this.write((await this.liveRows().where('park_id', 'in', batch).execute()).map(tombstoneOf));
      await this.tx.deleteFrom('weather').where('park_id', 'in', batch).execute();
    }
  }

  async setGuide(guide: v.InferInput<typeof GuideInfoSchema>) {
    await writeSetting(this.tx, 'guide', JSON.stringify(parseInput(GuideInfoSchema, guide, 'guide')));
  }

  /** Brings each touched park's lists, and the visibility of what belongs to it, into line. */
  async settleParks() {
    for (const id of [...this.touchedParkIds]) {
      const park = (await this.rowsById('parks', [id])).get(id);
      if (!park) continue;
      const stale = await this.liveRows()
        .where('park_id', '=', id)
        .where('published', '=', 1)
        .where('visible', '!=', park.visible)
        .execute();
      await this.write(stale.map(row => ({ ...row, visible: park.visible })));
      const body = JSON.stringify({ ...JSON.parse(park.body as string), ...(await this.listsFor(id)) });
      if (body !== park.body) await this.write([{ ...park, body }]);
    }
  }

  private check<Kind extends ContentKind>(kind: Kind, draft: Draft<Kind>, seen: Set<string>): ContentOf<ContentKind> {
    const subject = `${kind} "${(draft as { id?: string }).id}"`;
    const record = parseInput(CONTENT_SCHEMAS[kind as ContentKind], { ...draft, updatedAt: isoOf(0) }, subject);
    if (seen.has(record.id)) throw badInput(`${subject}: this id is used twice`, 'id');
    seen.add(record.id);
    return record;
  }

  private async listsFor(parkId: string) {
    const listed = await this.tx
      .selectFrom('content')
      .select(['kind', 'id', 'list_order'])
      .where('park_id', '=', parkId)
      .where('published', '=', 1)
      .where('list_order', 'is not', null)
      .execute();
    // Sorted here because the two databases order text differently.
    listed.sort((a, b) => Number(a.list_order) - Number(b.list_order) || (a.id < b.id ? -1 : 1));
    const idsOf = (kind: ContentKind) => listed.filter(row => row.kind === kind).map(row => row.id);
    return listsOf({ photoIds: idsOf('photos'), trailIds: idsOf('trails'), mapPackId: idsOf('mapPacks')[0] });
  }

  private liveRows() {
    return this.tx.selectFrom('content').selectAll().where('body', 'is not', null);
  }

  private async rowsById(kind: ContentKind, ids: readonly string[]) {
    const rows = await this.liveRows().where('kind', '=', kind).where('id', 'in', ids).execute();
    return new Map(rows.map(row => [row.id, row]));
  }

  /** What belongs to no park is under the key null. */
  private async visibilityOfParks(parkIds: (string | null)[]) {
    const ids = [...new Set(parkIds)].filter(id => id !== null);
    const parks = ids.length > 0 ? [...(await this.rowsById('parks', ids)).values()] : [];
    return new Map<string | null, boolean>([[null, true], ...parks.map(park => [park.id, !!park.visible] as const)]);
  }

  private async write(rows: UnstampedRow[]) {
    for (const batch of inBatches(rows)) {
      for (const row of batch) this.touchedParkIds.add(row.park_id ?? (row.kind === 'parks' ? row.id : ''));
      await this.tx
        .insertInto('content')
        .values(batch.map(row => ({ ...row, stamp: ++this.lastStamp })))
        .onConflict(clash => clash.columns(['kind', 'id']).doUpdateSet(NEW_VALUES))
        .execute();
    }
  }
}

/**
 * Runs an edit and returns what `work` returns. With `dryRun` nothing is kept, which gives an exact preview.
 * Inside `work` write only through `edit` and `edit.tx`: on SQLite any other write would wait for this one for ever.
 */
export async function editContent<Result>(
  { db, now }: Context,
  work: (edit: ContentEdit) => Promise<Result>,
  { dryRun = false } = {},
): Promise<Result> {
  const preview: { result?: Result } = {};
  try {
    return await withLock(db, 'content', async tx => {
      const edit = new ContentEdit(tx, Math.max(await latestStamp(tx), now() - 1));
      const result = await work(edit);
      if (dryRun) throw Object.assign(preview, { result });
      await edit.settleParks();
      return result;
    });
  } catch (thrown) {
    if (thrown === preview) return preview.result as Result;
    throw thrown;
  }
}
