// Remembers what a folder last said of each record. A load then writes only what the folder has changed, so editors'
// work in between is kept, and removes only what the folder itself once held.
import type { ContentKind } from '@guide/core/model';
import { inBatches, type Db } from '../../../db';
import { listEntries } from '../../content';
import { idFrom } from '../layers/featureIds';

type Loadable = { id: string; parkId?: string | null };

const digestOf = (record: Loadable) => idFrom('', { ...record, updatedAt: undefined, trailIds: undefined });

/** `covers` says whether the folder speaks for a park, or with null for what belongs to no park. */
export async function compareWithLastLoad<Item extends Loadable>(
  db: Db,
  kind: ContentKind,
  records: readonly Item[],
  covers: (parkId: string | null) => boolean,
) {
  const last = await db.selectFrom('loaded_records').selectAll().where('kind', '=', kind).execute();
  const lastDigests = new Map(last.map(row => [row.id, row.digest]));
  const presentIds = new Set((await listEntries(db, kind)).map(({ record }) => record.id));
  const namedIds = new Set(records.map(({ id }) => id));

  const changed = records.filter(
    record => !presentIds.has(record.id) || lastDigests.get(record.id) !== digestOf(record),
  );
  const removedIds = last.filter(row => !namedIds.has(row.id) && covers(row.park_id)).map(row => row.id);

  async function remember(tx: Db) {
    for (const ids of inBatches([...removedIds, ...changed.map(({ id }) => id)])) {
      await tx.deleteFrom('loaded_records').where('kind', '=', kind).where('id', 'in', ids).execute();
    }
    for (const batch of inBatches(changed)) {
      const rows = batch.map(record => ({
        kind,
        id: record.id,
        park_id: record.parkId ?? null,
        digest: digestOf(record),
      }));
      await tx.insertInto('loaded_records').values(rows).execute();
    }
  }
  return { changed, removedIds, remember };
}

/** The records as they will stand once a comparison is applied. */
export function afterLoad<Item extends Loadable>(
  present: readonly Item[],
  load: { changed: Item[]; removedIds: string[] },
) {
  const byId = new Map([...present, ...load.changed].map(record => [record.id, record]));
  for (const id of load.removedIds) byId.delete(id);
  return [...byId.values()];
}
