// The real backend as a child process, which the fake phone reaches at its configured address.
import { HOUR_MS } from '@guide/core/time';
import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { hostFetch, route } from './native/networking';

const ROOT = path.join(__dirname, '../..');
const COMMAND = ['--import', 'tsx', 'backend/src/cli.ts'];
const OPTIONS = { cwd: ROOT, env: { PATH: process.env.PATH, LOG_LEVEL: 'silent' } };
const LOADED = path.join(ROOT, 'node_modules/.cache/guide/loaded-content');
/** The code that decides what a loaded data folder holds. */
const LOADER = ['db/migrations', 'modules/loading', 'modules/packs'].map(name => path.join(ROOT, 'backend/src', name));

const runCommand = (args: string[]) => promisify(execFile)(process.execPath, [...COMMAND, ...args], OPTIONS);

function fingerprint(folders: string[]): string {
  const hash = createHash('sha1');
  for (const folder of folders) {
    for (const name of fs.readdirSync(folder, { recursive: true, encoding: 'utf8' }).sort()) {
      const file = path.join(folder, name);
      if (!name.includes('.test.') && fs.statSync(file).isFile()) hash.update(name).update(fs.readFileSync(file));
    }
  }
  return hash.digest('hex');
}

/** Advisories and weather are dated from the moment of loading, so a loaded copy ages. */
const FRESH_MS = 2 * HOUR_MS;

/** The last period's copies stay, since a run that began in it may still be reading them. */
function clearCopiesBefore(period: number) {
  for (const name of fs.readdirSync(LOADED)) {
    if (Number(name.split('_')[0]) < period - 1) fs.rmSync(path.join(LOADED, name), { recursive: true, force: true });
  }
}

/** Loading draws map packs, so it is done once and each test file copies the result. */
async function loadedOnce(content: string): Promise<string> {
  const period = Math.floor(jest.getRealSystemTime() / FRESH_MS);
  const loaded = path.join(LOADED, `${period}_${fingerprint([content, ...LOADER])}`);
  if (fs.existsSync(loaded)) return loaded;
  fs.mkdirSync(LOADED, { recursive: true });
  clearCopiesBefore(period);
  const scratch = fs.mkdtempSync(`${loaded}-`);
  try {
    await runCommand(['load', content, '--data', scratch]);
    // Another worker may have finished first.
    if (!fs.existsSync(loaded)) fs.renameSync(scratch, loaded);
  } finally {
    fs.rmSync(scratch, { recursive: true, force: true });
  }
  return loaded;
}

/**
 * Call at the top of a test file. The file gets a server of its own, by default on the starter content. `afresh` is for
 * tests that need sample dates to count from now.
 */
export function useServer(content = path.join(ROOT, 'content'), { afresh = false } = {}) {
  let child: ChildProcess | undefined;
  let data: string;

  beforeAll(async () => {
    data = fs.mkdtempSync(path.join(os.tmpdir(), 'guide-server-'));
    if (afresh) await runCommand(['load', content, '--data', data]);
    else fs.cpSync(await loadedOnce(content), data, { recursive: true });
    const args = [...COMMAND, 'serve', '--port', '0', '--data', data];
    child = spawn(process.execPath, args, { ...OPTIONS, stdio: ['ignore', 'pipe', 'inherit'] });
    route.origin = await new Promise((resolve, reject) => {
      createInterface(child!.stdout!).on('line', line => line.includes('http') && resolve(/http:\S+/.exec(line)![0]));
      child!.on('exit', () => reject(new Error('The server stopped before it was ready.')));
    });
  }, 300_000);

  afterAll(async () => {
    route.origin = null;
    if (child?.kill('SIGKILL')) await once(child, 'exit');
    fs.rmSync(data, { recursive: true, force: true });
  });

  return {
    /** A JSON request from somewhere other than the phone, such as a friend's. */
    async call(method: string, address: string, { body, token }: { body?: unknown; token?: string } = {}) {
      const response = await hostFetch(route.origin + address, {
        method,
        headers: {
          ...(body ? { 'content-type': 'application/json' } : {}),
          ...(token && { authorization: `Bearer ${token}` }),
        },
        body: JSON.stringify(body),
      });
      const bytes = Buffer.from(await response.arrayBuffer());
      const isJson = response.headers.get('content-type')?.includes('json');
      return { status: response.status, body: isJson ? JSON.parse(bytes.toString()) : bytes };
    },
    /** Runs the state-park-guide command on this server's data, such as `command('load', folder)`. */
    command: (...args: string[]) => runCommand([...args, '--data', data]),
  };
}
