// Saves a small database in each format that has none yet. After adding a migration, run:
//   npx tsx backend/test/formats/record.ts
import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { FORMAT_VERSION, migrate, withSqlite } from '../../src/db';
import { editContent } from '../../src/modules/content';
import { rebuildPack } from '../../src/modules/packs';
import { storePicture } from '../../src/modules/pictures';
import { copyTables, lastingTables } from '../../src/modules/recovery/copyTables';
import { recordWeather } from '../../src/modules/weather';
import { advisoryDraft, parkDraft, plainImage, trailDraft } from '../drafts';
import { startTestServer } from '../testServer';
import { callerOn, PASSWORD, photoForm, trackBody, tripBody, waypointBody } from '../visitors';

const NOW = '2027-01-01T12:00:00.000Z';
const server = await startTestServer({ now: Date.parse(NOW) });
const { context } = server;

const jpeg = await plainImage().jpeg().toBuffer();
const picture = await storePicture(context, jpeg);
await editContent(context, async edit => {
  const [parkId, title] = ['gorge', { en: 'Owls', es: 'Búhos' }];
  await edit.setGuide({ name: 'Old guide', state: 'Maryland', timeZone: 'America/New_York' });
  await edit.put('parks', [parkDraft(parkId)]);
  await edit.put('photos', [{ id: 'cover', parkId, ...picture }]);
  await edit.put('trails', [trailDraft('rim', parkId), trailDraft('gone', parkId)]);
  await edit.remove('trails', ['gone']);
  await edit.put('facilities', [{ id: 'lot', parkId, type: 'parking', lat: 40, lng: -77 }]);
  await edit.put('advisories', [advisoryDraft('flood', { parkId, closedTrailIds: ['rim'] })]);
  await edit.put('news', [{ id: 'story', title, publishedAt: NOW }]);
  await edit.put('events', [{ id: 'walk', parkId, title, startsAt: NOW, endsAt: NOW }]);
  await recordWeather(edit.tx, { parkId, tempC: 1.5, condition: 'snow', windKph: 9, fetchedAt: NOW }, context.now());
});
await rebuildPack(context, 'gorge');

const { body } = await callerOn(server)('POST /auth/signup', {
  email: 'ana@example.org',
  password: PASSWORD,
  displayName: 'Ana',
});
const call = callerOn(server, body.accessToken);
const records = { tracks: trackBody(), waypoints: waypointBody(), trips: tripBody() };
for (const [kind, record] of Object.entries(records)) await call(`PUT /${kind}/${record.id}`, record);
await call(`POST /waypoints/${records.waypoints.id}/photo`, photoForm(jpeg));
await call('POST /groups', { name: 'Family' });
await context.db.deleteFrom('settings').where('name', 'like', 'secret:%').execute();

function dump(file: string) {
  const database = new Database(file);
  const objects = database.prepare('select type, name, sql from sqlite_master where sql is not null').all() as Record<
    string,
    string
  >[];
  const statements = objects.flatMap(({ type, name, sql }) => {
    if (type !== 'table') return sql;
    const columns = (database.pragma(`table_info(${name})`) as { name: string }[]).map(
      column => `quote("${column.name}")`,
    );
    const rows = database
      .prepare(`select ${columns.join(" || ', ' || ")} from ${name}`)
      .pluck()
      .all();
    return [sql, ...rows.map(values => `INSERT INTO "${name}" VALUES (${values})`)];
  });
  database.close();
  return statements.map(statement => `${statement};\n`).join('');
}

for (let version = 1; version <= FORMAT_VERSION; version++) {
  const [saved, file] = [join(import.meta.dirname, `${version}.sql`), join(server.dir, `${version}.db`)];
  if (existsSync(saved)) continue;
  await withSqlite(file, async old => {
    await migrate(old, version);
    await copyTables(context.db, old, await lastingTables(old));
  });
  writeFileSync(saved, dump(file));
}
await server.close();
