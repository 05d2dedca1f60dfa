// Turns a checked record into its row.
import type { ContentKind, ContentOf } from '@guide/core/model';
import type { ContentRow } from '../../db/migrations/001-content';

export type UnstampedRow = Omit<ContentRow, 'stamp'>;

type AnyContent = ContentOf<ContentKind>;

function listOrderOf(record: AnyContent) {
  if ('order' in record) return record.order;
  if ('geometry' in record) return record.kind === 'trail' ? 0 : null;
  return 'bbox' in record ? 0 : null;
}

function pictureOf(record: AnyContent) {
  const url = 'url' in record ? record.url : 'imageUrl' in record ? record.imageUrl : '';
  return /^\/pictures\/(\w+)/.exec(url)?.[1] ?? null;
}

export const parkIdOf = (record: AnyContent) => ('parkId' in record ? record.parkId : null);

export const rowOf = (kind: ContentKind, record: AnyContent, published: boolean, visible: boolean): UnstampedRow => ({
  kind,
  id: record.id,
  park_id: parkIdOf(record),
  published: Number(published),
  visible: Number(visible),
  list_order: listOrderOf(record),
  picture: pictureOf(record),
  body: JSON.stringify({ ...record, updatedAt: undefined }),
});

export const tombstoneOf = (row: UnstampedRow): UnstampedRow => ({
  ...row,
  published: 0,
  visible: 0,
  list_order: null,
  picture: null,
  body: null,
});
