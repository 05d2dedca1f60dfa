// The worker that holds the browser's SQLite file.
import loadSqlite, { type Database, type PreparedStatement } from '@sqlite.org/sqlite-wasm';
import type { SqlStatement } from './database.types';

export interface DatabaseRequest {
  id: number;
  statements: readonly SqlStatement[];
  atomic: boolean;
}
export type DatabaseReply = { id: number; rows: unknown[] } | { id: number; error: string };

type LockableFile = FileSystemFileHandle & { createSyncAccessHandle(): Promise<{ close(): void }> };

const FOLDER = 'database';

async function isFree(folder: FileSystemDirectoryHandle): Promise<boolean> {
  for await (const entry of folder.values()) {
    if (entry.kind === 'directory') {
      if (!(await isFree(entry))) return false;
      continue;
    }
    try {
      (await (entry as LockableFile).createSyncAccessHandle()).close();
    } catch (error) {
      if ((error as Error).name === 'NoModificationAllowedError') return false;
      throw error;
    }
  }
  return true;
}

async function open(): Promise<Database> {
  const [sqlite, root] = await Promise.all([loadSqlite(), navigator.storage.getDirectory()]);
  // After a reload the old worker holds the files for a moment, and the library answers a locked file by deleting its folder.
  const folder = await root.getDirectoryHandle(FOLDER, { create: true });
  while (!(await isFree(folder))) await new Promise(resolve => setTimeout(resolve, 50));
  const pool = await sqlite.installOpfsSAHPoolVfs({ directory: FOLDER, initialCapacity: 4 });
  // Each read or write of a file is a slow call out of the worker. Larger pages need fewer, and the pool is ours alone.
  return new pool.OpfsSAHPoolDb('/guide.db').exec('PRAGMA page_size = 32768; PRAGMA locking_mode = EXCLUSIVE');
}

function runAll(connection: Database, statements: readonly SqlStatement[]): void {
  const prepared = new Map<string, PreparedStatement>();
  try {
    for (const [sql, params] of statements) {
      const statement = prepared.get(sql) ?? connection.prepare(sql);
      prepared.set(sql, statement);
      if (params?.length) statement.bind([...params]);
      statement.stepReset().clearBindings();
    }
  } finally {
    prepared.forEach(statement => statement.finalize());
  }
}

function answer(connection: Database, { statements, atomic }: DatabaseRequest): unknown[] {
  if (!atomic) {
    const [[sql, params]] = statements;
    return connection.selectObjects(sql, params?.length ? [...params] : undefined);
  }
  connection.exec('BEGIN');
  try {
    runAll(connection, statements);
    connection.exec('COMMIT');
    return [];
  } catch (error) {
    try {
      connection.exec('ROLLBACK');
    } catch {
      // A full disk has already rolled the transaction back, and that is the error to report.
    }
    throw error;
  }
}

const opening = open();

self.onmessage = async ({ data: request }: MessageEvent<DatabaseRequest>) => {
  try {
    self.postMessage({ id: request.id, rows: answer(await opening, request) } satisfies DatabaseReply);
  } catch (error) {
    self.postMessage({ id: request.id, error: String(error) } satisfies DatabaseReply);
  }
};
