import { type SQL, sql } from 'drizzle-orm';
import type { Db } from './database';

let statements = 0;

/**
 * A placeholder whose value the planner cannot see. Planning for each request's values would then
 * gain nothing, so PostgreSQL keeps one plan, and works each value out once for the whole scan.
 */
export function given(name: string, type: string): SQL {
  return sql`((select ${sql.placeholder(name)}::${sql.raw(type)})::${sql.raw(type)})`;
}

/**
 * A query that Drizzle builds, and PostgreSQL plans, once for each connection. Its values are
 * `sql.placeholder`s. Use as `findUser(scope.db).execute({ id })`.
 */
export function prepared<Statement>(
  build: (db: Db) => { prepare(name: string): Statement },
): (db: Db) => Statement {
  const name = `s${++statements}`;
  const built = new WeakMap<Db, Statement>();
  return (db) => {
    let statement = built.get(db);
    if (!statement) built.set(db, (statement = build(db).prepare(name)));
    return statement;
  };
}
