import initSqlJs from 'sql.js';
import type { SqlDriver } from '../../src/data/database';

/** Real SQLite, in memory. Open the same driver twice to restart the app. */
export async function memorySqlite(): Promise<SqlDriver> {
  const sqlite = new (await initSqlJs()).Database();
  return {
    exec: async (sql) => void sqlite.exec(sql),
    async all<Row>(sql: string, params: (string | number | null)[]) {
      const statement = sqlite.prepare(sql, params);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}
