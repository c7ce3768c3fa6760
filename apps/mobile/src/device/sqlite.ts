import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlDriver } from '../data/database';
import { keepPrepared } from '../data/prepared';

/** Each page written is a call to the file system, and a first sync writes years of history. */
export const DATABASE_PAGE_BYTES = 16_384;

export async function openSqlite(): Promise<SqlDriver> {
  const sqlite = await openDatabaseAsync('spotset.db');
  await sqlite.execAsync(
    `PRAGMA page_size = ${DATABASE_PAGE_BYTES}; PRAGMA cache_size = -16000; PRAGMA temp_store = MEMORY`,
  );
  return {
    exec: (sql) => sqlite.execAsync(sql),
    all: keepPrepared((sql) => sqlite.prepareAsync(sql)),
  };
}
