import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlDriver } from '../data/database';
import { keepPrepared } from '../data/prepared';

export async function openSqlite(): Promise<SqlDriver> {
  const sqlite = await openDatabaseAsync('spotset.db');
  // Each page written is a call to the file system, and a first sync writes years of history.
  await sqlite.execAsync(
    'PRAGMA page_size = 16384; PRAGMA cache_size = -16000; PRAGMA temp_store = MEMORY',
  );
  return {
    exec: (sql) => sqlite.execAsync(sql),
    all: keepPrepared((sql) => sqlite.prepareAsync(sql)),
  };
}
