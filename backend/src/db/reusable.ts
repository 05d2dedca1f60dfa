// Building a Kysely query costs more than SQLite takes to run it, so the busiest ones are built once.
import type { Compilable, CompiledQuery } from 'kysely';
import type { Fleeting } from './sqlite';
import type { Db } from './tables';

const MARK = '\0';

/** `build` runs once for each database with markers for its values, so it must only pass them on as parameters. */
export function reusable<Values extends object, Row>(
  build: (db: Db, values: Values) => Compilable<Row>,
  options?: Fleeting,
) {
  const markers = new Proxy({}, { get: (_, name) => MARK + String(name) }) as Values;
  const queries = new WeakMap<Db, CompiledQuery<Row>>();
  return async (db: Db, values: Values): Promise<Row[]> => {
    const query = queries.get(db) ?? build(db, markers).compile();
    queries.set(db, query);
    const parameters = query.parameters.map(parameter =>
      typeof parameter === 'string' && parameter[0] === MARK ? values[parameter.slice(1) as keyof Values] : parameter,
    );
    return (await db.executeQuery<Row>({ ...query, ...options, parameters })).rows;
  };
}
