import { hash } from 'node:crypto';
import type { PoolClient, QueryResultRow } from 'pg';
import type { EntityManager } from 'typeorm';

export type Statement<Row> = (manager: EntityManager, ...values: unknown[]) => Promise<Row[]>;

/**
 * SQL that each connection parses and plans once. It runs in the manager's transaction, if there
 * is one, and answers the rows, also of an UPDATE or DELETE with RETURNING.
 */
export function statement<Row extends QueryResultRow = Record<string, never>>(
  text: string,
): Statement<Row> {
  const name = hash('sha1', text);
  return async (manager, ...values) => {
    const runner = manager.queryRunner ?? manager.dataSource.createQueryRunner();
    try {
      const client = (await runner.connect()) as PoolClient;
      return (await client.query<Row>({ name, text, values })).rows;
    } finally {
      if (runner !== manager.queryRunner) await runner.release();
    }
  };
}
