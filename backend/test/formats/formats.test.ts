// A database of each format, as the release that wrote it left it, must still open whole.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { CONTENT_KINDS, CONTENT_SCHEMAS, FullTrackSchema, TripSchema, WaypointSchema } from '@guide/core/model';
import Database from 'better-sqlite3';
import * as v from 'valibot';
import { readConfig } from '../../src/config';
import { FORMAT_VERSION, migrate, openDatabase, withSqlite } from '../../src/db';
import { copyTables, lastingTables } from '../../src/modules/recovery/copyTables';
import { freshBackingServices, onCluster } from '../backingServices';
import { startTestServer } from '../testServer';
import { callerOn, PASSWORD } from '../visitors';

const FIRST_WITH_ACCOUNTS = 4;
let fresh, services, upgraded;
beforeEach(async () => ([fresh, services, upgraded] = [await startTestServer(), await freshBackingServices(), null]));
afterEach(async () => {
  await upgraded?.close();
  await Promise.all([fresh.close(), services.release()]);
});

/** On a cluster the saved rows are moved into a PostgreSQL of the same old format first. */
async function openSaved(version) {
  const settings = { ...services.env, GUIDE_DATA: fresh.dir };
  const file = join(fresh.dir, 'guide.db');
  new Database(file).exec(`begin; ${readFileSync(join(__dirname, `${version}.sql`), 'utf8')} commit`).close();
  if (onCluster) {
    const postgres = openDatabase(readConfig({}, settings), fresh.context.log);
    await migrate(postgres, version);
    await withSqlite(file, async old => copyTables(old, postgres, await lastingTables(old)));
    await postgres.destroy();
  }
  return startTestServer({ env: settings });
}

const shapeOf = ({ context }) => context.db.introspection.getTables();

test.each(Array.from({ length: FORMAT_VERSION }, (_, index) => index + 1))('format %i', async version => {
  upgraded = await openSaved(version);
  expect(await shapeOf(upgraded)).toEqual(await shapeOf(fresh));

  const anyone = callerOn(upgraded);
  const { body: page } = await anyone('GET /sync?since=2020-01-01T00:00:00Z');
  for (const kind of CONTENT_KINDS) expect(page[kind]).toEqual([v.parse(CONTENT_SCHEMAS[kind], page[kind][0])]);
  expect(page).toMatchObject({
    guide: { name: 'Old guide' },
    deleted: [{ id: 'gone' }],
    parks: [{ trailIds: ['rim'] }],
  });
  expect((await anyone('GET /parks/gorge/weather')).body.tempC).toBe(1.5);
  if (version < FIRST_WITH_ACCOUNTS) return;

  const { body } = await anyone('POST /auth/signin', { email: 'ana@example.org', password: PASSWORD });
  const call = callerOn(upgraded, body.accessToken);
  const first = async (kind, schema) => v.parse(schema, (await call(`GET /${kind}`)).body.items[0]);
  expect(await first('tracks', FullTrackSchema)).toMatchObject({ points: [{ lat: 40.12345 }] });
  expect(await first('waypoints', WaypointSchema)).toMatchObject({ title: 'Trillium', photoUrl: expect.any(String) });
  expect(await first('trips', TripSchema)).toMatchObject({ name: 'Long weekend' });
  expect((await call('GET /groups')).body.groups).toMatchObject([{ name: 'Family' }]);
});

test('a database from a newer release is refused', async () => {
  await fresh.context.db
    .insertInto('migrations')
    .values({ version: FORMAT_VERSION + 1 })
    .execute();
  await expect(migrate(fresh.context.db)).rejects.toThrow('Install the newer release');
});
