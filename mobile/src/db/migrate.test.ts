// A database of every format that was ever released must open whole.
import fs from 'node:fs';
import { ParkSchema, RecapSchema, TrackSchema, TripSchema, WaypointSchema } from '@guide/core/model';
import Sqlite from 'better-sqlite3';
import * as v from 'valibot';
import { folder } from '../../test/native/storage';
import { phone } from '../../test/phone';

const FORMATS = fs.readdirSync(`${__dirname}/formats`);
const select = (sql: string) => require('../device/database').database.select(sql);
const openStorage = () => require('../services/launch').openStorage();

function install(format: string, more = '') {
  const sql = fs.readFileSync(`${__dirname}/formats/${format}`, 'utf8');
  new Sqlite(`${folder('Library')}/guide.db`).exec(sql + more).close();
}

async function schema() {
  const rows = await select('SELECT name, sql FROM sqlite_master ORDER BY name');
  return rows.map(({ name, sql }) => sql?.replace(/\s+/g, ' ') ?? name);
}

beforeEach(() => phone.reset());

test('every format has its sample', async () => {
  await openStorage();
  expect((await select('SELECT number FROM migrations')).map(({ number }) => `${number}.sql`).sort()).toEqual(FORMATS);
});

test.each(FORMATS)('%s opens with every record, and ends as a new install would', async format => {
  await openStorage();
  const fresh = await schema();
  await phone.reset();
  install(format);
  await openStorage();
  expect(await schema()).toEqual(fresh);

  const { trackRecords, tripRecords, waypointRecords } = require('../services/records');
  const { catalog, reloadCatalog } = require('../services/catalog');
  await reloadCatalog(['trails']);
  const [[track], [trip], [waypoint], [park]] = [
    trackRecords.get(),
    tripRecords.get(),
    waypointRecords.get(),
    catalog.get().parks,
  ];
  // Parsing would add a field that today's code expects and the stored record lacks.
  for (const [rules, record] of [
    [TrackSchema, track],
    [TripSchema, trip],
    [WaypointSchema, waypoint],
    [ParkSchema, park],
  ])
    expect(v.parse(rules, record)).toEqual(record);
  expect(waypoint).toMatchObject({ title: "Ana's fern 🌿", trackId: track.id, tripId: trip.id, parkId: park.id });
  expect((await require('./pointsTable').readPoints(track.id)).map(({ lat }) => lat)).toEqual([
    40.0001, 40.0002, 40.0003,
  ]);
  expect(catalog.get().trails).toMatchObject([{ name: 'Shore Trail' }]);
  expect(require('../services/emergencyContacts').emergencyContacts.get()).toMatchObject([{ phone: '+12025550123' }]);
  expect(require('../services/waypoints/drafts').draftInReview().waypoint.photos).toHaveLength(1);
  expect(require('../services/settings').wording.get().language).toBe('es');
  expect(await select('SELECT kind, settled FROM deletions')).toEqual([{ kind: 'tracks', settled: 0 }]);
});

const EDITS = { title: 'First snow', note: 'Cold.', leftOutIds: [] };
const KEEP_EDITS = `INSERT INTO preferences VALUES ('visitEdits', '${JSON.stringify({ '2027-01-09_heron': EDITS })}');`;
const ownedBy = (table: string) => `UPDATE ${table} SET body = replace(body, '"userId":null', '"userId":"ana"');`;
const ALL_ANAS = ['tracks', 'waypoints', 'trips'].map(ownedBy).join('');
const signedInHere = emails => `INSERT INTO preferences VALUES ('ownerEmails', '${JSON.stringify(emails)}');`;

test.each([
  ['1.sql', KEEP_EDITS + ownedBy('trips'), null],
  ['1.sql', KEEP_EDITS + ALL_ANAS + signedInHere({ ana: 'ana@example.org' }), 'ana'],
  ['1.sql', KEEP_EDITS + ALL_ANAS + signedInHere({ ana: 'ana@example.org', ben: 'ben@example.org' }), null],
  ['2.sql', '', null],
])(
  'a recap’s words in %s are kept, and join an account only if it owns everything (%#)',
  async (format, more, userId) => {
    install(format, more);
    await openStorage();
    const recaps = require('../services/records').recapRecords.get();
    expect(recaps).toMatchObject([{ ...EDITS, visitId: '2027-01-09_heron', userId, synced: false }]);
    expect(v.parse(RecapSchema, recaps[0])).toEqual(recaps[0]);
  },
);

test('a photo removed in format 1, and still in the backup, is named as removed', async () => {
  const [kept, removed] = ['201', '202'].map(end => `00000000-0000-4000-8000-000000000${end}`);
  install(
    '1.sql',
    `UPDATE waypoints SET body = json_set(body, '$.uploadedPhotoIds', json('["${kept}","${removed}","main"]'))`,
  );
  await openStorage();
  expect(require('../services/records').waypointRecords.get()).toMatchObject([
    { photos: [{ id: kept }], removedPhotoIds: [removed] },
  ]);
});

test('data from a newer app is refused, and left as it is', async () => {
  install('2.sql', 'INSERT INTO migrations VALUES (3)');
  await expect(openStorage()).rejects.toThrow('saved by a newer version of the app');
  expect(await select('SELECT id FROM waypoints')).toHaveLength(1);
});
