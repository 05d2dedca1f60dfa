// The one way a visitor's records are written: to the database first, then to memory, and marked for backup.
import type { Owned, OwnedKind } from '@guide/core/model';
import { deleteOwned, putOwned, queueDeletion, readOwned } from '../db/ownedTables';
import { database } from '../device/database';
import type { SqlStatement } from '../device/database.types';
import { oneAtATime } from './inTurn';
import { observable } from './observable';

/** The signed-in account, which owns whatever is made from now on. */
export const currentOwnerId = observable<string | null>(null);

export type Unsaved<T extends Owned> = Omit<T, 'userId' | 'revision' | 'synced'>;

interface Rules<T> {
  /** Records are listed by this, highest first. */
  sortKey(record: T): string;
  alsoDelete?(id: string): SqlStatement[];
  afterDelete?(id: string): Promise<void>;
}

export function ownedRecords<T extends Owned>(kind: OwnedKind, rules: Rules<T>) {
  const byId = new Map<string, T>();
  const list = observable<readonly T[]>([]);
  const inTurn = oneAtATime();

  function publish() {
    const keyed = [...byId.values()].map(record => ({ record, key: rules.sortKey(record) }));
    list.set(keyed.sort((a, b) => Number(a.key < b.key) - Number(a.key > b.key)).map(({ record }) => record));
  }

  async function write(records: T[], together: SqlStatement[]) {
    await database.batch([...together, ...putOwned(kind, records)]);
    for (const record of records) byId.set(record.id, record);
    publish();
    return records;
  }

  function asEdit(record: Unsaved<T>): T {
    const previous = byId.get(record.id);
    return {
      ...record,
      userId: previous ? previous.userId : currentOwnerId.get(),
      revision: Math.max(Date.now(), (previous?.revision ?? 0) + 1),
      synced: false,
    } as T;
  }

  async function erase(id: string, tellServer: boolean) {
    const userId = byId.get(id)?.userId;
    await database.batch([
      deleteOwned(kind, id),
      ...(rules.alsoDelete?.(id) ?? []),
      ...(tellServer && userId ? [queueDeletion({ kind, id, userId })] : []),
    ]);
    byId.delete(id);
    publish();
    await rules.afterDelete?.(id);
  }

  return {
    kind,
    /** Every record, newest first. */
    get: list.get,
    subscribe: list.subscribe,
    find: (id: string): T | undefined => byId.get(id),
    load: () =>
      inTurn(async () => {
        for (const record of await readOwned<T>(kind)) byId.set(record.id, record);
        publish();
      }),
    /** Creates or replaces a record. The `together` statements commit with it or not at all. */
    save: (record: Unsaved<T>, together: SqlStatement[] = []) =>
      inTurn(async () => (await write([asEdit(record)], together))[0]),
    saveAll: (records: Unsaved<T>[], together: SqlStatement[] = []) =>
      inTurn(() => write(records.map(asEdit), together)),
    /** Edits the latest version. A deleted record stays deleted. */
    update: (
      id: string,
      change: Partial<Unsaved<T>> | ((record: T) => Partial<Unsaved<T>>),
      together: SqlStatement[] = [],
    ) =>
      inTurn(async () => {
        const record = byId.get(id);
        if (!record) return undefined;
        return (
          await write([asEdit({ ...record, ...(typeof change === 'function' ? change(record) : change) })], together)
        )[0];
      }),
    remove: (id: string) => inTurn(() => erase(id, true)),
    /** For backup and import: writes exactly what `decide` returns, which sees the latest version and may decline. */
    reconcile: (id: string, decide: (record: T | undefined) => T | undefined, together: SqlStatement[] = []) =>
      inTurn(async () => {
        const record = decide(byId.get(id));
        return record && (await write([record], together))[0];
      }),
    /** Removes the phone's copy without asking the server to delete its own. */
    forget: (id: string) => inTurn(() => erase(id, false)),
  };
}

export type OwnedRecords<T extends Owned> = ReturnType<typeof ownedRecords<T>>;
