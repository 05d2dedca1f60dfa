// Copies every table between two databases of the current format, of which at least one is SQLite.
import { sql } from 'kysely';
import type { Db } from '../../db';

/** What matters only to a running server. Live positions in particular never go into a backup. */
export const PASSING_TABLES = ['leases', 'throttles', 'shares'] as const;

/** One backed-up track can be megabytes long. */
const rowsPerPage = (table: string) => (table === 'owned_records' ? 10 : 500);

export interface TableKey {
  name: string;
  key: string[];
}

/** In the order of their making, which puts each after those that it refers to. */
export async function lastingTables(sqlite: Db): Promise<TableKey[]> {
  const { rows } = await sql<{ name: string; key: string }>`
    select name, (select group_concat(name order by pk) from pragma_table_info(tables.name) where pk > 0) as key
    from sqlite_master as tables
    where type = 'table' and name not in (${sql.join(['migrations', ...PASSING_TABLES])})
    order by rowid`.execute(sqlite);
  return rows.map(({ name, key }) => ({ name, key: key.split(',') }));
}

export async function copyTables(from: Db, to: Db, tables: TableKey[]) {
  for (const { name } of tables.toReversed()) await sql`delete from ${sql.table(name)}`.execute(to);
  for (const { name, key } of tables) {
    const columns = sql.join(key.map(column => sql.ref(column)));
    let after = sql``;
    for (;;) {
      const page = sql<Record<string, unknown>>`
        select * from ${sql.table(name)} ${after} order by ${columns} limit ${rowsPerPage(name)}`;
      const { rows } = await page.execute(from);
      const last = rows.at(-1);
      if (!last) break;
      await to
        .insertInto(name as never)
        .values(rows as never)
        .execute();
      after = sql`where (${columns}) > (${sql.join(key.map(column => last[column]))})`;
    }
  }
}
