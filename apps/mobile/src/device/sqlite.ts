import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlDriver } from '../data/database';

export async function openSqlite(): Promise<SqlDriver> {
  const sqlite = await openDatabaseAsync('spotset.db');
  // With the default 2 MB, a first sync of years of history writes the same pages again and again.
  await sqlite.execAsync('PRAGMA cache_size = -16000; PRAGMA temp_store = MEMORY');
  return {
    exec: (sql) => sqlite.execAsync(sql),
    all: (sql, params) => sqlite.getAllAsync(sql, params),
  };
}
