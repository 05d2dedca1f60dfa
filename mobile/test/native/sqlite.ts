// react-native-sqlite-storage's native side on a real SQLite file, held to what the oldest supported phones accept.
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { IOS, defineModule } from './bridge';
import { state } from './state';
import { folder } from './storage';

/** Added after SQLite 3.9, or left out of Android's build. */
const TOO_NEW =
  /\bON\s+CONFLICT\s*(\(|DO\b)|\bRETURNING\b|\b(OVER|FILTER)\s*\(|\bNULLS\s+(FIRST|LAST)\b|\b(json_\w+|json|iif|unixepoch|concat|format|sqrt|pow|floor|ceil|cos|sin)\s*\(|->|\bUSING\s+(fts5|rtree)|\b(DROP|RENAME)\s+COLUMN\b|\)\s*STRICT\b|\bGENERATED\s+ALWAYS\b|\b(TRUE|FALSE)\b|\b(RIGHT|FULL)\s+(OUTER\s+)?JOIN\b|\(\s*\w+\s*,[\w\s,]+\)\s*(IN\b|[<>=])/i;
const LARGEST_ROW_BYTES = 2 * 1024 * 1024;

let connection: Sqlite.Database | undefined;

function connect(): Sqlite.Database {
  if (!connection) {
    connection = new Sqlite(path.join(folder('Library'), 'guide.db'));
    connection.exec('PRAGMA foreign_keys = OFF; PRAGMA synchronous = OFF');
  }
  return connection;
}

export function closeDatabase() {
  connection?.close();
  connection = undefined;
}

/** iOS binds every number as a double. Android binds by type only when a statement starts with INSERT, UPDATE or DELETE. */
function bind(sql: string, value: unknown) {
  if (IOS) return value ?? null;
  if (!/^\s*(insert|update|delete)\b/i.test(sql)) return String(value ?? '');
  return Number.isInteger(value) ? BigInt(value as number) : (value ?? null);
}

function execute(sql: string, params: unknown[]) {
  const database = connect();
  const tooNew = TOO_NEW.exec(sql.replace(/'[^']*'/g, "''"));
  if (tooNew) throw new Error(`near "${tooNew[0]}": syntax error`);
  if (params.length > 999) throw new Error('too many SQL variables');
  if (state.freeBytes <= 0 && /^\s*(insert|replace|update|create)\b/i.test(sql)) {
    // SQLite answers a full disk by ending the whole transaction.
    if (database.inTransaction) database.exec('ROLLBACK');
    throw new Error('database or disk is full');
  }
  const statement = database.prepare(sql);
  const values = params.map(value => bind(sql, value));
  if (!statement.reader) return { rowsAffected: statement.run(...values).changes };
  const rows = statement.all(...values).map(row => JSON.stringify(row));
  if (!IOS && rows.some(row => row.length > LARGEST_ROW_BYTES)) throw new Error('Row too big to fit into CursorWindow');
  return { rows: rows.map(row => JSON.parse(row)) };
}

defineModule('SQLite', {
  open: (_options, onOpen) => connect() && onOpen(),
  backgroundExecuteSqlBatch({ executes }, onResults) {
    // With our patch, nothing runs after the first failure.
    let failure;
    const results = executes.map(({ qid, sql, params }) => {
      try {
        return failure ?? { qid, type: 'success', result: execute(sql, params) };
      } catch (error) {
        return (failure = { qid, type: 'error', result: { message: error.message } });
      }
    });
    onResults(results);
  },
});
