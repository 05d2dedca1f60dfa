import { HOUR_MS } from '@guide/core/time';
import { startTestServer } from '../../test/testServer';
import { withLease } from '../db';
import { BACKUP_LEASE, discardFiles, keepFiles, reserveFiles, sweepFiles } from '.';

let server, context, files;
beforeEach(async () => ({ files } = context = (server = await startTestServer()).context));
afterEach(() => server.close());

const put = (...keys) => Promise.all(keys.map(key => files.put(key, Buffer.from(key))));
const everything = async () => (await files.list('')).sort();

test('files are read whole or by range, listed, and removed by prefix', async () => {
  await put('a/1.bin', 'a/deep/2.bin', 'ab/3.bin');
  expect(String(await files.get('a/1.bin'))).toBe('a/1.bin');
  expect(String(await files.get('a/deep/2.bin', { start: 2, length: 4 }))).toBe('deep');
  expect([await files.get('a/none'), await files.list('none/')]).toEqual([null, []]);
  await files.removeAll('a/');
  expect(await everything()).toEqual(['ab/3.bin']);
});

test.each(['../up', '/root', 'a/../../up', 'a//b', 'a?b'])('%s is not a key', async key => {
  await expect(files.get(key)).rejects.toThrow('Not a file key');
});

test('reserved files go unless they are kept', async () => {
  await Promise.all([reserveFiles(context, 'kept/'), reserveFiles(context, 'left/')]);
  await put('kept/1', 'left/1');
  await keepFiles(context.db, 'kept/');
  await sweepFiles(context);
  expect(await everything()).toHaveLength(2);
  server.advanceClock(HOUR_MS);
  await sweepFiles(context);
  expect(await everything()).toEqual(['kept/1']);
});

test('nothing is removed during a backup, and only one backup runs', async () => {
  await put('old/1');
  await discardFiles(context.db, 'old/');
  await withLease(context.db, BACKUP_LEASE, async () => {
    await expect(withLease(context.db, BACKUP_LEASE, everything)).rejects.toMatchObject({ code: 'busy' });
    await sweepFiles(context);
    expect(await everything()).toEqual(['old/1']);
  });
  await sweepFiles(context);
  expect(await everything()).toEqual([]);
});
