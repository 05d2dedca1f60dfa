// Runs the backend's tests on a real PostgreSQL and S3-compatible store. Arguments go to Jest.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { provide, startPostgres, startSeaweed } from './support/cluster.mjs';
import { ensureInstalled, root } from './support/prepare.mjs';

ensureInstalled();
const [pgCtl, weed] = [provide('pg_ctl', 'postgresql'), provide('weed', 'seaweedfs')];
const dir = mkdtempSync(join(tmpdir(), 'guide-cluster-'));
// PostgreSQL may run as another user.
chmodSync(dir, 0o711);

let postgres, store, jest;
// Stopping Jest, and not this process, lets the servers be cleaned up.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => jest?.kill(signal));
try {
  console.error('Starting PostgreSQL and SeaweedFS');
  postgres = await startPostgres(pgCtl, join(dir, 'postgres'));
  store = await startSeaweed(weed, join(dir, 'store'));
  const cluster = { postgresUrl: postgres.url, restartPostgres: postgres.restart, s3: store.settings };
  // One file at a time, since one of them restarts the database.
  const args = [
    'node_modules/jest/bin/jest.js',
    '--selectProjects',
    'backend',
    '--runInBand',
    ...process.argv.slice(2),
  ];
  const env = { ...process.env, GUIDE_TEST_CLUSTER: JSON.stringify(cluster) };
  jest = spawn(process.execPath, args, { cwd: root, env, stdio: 'inherit' });
  process.exitCode = (await once(jest, 'exit'))[0] ?? 1;
} finally {
  postgres?.stop();
  await store?.stop();
  rmSync(dir, { recursive: true, force: true });
}
