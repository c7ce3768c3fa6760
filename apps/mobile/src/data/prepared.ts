import type { SqlDriver, SqlValue } from './database';

export interface Statement {
  executeAsync<Row>(params: SqlValue[]): Promise<{ getAllAsync(): Promise<Row[]> }>;
  finalizeAsync(): Promise<void>;
}

/**
 * Runs statements, and keeps the latest prepared. Each call into SQLite waits behind
 * whatever is being drawn, and a prepared write takes one call instead of three.
 */
export function keepPrepared(
  prepare: (sql: string) => Promise<Statement>,
  limit = 40,
): SqlDriver['all'] {
  const kept = new Map<string, Statement>();

  return async <Row>(sql: string, params: SqlValue[]): Promise<Row[]> => {
    const statement = kept.get(sql) ?? (await prepare(sql));
    kept.delete(sql);
    let rows: Row[];
    try {
      rows = await (await statement.executeAsync<Row>(params)).getAllAsync();
    } catch (error) {
      // SQLite gives a statement's failure again when it is reset or finalized.
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
    if (kept.has(sql)) await statement.finalizeAsync();
    else kept.set(sql, statement);

    const [oldest] = kept;
    if (oldest && kept.size > limit) {
      kept.delete(oldest[0]);
      await oldest[1].finalizeAsync();
    }
    return rows;
  };
}
