import type { Database } from 'better-sqlite3';

import type { Sql, SqlValue } from '@/lib/db/sql';

/** The app's `Sql` over better-sqlite3, for scripts and tests. */
export function nodeSql(database: Database): Sql {
  return {
    all: async <Row>(sql: string, params: SqlValue[] = []) => database.prepare(sql).all(...params) as Row[],
    run: async (sql, params = []) => void database.prepare(sql).run(...params),
    exec: async (sql) => void database.exec(sql),
  };
}
