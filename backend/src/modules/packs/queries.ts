// The database's record of each pack and of its latest build.
import type { Db } from '../../db';
import type { PackBuildRow, PackRow } from '../../db/migrations/002-packs';

export const findPackRow = (db: Db, parkId: string) =>
  db.selectFrom('packs').selectAll().where('park_id', '=', parkId).executeTakeFirst();

export async function savePackRow(db: Db, row: PackRow) {
  await db
    .insertInto('packs')
    .values(row)
    .onConflict(clash => clash.column('park_id').doUpdateSet(row))
    .execute();
}

/** The pack that visitors may download. One query, so its record and its files are always of the same version. */
export const findServedPack = (db: Db, id: string) =>
  db
    .selectFrom('packs')
    .innerJoin('content', 'content.id', 'packs.park_id')
    .select(['packs.prefix', 'packs.version', 'content.body'])
    .where('packs.park_id', '=', id)
    .where('content.kind', '=', 'mapPacks')
    .where('content.visible', '=', 1)
    .where('content.body', 'is not', null)
    .where('packs.prefix', 'is not', null)
    .$narrowType<{ prefix: string; body: string }>()
    .executeTakeFirst();

export const findBuildRow = (db: Db, parkId: string) =>
  db.selectFrom('pack_builds').selectAll().where('park_id', '=', parkId).executeTakeFirst();

export async function saveBuildRow(db: Db, row: PackBuildRow) {
  await db
    .insertInto('pack_builds')
    .values(row)
    .onConflict(clash => clash.column('park_id').doUpdateSet(row))
    .execute();
}
