import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { excludedFromBackup } from '../../test/native/fileSystem';
import { phone } from '../../test/phone';

const load = () => ({ ...require('./files'), ...require('./database'), ...require('./errors') });

beforeEach(() => phone.reset());

test('a full disk is one error for every kind of write, and nothing is cut short', async () => {
  const { files, database, DiskFullError } = load();
  await files.writeText('track.gpx', 'whole');
  await database.batch([['CREATE TABLE points (n)'], ['INSERT INTO points VALUES (1)']]);

  phone.fillDisk(1000);
  await expect(files.writeText('track.gpx', 'x'.repeat(5000))).rejects.toThrow(DiskFullError);
  await expect(files.appendText('log', 'x'.repeat(5000))).rejects.toThrow(DiskFullError);
  await expect(files.copyIn(files.uri('track.gpx'), 'copy')).rejects.toThrow(DiskFullError);
  await expect(database.batch([['INSERT INTO points VALUES (2)'], ['DELETE FROM points']])).rejects.toThrow(
    DiskFullError,
  );

  expect(await files.readText('track.gpx')).toBe('whole');
  expect(await files.list('tmp')).toEqual([]);
  expect(await database.select('SELECT n FROM points')).toEqual([{ n: 1 }]);
});

test('files and the database are found again after an update moves the root', async () => {
  await load().files.writeText('photos/a/b.jpg', 'photo');
  await load().database.batch([['CREATE TABLE kept (n)']]);
  const before = load().files.uri('photos/a/b.jpg');
  await phone.update();

  const after = load().files.uri('photos/a/b.jpg');
  expect(after).not.toBe(before);
  expect(fs.readFileSync(fileURLToPath(after), 'utf8')).toBe('photo');
  expect(await load().database.select('SELECT * FROM kept')).toEqual([]);
});

test('a launch clears scratch files and keeps packs out of backups', async () => {
  await load().files.writeText('tmp/left', 'over');
  await phone.kill();
  await load().files.ready();
  expect(await load().files.exists('tmp/left')).toBe(false);
  expect(excludedFromBackup).toContain(phone.pathOf('maps'));
});

test('tests refuse the SQL that an old Android phone would', async () => {
  const upsert = 'INSERT INTO t VALUES (1) ON CONFLICT (n) DO NOTHING';
  await expect(load().database.batch([['CREATE TABLE t (n UNIQUE)'], [upsert]])).rejects.toThrow('syntax error');
});
