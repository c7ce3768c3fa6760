import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { connectionOptions } from '../src/platform/database/connection.js';
import { StartError } from '../src/platform/start-error.js';

export const devDatabaseUrl = (): string =>
  process.env.DATABASE_URL || 'postgres://localhost/spotset_dev';

const nameIn = (url: string): string => decodeURIComponent(new URL(url).pathname.slice(1));

function beside(url: string, name: string): string {
  return Object.assign(new URL(url), { pathname: name }).href;
}

async function onServerOf<Result>(
  url: string,
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client(connectionOptions(beside(url, 'postgres')));
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new StartError(
      `Start PostgreSQL on ${client.host}:${client.port}, or set DATABASE_URL to a server where you ` +
        `may create databases, as in postgres://user:password@localhost/spotset_dev ` +
        `(${error.message || error.code}).`,
    );
  });
  return work(client).finally(() => client.end());
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  await onServerOf(url, async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [
      nameIn(url),
    ]);
    if (!rowCount) await client.query(`CREATE DATABASE ${pg.escapeIdentifier(nameIn(url))}`);
  });
}

/** A new, empty database on the dev database's server. */
export async function createScratchDatabase(): Promise<string> {
  const url = beside(devDatabaseUrl(), `spotset_test_${randomBytes(6).toString('hex')}`);
  await createDatabaseIfMissing(url);
  return url;
}

export async function dropDatabase(url: string): Promise<void> {
  await onServerOf(url, (client) =>
    client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(nameIn(url))} WITH (FORCE)`),
  );
}
