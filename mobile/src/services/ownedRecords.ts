// The one way a visitor's records are written: to the database first, then to memory, and marked for backup.
import type { Owned, OwnedKind } from '@guide/core/model';
import { putDeletion } from '../db/deletionsTable';
import { deleteOwned, putOwned, readOwned } from '../db/ownedTables';
import { database } from '../device/database';
import type { SqlStatement } from '../device/database.types';
import { currentOwnerId } from './account/signedInUser';
import { oneAtATime } from './inTurn';
import { observable } from './observable';

/** Counts the changes that give the backup something to send. */
export const outboxChanges = observable(0);
export const noteOutboxChange = () => outboxChanges.set(outboxChanges.get() + 1);

export type Unsaved<T extends Owned> = Omit<T, 'userId' | 'revision' | 'synced'>;

interface Rules<T> {
  /** Records are listed by this, highest first. */
  sortKey(record: T): string;
  alsoDelete?(id: string): SqlStatement[];
  afterDelete?(id: string): Promise<void>;
  /** Has the last word on each edit. */
  onEdit?(edited: T, before: T): T;
  /** Only when the visitor deletes one on this phone. */
  afterRemove?(record: T): Promise<void>;
}

export function ownedRecords<T extends Owned>(kind: OwnedKind, rules: Rules<T>) {
  const byId = new Map<string, T>();
  const list = observable<readonly T[]>([]);
  const inTurn = oneAtATime();

  function publish() {
    const keyed = [...byId.values()].map(record => ({ record, key: rules.sortKey(record) }));
    list.set(keyed.sort((a, b) => Number(a.key < b.key) - Number(a.key > b.key)).map(({ record }) => record));
  }

  /** One record that is new, or that keeps its place, needs no sort. A backup writes thousands one by one. */
  function publishOne(record: T, old: T | undefined) {
    const key = rules.sortKey(record);
    if (old && rules.sortKey(old) !== key) return publish();
    const next = list.get().slice();
    const at = old ? next.indexOf(old) : next.findIndex(other => rules.sortKey(other) < key);
    next.splice(at < 0 ? next.length : at, old ? 1 : 0, record);
    list.set(next);
  }

  async function write(records: T[], together: SqlStatement[]) {
    await database.batch([...together, ...putOwned(kind, records)]);
    const old = byId.get(records[0]?.id);
    for (const record of records) byId.set(record.id, record);
    if (records.length === 1) publishOne(records[0], old);
    else publish();
    return records;
  }

  function asEdit(record: Unsaved<T>): T {
    const previous = byId.get(record.id);
    const edited = {
      ...record,
      userId: previous ? previous.userId : currentOwnerId(),
      revision: Math.max(Date.now(), (previous?.revision ?? 0) + 1),
      synced: false,
    } as T;
    return (previous && rules.onEdit?.(edited, previous)) ?? edited;
  }

  async function edit(records: Unsaved<T>[], together: SqlStatement[]) {
    const written = await write(records.map(asEdit), together);
    noteOutboxChange();
    return written;
  }

  async function erase(id: string, together: SqlStatement[], successors: T[] = []) {
    await database.batch([
      ...together,
      ...putOwned(kind, successors),
      deleteOwned(kind, id),
      ...(rules.alsoDelete?.(id) ?? []),
    ]);
    for (const record of successors) byId.set(record.id, record);
    if (byId.delete(id)) publish();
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
      inTurn(async () => (await edit([record], together))[0]),
    saveAll: (records: Unsaved<T>[], together: SqlStatement[] = []) => inTurn(() => edit(records, together)),
    /** Edits the latest version. A deleted record stays deleted. */
    update: (
      id: string,
      change: Partial<Unsaved<T>> | ((record: T) => Partial<Unsaved<T>>),
      together: SqlStatement[] = [],
    ) =>
      inTurn(async () => {
        const record = byId.get(id);
        if (!record) return undefined;
        return (await edit([{ ...record, ...(typeof change === 'function' ? change(record) : change) }], together))[0];
      }),
    remove: (id: string) =>
      inTurn(async () => {
        const record = byId.get(id);
        const userId = record?.userId;
        await erase(id, userId ? [putDeletion({ userId, kind, id }, 'pending')] : []);
        noteOutboxChange();
        if (record) await rules.afterRemove?.(record);
      }),
    /** For backup and import: writes exactly what `decide` returns, which sees the latest version and may decline. */
    reconcile: (
      id: string,
      decide: (record: T | undefined) => T | undefined | Promise<T | undefined>,
      together: SqlStatement[] = [],
    ) =>
      inTurn(async () => {
        const record = await decide(byId.get(id));
        return record && (await write([record], together))[0];
      }),
    /** The same for several that arrive together, in one write. */
    reconcileEach: (
      arrivals: readonly T[],
      decide: (arrival: T, record: T | undefined) => T | undefined,
      together: (written: T) => SqlStatement[],
    ) =>
      inTurn(async () => {
        const changed = arrivals.flatMap(arrival => decide(arrival, byId.get(arrival.id)) ?? []);
        if (changed.length > 0) await write(changed, changed.flatMap(together));
      }),
    /** The same for every record, in one write. */
    reconcileAll: (decide: (record: T) => T | undefined) =>
      inTurn(async () => {
        const changed = [...byId.values()].flatMap(record => decide(record) ?? []);
        if (changed.length > 0) await write(changed, []);
      }),
    /** Removes the phone's copy, if its latest version passes `mayGo`, without asking the server to delete its own. */
    forget: (id: string, mayGo: (record: T) => boolean, together: SqlStatement[] = []) =>
      inTurn(async () => {
        const record = byId.get(id);
        if (!record || mayGo(record)) await erase(id, together);
      }),
    /** Moves a record to another id. `carry` takes along whatever is stored beside it. */
    renumber: (id: string, nextId: string, carry: (record: T) => Promise<SqlStatement[]>) =>
      inTurn(async () => {
        const record = byId.get(id);
        if (record) await erase(id, await carry(record), [{ ...record, id: nextId, synced: false }]);
      }),
  };
}

export type OwnedRecords<T extends Owned> = ReturnType<typeof ownedRecords<T>>;
