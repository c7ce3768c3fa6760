import { takeTurns, type TurnOptions } from './in-turn';

export type SqlValue = string | number | null;

/** What the app needs of an SQLite library. */
export interface SqlDriver {
  /** Runs any number of statements that have no parameters. */
  exec(sql: string): Promise<void>;
  /** Runs one statement and gives its rows, if it has any. */
  all<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
}

export interface Sql {
  all<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  first<Row>(sql: string, params?: SqlValue[]): Promise<Row | undefined>;
  run(sql: string, params?: SqlValue[]): Promise<void>;
}

/**
 * Statements and transactions run one after another, in the order in which they were asked. A write
 * of what the user made is `urgent`, since nothing can fetch that again if the app is closed.
 */
export interface Database extends Sql {
  /** Inside, use only `tx`: anything else waits for the transaction to end. */
  transaction<Result>(work: (tx: Sql) => Promise<Result>, options?: TurnOptions): Promise<Result>;
  /** The same with no transaction, for a statement that is put together when its turn comes. */
  inTurn<Result>(work: (sql: Sql) => Promise<Result>, options?: TurnOptions): Promise<Result>;
}

export type Migration = string | ((tx: Sql) => Promise<void>);

/**
 * Some tables, by the steps that build them; a later release only ever adds a step. A table of
 * personal rows has an `accountId` column, which every statement names.
 */
export interface Tables {
  owner: string;
  migrations: readonly Migration[];
}

function sqlOver(all: SqlDriver['all']): Sql {
  return {
    all: (sql, params = []) => all(sql, params),
    first: async <Row>(sql: string, params: SqlValue[] = []) => (await all<Row>(sql, params))[0],
    run: async (sql, params = []) => void (await all(sql, params)),
  };
}

async function migrate(driver: SqlDriver, tx: Sql, tables: readonly Tables[]): Promise<void> {
  await driver.exec(
    'CREATE TABLE IF NOT EXISTS versions (owner TEXT PRIMARY KEY, version INTEGER)',
  );
  const versions = await tx.all<{ owner: string; version: number }>('SELECT * FROM versions');
  for (const { owner, migrations } of tables) {
    const due = migrations.slice(versions.find((row) => row.owner === owner)?.version);
    if (due.length === 0) continue;
    for (const step of due) await (typeof step === 'string' ? driver.exec(step) : step(tx));
    await tx.run('INSERT OR REPLACE INTO versions VALUES (?, ?)', [owner, migrations.length]);
  }
}

/** Brings the tables up to date, all or nothing. */
export async function openDatabase(
  driver: SqlDriver,
  tables: readonly Tables[],
): Promise<Database> {
  const inTurn = takeTurns();
  const direct = sqlOver((sql, params) => driver.all(sql, params));
  const opened: Database = {
    ...sqlOver((sql, params) => inTurn(() => driver.all(sql, params))),
    inTurn: (work, options) => inTurn(() => work(direct), options),
    transaction: (work, options) =>
      inTurn(async () => {
        await driver.exec('BEGIN');
        try {
          const result = await work(direct);
          await driver.exec('COMMIT');
          return result;
        } catch (error) {
          // After some failures, such as a full disk, SQLite has rolled back by itself.
          await driver.exec('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }, options),
  };
  await opened.transaction((tx) => migrate(driver, tx, tables));
  return opened;
}

let current: Database | undefined;

export function setDatabase(opened: Database): void {
  current = opened;
}

function required(): Database {
  if (!current) throw new Error('The database is used before the app has started.');
  return current;
}

/** The app's one database. It is open before any screen is drawn. */
export const database: Database = {
  ...sqlOver((sql, params) => required().all(sql, params)),
  transaction: (work, options) => required().transaction(work, options),
  inTurn: (work, options) => required().inTurn(work, options),
};

export function eraseAccountRows(accountId: string): Promise<void> {
  return database.transaction(async (tx) => {
    const tables = await tx.all<{ name: string }>(
      `SELECT t.name FROM sqlite_master t, pragma_table_info(t.name) c
       WHERE t.type = 'table' AND c.name = 'accountId'`,
    );
    for (const { name } of tables) {
      await tx.run(`DELETE FROM "${name}" WHERE accountId = ?`, [accountId]);
    }
  });
}
