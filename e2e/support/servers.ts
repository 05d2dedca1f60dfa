// Real servers for the browser tests, each on its own copy of loaded content.
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import type { ContentLists } from '@guide/core/model';
import { CONTENT, ROOT, WEB_DIR, WORK_DIR, type ContentName } from './settings';

const GUIDE = ['--import', 'tsx', join(ROOT, 'backend/src/cli.ts')];

export const loadedDir = (content: ContentName) => join(WORK_DIR, `data-${content}`);

export const runGuide = (...args: string[]) =>
  promisify(execFile)(process.execPath, [...GUIDE, ...args], { cwd: ROOT });

export async function startServer(content: ContentName = 'starter') {
  const dataDir = mkdtempSync(join(tmpdir(), 'guide-e2e-'));
  cpSync(loadedDir(content), dataDir, { recursive: true });
  const flags = ['--port', '0', '--data', dataDir, '--content', CONTENT[content]!, '--web', WEB_DIR];
  const child = spawn(process.execPath, [...GUIDE, 'serve', ...flags], {
    cwd: ROOT,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    child.stderr.on('data', chunk => (output = (output + chunk).slice(-4000)));
    child.stdout.on('data', chunk => {
      const found = /http:\/\/[\d.]+:\d+/.exec(String(chunk));
      if (found) resolve(found[0]);
    });
    child.on('exit', () => reject(new Error(`The server stopped:\n${output}`)));
  });
  return {
    url,
    dataDir,
    /** Runs a `guide` command on this server's data, such as `load DIR`. */
    guide: (...args: string[]) => runGuide(...args, '--data', dataDir),
    /** Everything that the server publishes, by kind. */
    async published() {
      const all: Record<string, unknown[]> = {};
      for (let since = '', more = true; more;) {
        const page = await (await fetch(`${url}/sync?since=${encodeURIComponent(since)}`)).json();
        for (const [kind, list] of Object.entries(page))
          if (Array.isArray(list)) all[kind] = [...(all[kind] ?? []), ...list];
        ({ more, updatedAt: since } = page);
      }
      return all as ContentLists;
    },
    async stop() {
      if (child.exitCode === null && child.kill('SIGKILL')) await once(child, 'exit');
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}

export type GuideServer = Awaited<ReturnType<typeof startServer>>;
