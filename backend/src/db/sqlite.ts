// Kysely's own SQLite driver has one connection, so a long import would stall every reader, and it waits for other
// processes by blocking the event loop. This one reads on a second connection and queues writers without blocking.
import { Mutex } from 'es-toolkit/promise/mutex';
import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
} from 'kysely';
import { codeOf } from '../errors';

const BUSY_WAIT_MS = 30_000;
const STATEMENTS_KEPT = 300;

/**
 * Marks a write that is soon replaced anyway. It survives a killed process but perhaps not a power cut, and in return
 * it does not hold up the event loop while the disk flushes.
 */
export interface Fleeting {
  fleeting?: boolean;
}

async function whenFree<Result>(work: () => Result): Promise<Result> {
  for (const giveUpAt = performance.now() + BUSY_WAIT_MS; ; await sleep(5)) {
    try {
      return work();
    } catch (error) {
      if (!codeOf(error).startsWith('SQLITE_BUSY') || performance.now() > giveUpAt) throw error;
    }
  }
}

class Handle {
  private readonly statements = new Map<string, Database.Statement>();
  readonly database: Database.Database;

  constructor(file: string) {
    this.database = new Database(file, { timeout: 0 });
  }

  run<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
    return whenFree(() => {
      const statement = this.prepare(sql);
      if (statement.reader) return { rows: statement.all(parameters) as Row[] };
      return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
    });
  }

  private prepare(sql: string) {
    if (this.statements.size > STATEMENTS_KEPT) this.statements.clear();
    const statement = this.statements.get(sql) ?? this.database.prepare(sql);
    this.statements.set(sql, statement);
    return statement;
  }
}

class Session implements DatabaseConnection {
  /** Set while this session has a transaction open. */
  endTurn: (() => void) | null = null;

  constructor(private readonly driver: QueueingDriver) {}

  async executeQuery<Row>(query: CompiledQuery & Fleeting): Promise<QueryResult<Row>> {
    const { reader, writer } = this.driver;
    if (this.endTurn) return writer.run(query);
    if (query.query.kind === 'SelectQueryNode') return reader.run(query);
    const endTurn = await this.driver.takeTurn();
    // A write on any other connection would empty the reader's page cache.
    return (query.fleeting ? reader : writer).run<Row>(query).finally(endTurn);
  }

  streamQuery(): never {
    throw new Error('Read in pages instead of streaming');
  }
}

class QueueingDriver implements Driver {
  readonly reader: Handle;
  readonly writer: Handle;
  private readonly writing = new Mutex();

  constructor(file: string) {
    this.writer = new Handle(file);
    this.reader = new Handle(file);
  }

  async init() {
    // secure_delete overwrites what is deleted, so that an erased account leaves no trace in the file.
    const pragmas = 'pragma journal_mode = WAL; pragma foreign_keys = ON; pragma secure_delete = ON';
    await whenFree(() => this.writer.database.exec(`${pragmas}; pragma synchronous = FULL`));
    await whenFree(() => this.reader.database.exec(`${pragmas}; pragma synchronous = NORMAL`));
  }

  async takeTurn(): Promise<() => void> {
    await this.writing.acquire();
    return () => this.writing.release();
  }

  acquireConnection = async () => new Session(this);

  async beginTransaction(session: Session) {
    session.endTurn = await this.takeTurn();
    await this.writer.run(CompiledQuery.raw('begin immediate'));
  }

  async commitTransaction() {
    await this.writer.run(CompiledQuery.raw('commit'));
  }

  async rollbackTransaction() {
    // SQLite rolls back by itself on a full disk.
    if (this.writer.database.inTransaction) this.writer.database.exec('rollback');
  }

  async releaseConnection(session: Session) {
    session.endTurn?.();
  }

  async destroy() {
    (await this.takeTurn())();
    for (const { database } of [this.reader, this.writer]) database.close();
  }
}

export const sqliteDialect = (file: string): Dialect => ({
  createDriver: () => new QueueingDriver(file),
  createAdapter: () => new SqliteAdapter(),
  createQueryCompiler: () => new SqliteQueryCompiler(),
  createIntrospector: db => new SqliteIntrospector(db),
});
