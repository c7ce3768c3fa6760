import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlDriver } from '../data/database';

export async function openSqlite(): Promise<SqlDriver> {
  const sqlite = await openDatabaseAsync('spotset.db');
  return {
    exec: (sql) => sqlite.execAsync(sql),
    all: (sql, params) => sqlite.getAllAsync(sql, params),
  };
}
