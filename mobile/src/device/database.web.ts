// SQLite in the browser, run by a worker.
import type { Database, SqlStatement, SqlValue } from './database.types';
import type { DatabaseReply, DatabaseRequest } from './databaseWorker.web';
import { toDeviceError } from './errors';

const waiting = new Map<number, (reply: DatabaseReply) => void>();
let worker: Worker | undefined;
let lastId = 0;

function startWorker(): Worker {
  const started = new Worker(new URL('./databaseWorker.web.ts', import.meta.url), { type: 'module' });
  started.onmessage = ({ data }: MessageEvent<DatabaseReply>) => waiting.get(data.id)?.(data);
  started.onerror = () => {
    worker = undefined;
    waiting.forEach((settle, id) => settle({ id, error: 'The database could not be loaded.' }));
  };
  return started;
}

const ask = (statements: readonly SqlStatement[], atomic: boolean) =>
  new Promise<unknown[]>((resolve, reject) => {
    const request: DatabaseRequest = { id: ++lastId, statements, atomic };
    waiting.set(request.id, reply => {
      waiting.delete(reply.id);
      if ('error' in reply) reject(toDeviceError(reply.error));
      else resolve(reply.rows);
    });
    (worker ??= startWorker()).postMessage(request);
  });

export const database: Database = {
  select: <Row>(sql: string, params?: readonly SqlValue[]) => ask([[sql, params]], false) as Promise<Row[]>,
  async batch(statements) {
    await ask(statements, true);
  },
};
