// The real server on a temporary folder, with a clock that tests can move.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildApp } from '../src/app';
import { readConfig, type Flags } from '../src/config';
import { closeContext, openContext } from '../src/context';
import { freshBackingServices } from './backingServices';

export interface TestServerOptions {
  /** Settings, by their names in the environment. */
  env?: Record<string, string>;
  flags?: Flags;
  /** Stops the clock at this time. Otherwise it runs. */
  now?: number;
}

export async function startTestServer({ env, flags, now: stoppedAt }: TestServerOptions = {}) {
  const dir = await mkdtemp(join(tmpdir(), 'guide-test-'));
  const services = await freshBackingServices();
  const settings = { GUIDE_DATA: join(dir, 'data'), LOG_LEVEL: 'debug', ...services.env, ...env };
  const logs: string[] = [];
  let skippedMs = 0;
  const context = await openContext(readConfig({ web: join(dir, 'web'), ...flags }, settings), {
    now: () => (stoppedAt ?? Date.now()) + skippedMs,
    logTo: { write: line => logs.push(line) },
  });
  const app = await buildApp(context);
  return {
    app,
    context,
    /** Scratch space, removed on close. */
    dir,
    logs,
    /** Give these to another server or process to share this one's database and files. */
    settings,
    advanceClock: (ms: number) => void (skippedMs += ms),
    /** Listens on a free loopback port, and returns the address. */
    listen: () => app.listen({ host: '127.0.0.1', port: 0 }),
    async close() {
      await app.close();
      await closeContext(context);
      await services.release();
      await rm(dir, { recursive: true, force: true });
    },
  };
}
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
