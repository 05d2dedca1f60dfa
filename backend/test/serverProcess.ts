// The built command, run as a process of its own.
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { packageRoot } from '../src/paths';

type Settings = Record<string, string>;

/** Bundles a private copy of the command, so that suites which run side by side never rebuild each other's. */
export function buildCommand() {
  const dir = mkdtempSync(join(tmpdir(), 'guide-command-'));
  for (const name of ['node_modules', 'backend']) symlinkSync(join(packageRoot, name), join(dir, name), 'junction');
  const builder = JSON.stringify(pathToFileURL(join(packageRoot, 'scripts/support/prepare.mjs')).href);
  execFileSync(process.execPath, ['-e', `import(${builder}).then(built => built.bundleServer('dist'))`], { cwd: dir });

  // In place of the starter content, which takes seconds to load.
  mkdirSync(join(dir, 'content'));
  writeFileSync(join(dir, 'content/guide.json'), '{"name": "Test", "state": "Test", "timeZone": "America/New_York"}');
  writeFileSync(join(dir, 'content/parks.csv'), 'id,name,lat,lng\ngorge,Gorge,40,-77\n');

  const running = new Set<() => Promise<unknown>>();

  /** `wrapper` is a command that ends by running its remaining arguments. */
  function start(args: string[], settings: Settings, wrapper: string[] = []) {
    const [program, ...rest] = [...wrapper, process.execPath, join(dir, 'dist/cli.mjs'), ...args];
    const child = spawn(program, rest, { env: { PATH: process.env.PATH, ...settings, LOG_LEVEL: 'info' } });
    const output = { text: '' };
    for (const stream of [child.stdout, child.stderr]) stream.on('data', chunk => (output.text += chunk));
    const ended = once(child, 'close').then(([status]) => ({ status, output: output.text }));
    const stop = (signal: NodeJS.Signals = 'SIGKILL') => (child.kill(signal), ended);
    running.add(stop);
    return { child, output, ended, stop };
  }

  async function serve(settings: Settings, wrapper?: string[]) {
    const { child, output, ended, stop } = start(['serve', '--port', '0'], settings, wrapper);
    const url = await new Promise<string>((resolve, reject) => {
      child.stdout.on('data', () => resolve(/The guide is at (\S+)/.exec(output.text)![1]));
      void ended.then(() => reject(new Error(output.text)));
    });
    return { url, pid: child.pid!, output, stop };
  }

  const stopAll = () => Promise.all([...running].map(stop => stop()));
  return {
    serve,
    run: (args: string[], settings: Settings) => start(args, settings).ended,
    stopAll,
    remove: () => stopAll().then(() => rmSync(dir, { recursive: true, force: true })),
  };
}
