// The phone's copy of what the agency publishes.
import { CONTENT_KINDS, type ContentKind, type ContentLists, type ContentOf, type SyncPage } from '@guide/core/model';
import type { SqlStatement } from '../device/database.types';
import { forIds, replaceRows, selectBodies } from './rows';

export const readContent = <Kind extends ContentKind>(kind: Kind) =>
  selectBodies<ContentOf<Kind>>('SELECT body FROM content WHERE kind = ?', [kind]);

// Without the plus, SQLite takes its order from the primary key, and walks every park's trails to find one park's.
export const readParkSegments = (parkId: string) =>
  selectBodies<ContentOf<'trails'>>("SELECT body FROM content WHERE kind = 'trails' AND park_id = ? ORDER BY +id", [
    parkId,
  ]);

export function putContent(lists: Partial<ContentLists>, epoch: string): SqlStatement[] {
  const rows = CONTENT_KINDS.flatMap(kind =>
    (lists[kind] ?? []).map(record => [
      kind,
      record.id,
      'parkId' in record ? record.parkId : null,
      epoch,
      JSON.stringify(record),
    ]),
  );
  return replaceRows('content (kind, id, park_id, epoch, body)', rows);
}

export const deletedIds = (deleted: SyncPage['deleted'], kind: ContentKind) =>
  deleted.filter(entry => entry.kind === kind).map(entry => entry.id);

export const deleteContent = (deleted: SyncPage['deleted']): SqlStatement[] =>
  CONTENT_KINDS.flatMap(kind =>
    forIds(deletedIds(deleted, kind), ids => `DELETE FROM content WHERE kind = '${kind}' AND id IN ${ids}`),
  );

export const deleteOtherEpochs = (epoch: string): SqlStatement => ['DELETE FROM content WHERE epoch <> ?', [epoch]];
