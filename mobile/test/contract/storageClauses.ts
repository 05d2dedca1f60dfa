// What `database`, `files` and `keychain` promise, on every platform.
import axios from 'axios';
import { database } from '../../src/device/database';
import { files } from '../../src/device/files';
import { keychain } from '../../src/device/keychain';
import { failureOf, type Clause } from './world';

const AWKWARD = 'Cañón "Verde" 🌲\n\'; DROP TABLE t; --';
const names = async (folder: string) => (await files.list(folder)).map(entry => entry.name).sort();

export const storageClauses: Clause[] = [
  {
    name: 'the database gives back each kind of value',
    async run() {
      await database.batch([
        ['CREATE TABLE kinds (text TEXT, whole INTEGER, real REAL, blank TEXT)'],
        ['INSERT INTO kinds VALUES (?, ?, ?, ?)', [AWKWARD, 1_800_000_000_123, -77.54321, null]],
      ]);
      return database.select('SELECT * FROM kinds WHERE whole = ?', [1_800_000_000_123]);
    },
    gives: [{ text: AWKWARD, whole: 1_800_000_000_123, real: -77.54321, blank: null }],
  },
  {
    name: 'a batch that fails halfway writes nothing, and the next one works',
    async run() {
      const add = (id: string) => ['INSERT INTO once VALUES (?)', [id]] as const;
      await database.batch([['CREATE TABLE once (id TEXT PRIMARY KEY)']]);
      const failure = await database.batch([add('a'), add('a'), add('b')]).catch(error => error.message);
      await database.batch([]);
      await database.batch([add('c')]);
      return [/UNIQUE/.test(failure), await database.select('SELECT id FROM once')];
    },
    gives: [true, [{ id: 'c' }]],
  },
  {
    name: 'a read sees the writes asked for before it, and a bad one fails',
    async run() {
      void database.batch([['CREATE TABLE queued (n INTEGER)'], ['INSERT INTO queued VALUES (1)']]);
      return [
        await database.select('SELECT n FROM queued'),
        await failureOf(database.select('SELECT * FROM nothing_here')),
      ];
    },
    gives: [[{ n: 1 }], 'Error'],
  },
  {
    name: 'files hold text, bytes and base64 alike',
    async run() {
      await files.writeText('forms/deep/a.txt', 'to be replaced by something shorter than this sentence is');
      await files.writeText('forms/deep/a.txt', AWKWARD);
      await files.writeBase64('forms/b', 'AP8=');
      await files.appendBytes('forms/b', new Uint8Array([7]));
      await files.appendText('forms/b', 'A');
      await files.writeText('forms/empty', '');
      const bytes = Array.from(await files.readBytes('forms/b'));
      return [
        await files.readText('forms/deep/a.txt'),
        bytes,
        await files.readBase64('forms/b'),
        await files.readText('forms/empty'),
      ];
    },
    gives: [AWKWARD, [0, 255, 7, 65], 'AP8HQQ==', ''],
  },
  {
    name: 'a ranged read stops at the end of the file',
    async run() {
      await files.writeBytes('ranged', new Uint8Array([1, 2, 3, 4]));
      const read = async (start, length) => Array.from(await files.readBytes('ranged', { start, length }));
      return [await read(1, 2), await read(2, 99), await read(4, 5), await read(0, 0)];
    },
    gives: [[2, 3], [3, 4], [], []],
  },
  {
    name: 'a folder is measured, moved over another and removed',
    async run() {
      await Promise.all([
        files.writeText('from/a', '123'),
        files.writeText('from/in/b', '45'),
        files.writeText('to/old', '6'),
      ]);
      await files.move('from', 'to');
      const moved = [await files.size('to'), await names('to'), await files.exists('from')];
      await files.remove('to');
      await files.remove('to');
      return [...moved, await files.size('to'), await files.list('to')];
    },
    gives: [5, ['a', 'in'], false, 0, []],
  },
  {
    name: 'moving nothing keeps the target, and no path leaves the root',
    async run() {
      await files.writeText('kept', 'safe');
      const attempts = [
        files.move('absent', 'kept'),
        files.writeText('../out', ''),
        files.remove(''),
        files.readText('/kept'),
      ];
      return [await Promise.all(attempts.map(failureOf)), await files.readText('kept')];
    },
    gives: [['Error', 'Error', 'Error', 'Error'], 'safe'],
  },
  {
    name: 'a download arrives whole, and can be hashed, copied and uploaded',
    async run({ serverUrl }) {
      const size = await files.download(`${serverUrl}/hello`, 'got/hello.txt');
      await files.copyIn(files.uri('got/hello.txt'), 'got/copy.txt');
      const form = new FormData();
      form.append('photo', await files.formPart('got/copy.txt', 'text/plain'));
      const { data } = await axios.post(`${serverUrl}/echo`, form);
      return [size, (await files.sha256('got/hello.txt')).slice(0, 16), data.split('\r\n').slice(1, 5)];
    },
    gives: [
      5,
      '2cf24dba5fb0a30e',
      ['Content-Disposition: form-data; name="photo"; filename="copy.txt"', 'Content-Type: text/plain', '', 'hello'],
    ],
  },
  {
    name: 'a refused, cut or cancelled download keeps the old file and leaves no part behind',
    async run({ serverUrl }) {
      await files.writeText('tile', 'old');
      const status = await files.download(`${serverUrl}/absent`, 'tile').catch(error => error.status);
      const cut = await failureOf(files.download(`${serverUrl}/cut`, 'tile'));
      const cancel = new AbortController();
      setTimeout(() => cancel.abort(), 50);
      const cancelled = await failureOf(files.download(`${serverUrl}/slow`, 'tile', { signal: cancel.signal }));
      await new Promise(resolve => setTimeout(resolve, 100));
      return [status, cut !== 'no failure', cancelled, await files.readText('tile'), await names('tmp')];
    },
    gives: [404, true, 'CancelledError', 'old', []],
  },
  {
    name: 'the keychain keeps each secret apart',
    async run() {
      await Promise.all([keychain.set('one', AWKWARD), keychain.set('two', 'b')]);
      await keychain.remove('two');
      return [await keychain.get('one'), await keychain.get('two')];
    },
    gives: [AWKWARD, null],
  },
];
