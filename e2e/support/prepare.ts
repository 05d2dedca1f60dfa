// Before the browser tests: builds the app, and loads each content folder once.
import { execFileSync } from 'node:child_process';
import { existsSync, renameSync, rmSync } from 'node:fs';
import { loadedDir, runGuide } from './servers';
import { CONTENT, ROOT, WEB_DIR, type ContentName } from './settings';

export default async function prepare() {
  execFileSync(process.execPath, ['scripts/build-web.mjs', WEB_DIR], {
    cwd: ROOT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  for (const [name, folder] of Object.entries(CONTENT)) {
    const dir = loadedDir(name as ContentName);
    if (!folder || !existsSync(folder) || (process.env.E2E_DIR && existsSync(dir))) continue;
    for (const stale of [dir, `${dir}-loading`]) rmSync(stale, { recursive: true, force: true });
    await runGuide('load', folder, '--data', `${dir}-loading`);
    renameSync(`${dir}-loading`, dir);
  }
}
