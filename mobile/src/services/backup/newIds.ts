// Gives a record a new id when the server will not take its own: it was deleted for good, or another account has it.
import type { Owned } from '@guide/core/model';
import { markImported } from '../../db/importsTable';
import { movePoints } from '../../db/pointsTable';
import { files } from '../../device/files';
import { newId } from '../../device/newId';
import { noteOutboxChange, type OwnedRecords } from '../ownedRecords';
import { allRecords, waypointRecords } from '../records';
import { waypointFolder } from '../waypointFiles';

const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/gi;

/** A copy in which every mention of an old id, as a value or as a key, is the new one. */
export const relinked = <T>(value: T, newIds: ReadonlyMap<string, string>): T =>
  JSON.parse(JSON.stringify(value).replace(UUID, id => newIds.get(id) ?? id));

async function copyPhotos(fromId: string, toId: string) {
  for (const { name } of await files.list(waypointFolder(fromId))) {
    await files.copyIn(files.uri(`${waypointFolder(fromId)}/${name}`), `${waypointFolder(toId)}/${name}`);
  }
}

export async function giveNewId(records: OwnedRecords<Owned>, id: string): Promise<void> {
  const nextId = newId();
  await records.renumber(id, nextId, async () => {
    if (records.kind === waypointRecords.kind) await copyPhotos(id, nextId);
    return [movePoints(id, nextId), markImported(id, nextId)];
  });
  const newIds = new Map([[id, nextId]]);
  for (const others of allRecords) {
    const linked = others.get().filter(record => JSON.stringify(record).includes(id));
    for (const record of linked) await others.update(record.id, latest => relinked(latest, newIds));
  }
  noteOutboxChange();
}
