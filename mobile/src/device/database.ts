// SQLite on the phone. The library's `transaction()` commits at the first await, so only its batch call is used.
import SQLite, { type SQLiteDatabase } from 'react-native-sqlite-storage';
import type { Database, SqlValue } from './database.types';
import { rethrowAsDeviceError } from './errors';

interface Connection extends SQLiteDatabase {
  sqlBatch(statements: [string, SqlValue[]][], onDone: () => void, onError: (failure: unknown) => void): void;
}

let opening: Promise<Connection> | undefined;

/** With callbacks, because the library's promise resolves before the file is open. */
function open(): Promise<Connection> {
  opening ??= new Promise((resolve, reject) => {
    // The default location on iOS is left out of backups, and this file holds the visitor's tracks.
    SQLite.openDatabase(
      { name: 'guide.db', location: 'Library' },
      connection => resolve(connection as Connection),
      failure => {
        opening = undefined;
        reject(failure);
      },
    );
  });
  return opening;
}

const withConnection = <Result>(
  run: (connection: Connection, resolve: (result: Result) => void, reject: (failure: unknown) => void) => void,
) =>
  open()
    .then(connection => new Promise<Result>((resolve, reject) => run(connection, resolve, reject)))
    .catch(rethrowAsDeviceError);

export const database: Database = {
  select: <Row>(sql: string, params: readonly SqlValue[] = []) =>
    withConnection<Row[]>((connection, resolve, reject) => {
      // The published types put a transaction before the result, but the library passes the result alone.
      const onRows = (result: unknown) => resolve((result as { rows: { raw(): Row[] } }).rows.raw());
      connection.executeSql(sql, [...params], onRows, reject);
    }),

  batch: statements =>
    withConnection<undefined>((connection, resolve, reject) =>
      connection.sqlBatch(
        statements.map(([sql, params = []]) => [sql, [...params]]),
        () => resolve(undefined),
        reject,
      ),
    ),
};
