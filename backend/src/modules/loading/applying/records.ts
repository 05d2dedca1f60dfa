// Reads records as editors see them, published or not.
import type { ContentKind } from '@guide/core/model';
import type { Db } from '../../../db';
import { listEntries } from '../../content';

export const allRecords = async <Kind extends ContentKind>(db: Db, kind: Kind, parkId?: string) =>
  (await listEntries(db, kind, { parkId })).map(({ record }) => record);
