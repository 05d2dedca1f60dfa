// What every module works with: settings, database, files, clock and log.
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from './config';
import { migrate, openDatabase, type Db } from './db';
import { diskStore } from './storage/disk';
import type { FileStore } from './storage/fileStore';
import { s3Store } from './storage/s3';

export interface Context {
  config: Config;
  db: Db;
  files: FileStore;
  /** Milliseconds since 1970. */
  now: () => number;
  log: Logger;
}

export interface ContextOptions {
  now?: () => number;
  logTo?: DestinationStream;
}

/** Database errors carry the failing row, and requests carry tokens, so only these fields are ever logged. */
const serializers = {
  err: (error: Error & { code?: string }) => ({ message: error.message, code: error.code, stack: error.stack }),
  req: (request: { method: string; url: string }) => ({ method: request.method, path: request.url.split('?')[0] }),
};

/** Opens the database and the file store, and brings the database's format up to date. */
export async function openContext(config: Config, options: ContextOptions = {}): Promise<Context> {
  await mkdir(config.dataDir, { recursive: true, mode: 0o700 });
  const log = pino({ level: config.logLevel, serializers }, options.logTo ?? process.stderr);
  const db = openDatabase(config, log);
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  const files = config.s3 ? s3Store(config.s3) : diskStore(join(config.dataDir, 'files'));
  return { config, db, files, now: options.now ?? Date.now, log };
}

export const closeContext = (context: Context) => context.db.destroy();

/** Makes a function that keeps one value for each context, such as a cache or a compiled query. */
export function perContext<Value>(create: (context: Context) => Value): (context: Context) => Value {
  const values = new WeakMap<Context, Value>();
  return context => {
    if (!values.has(context)) values.set(context, create(context));
    return values.get(context) as Value;
  };
}
