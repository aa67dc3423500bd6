import type { Db } from './database';

let statements = 0;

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
