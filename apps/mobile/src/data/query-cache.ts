import { MINUTE, SECOND } from '@spotset/core';
import { QueryClient, type Query, type QueryKey } from '@tanstack/react-query';
import { isApiError } from './api-error';
import { database, type Sql, type Tables } from './database';
import { report } from './report';

const MAX_KEPT_QUERIES = 400;

// A release that cannot draw an earlier one's answers adds the step `DELETE FROM queries`.
export const queryTables: Tables = {
  owner: 'queries',
  migrations: [
    `CREATE TABLE queries (
     accountId TEXT NOT NULL, key TEXT NOT NULL, updatedAt REAL NOT NULL, data TEXT NOT NULL,
     PRIMARY KEY (accountId, key))`,
  ],
};

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: 15 * SECOND,
      gcTime: Infinity,
      retry: (failures, error) => failures < 1 && isApiError(error) && error.status >= 500,
    },
    mutations: { networkMode: 'always' },
  },
});

/** Spread into the options of a query that is of no use offline, such as a search. */
export const notKept = { meta: { kept: false }, gcTime: 5 * MINUTE } as const;

/** Marks every query under these keys as old, and reads again those that are on a screen. */
export async function refresh(...keys: QueryKey[]): Promise<void> {
  await Promise.all(keys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

async function restore(accountId: string): Promise<void> {
  const rows = await database.all<{ key: string; updatedAt: number; data: string }>(
    'SELECT key, updatedAt, data FROM queries WHERE accountId = ? ORDER BY updatedAt DESC LIMIT ?',
    [accountId, MAX_KEPT_QUERIES],
  );
  for (const { key, data, updatedAt } of rows) {
    queryClient.setQueryData(JSON.parse(key) as QueryKey, JSON.parse(data), { updatedAt });
  }
  await queryClient.invalidateQueries({ refetchType: 'none' });

  const oldest = rows[MAX_KEPT_QUERIES - 1]?.updatedAt ?? 0;
  database
    .run('DELETE FROM queries WHERE accountId <> ? OR updatedAt < ?', [accountId, oldest])
    .catch(report);
}

/** All answers go in one statement, so that an urgent write never waits long behind them. */
async function writeQueries(sql: Sql, accountId: string, keys: string[]): Promise<void> {
  const rows: [key: string, updatedAt: number, data: unknown][] = [];
  const gone: string[] = [];
  for (const key of keys) {
    const state = queryClient.getQueryCache().get(key)?.state;
    if (state?.data === undefined) gone.push(key);
    else rows.push([key, state.dataUpdatedAt, state.data]);
  }
  if (rows.length > 0) {
    await sql.run(
      `INSERT OR REPLACE INTO queries
       SELECT ?, value ->> 0, value ->> 1, value -> 2 FROM json_each(?)`,
      [accountId, JSON.stringify(rows)],
    );
  }
  if (gone.length > 0) {
    await sql.run(
      'DELETE FROM queries WHERE accountId = ? AND key IN (SELECT value FROM json_each(?))',
      [accountId, JSON.stringify(gone)],
    );
  }
}

/** Fills the cache with what the account last saw, and keeps each change until it is closed. */
export async function openQueryCache(accountId: string): Promise<() => Promise<void>> {
  queryClient.clear();
  await restore(accountId).catch(report);

  const cache = queryClient.getQueryCache();
  const changed = new Set<string>();

  const save = (): Promise<void> =>
    database.inTurn((sql) => {
      const keys = [...changed];
      changed.clear();
      return writeQueries(sql, accountId, keys);
    });

  const stopSaving = cache.subscribe((event) => {
    const { queryHash, meta } = event.query as Query;
    const hasNewData = event.type === 'updated' && event.action.type === 'success';
    if (meta?.kept === false || !(hasNewData || event.type === 'removed')) return;
    if (changed.size === 0) save().catch(report);
    changed.add(queryHash);
  });

  return async () => {
    stopSaving();
    queryClient.clear();
    await database.run('DELETE FROM queries WHERE accountId = ?', [accountId]);
  };
}
