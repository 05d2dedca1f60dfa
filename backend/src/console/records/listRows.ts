// A kind's records in the order of its list, with the words that find each.
import type { ContentKind, Prose } from '@guide/core/model';
import { readSetting, type Db } from '../../db';
import { entryChanges } from '../../modules/content';
import { valueKey } from '../../modules/loading/files/text';
import type { Entity, Entry, Item } from '../entities/entity';
import type { Visit } from '../visit';

export interface ListRow {
  entry: Entry<Item>;
  title: string;
  /** Folded, and without its park's name, which can change while the record does not. */
  words: string;
}

const alphabet = new Intl.Collator('en', { numeric: true });

export const folded = (text: string) => valueKey(text).normalize('NFD').replace(/\p{M}/gu, '');

function rowOf(visit: Visit, entity: Entity, entry: Entry<Item>): ListRow {
  const title = entity.titleOf(entry.record, visit);
  const record = entry.record as unknown as Record<string, Prose | undefined>;
  const prose = entity.shape.fields
    .filter(field => field.bilingual)
    .map(({ key }) => `${record[key]?.en} ${record[key]?.es}`);
  const words = [title, ...entity.detailsOf(entry.record, visit), ...prose, entry.visible ? '' : 'unpublished'];
  return { entry, title, words: folded(words.join(' ')) };
}

const inOrder = ({ compare }: Entity, rows: ListRow[]) =>
  rows.sort(
    (a, b) =>
      compare?.(a.entry.record, b.entry.record) ||
      alphabet.compare(a.title, b.title) ||
      (a.entry.record.id < b.entry.record.id ? -1 : 1),
  );

interface Kept {
  epoch: string | null;
  stamp: number;
  rows: ListRow[];
}

const keptByDatabase = new WeakMap<Db, Map<ContentKind, Kept>>();

/** Each call reads only what has changed since the last, here or on another instance. */
async function keptRows(visit: Visit, entity: Entity, kind: ContentKind): Promise<ListRow[]> {
  const { db } = visit.context;
  const byKind = keptByDatabase.get(db) ?? new Map<ContentKind, Kept>();
  keptByDatabase.set(db, byKind);
  const epoch = await readSetting(db, 'epoch');
  const old = byKind.get(kind);
  let { stamp, rows } = old?.epoch === epoch ? old : { stamp: 0, rows: [] as ListRow[] };
  const changed = new Map<string, ListRow | null>();
  for await (const page of entryChanges(db, kind, stamp)) {
    stamp = page.stamp;
    for (const { id, entry } of page.changes) {
      // Lines are most of a trail's size, and no list shows them.
      if (entry && 'geometry' in entry.record) entry.record.geometry.coordinates = [];
      changed.set(id, entry && rowOf(visit, entity, entry));
    }
  }
  if (changed.size > 0) {
    const staying = rows.filter(row => !changed.has(row.entry.record.id));
    rows = inOrder(entity, staying.concat([...changed.values()].filter(row => row !== null)));
  }
  byKind.set(kind, { epoch, stamp, rows });
  return rows;
}

export async function listRows(visit: Visit, entity: Entity, parkId?: string): Promise<ListRow[]> {
  if (entity.keepsListOf && !parkId) return keptRows(visit, entity, entity.keepsListOf);
  const entries = await entity.store.list(visit.context.db, parkId);
  return inOrder(
    entity,
    entries.map(entry => rowOf(visit, entity, entry)),
  );
}
