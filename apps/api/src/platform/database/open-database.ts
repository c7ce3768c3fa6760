import 'reflect-metadata';
import { readdir } from 'node:fs/promises';
import { extname, join, sep } from 'node:path';
import { pathToFileURL } from 'node:url';
import { runMigrations } from 'graphile-worker';
import { DataSource } from 'typeorm';
import { jobsLogger } from '../jobs/jobs-logger.js';
import { stopStart } from '../start-error.js';
import { connectionOptions } from './connection.js';

type AnyClass = new () => unknown;

const POOL_SIZE = 10;
const SOURCE_ROOT = join(import.meta.dirname, '../..');

/** The classes that matching files export, from the sources or the build, whichever is running. */
async function classesIn(pattern: RegExp): Promise<AnyClass[]> {
  const files = (await readdir(SOURCE_ROOT, { recursive: true })).filter(
    (file) =>
      extname(file) === extname(import.meta.filename) && pattern.test(file.replaceAll(sep, '/')),
  );
  const found: unknown[] = [];
  for (const file of files.sort()) {
    found.push(
      ...Object.values((await import(pathToFileURL(join(SOURCE_ROOT, file)).href)) as object),
    );
  }
  return found.filter((value): value is AnyClass => typeof value === 'function');
}

/** Servers that start together take turns, so that each migration runs once. */
async function migrate(database: DataSource, databaseUrl: string): Promise<void> {
  await database.transaction(async (turn) => {
    await turn.query(`SELECT pg_advisory_xact_lock(hashtext('spotset migrations'))`);
    await runMigrations({ connectionString: databaseUrl, logger: jobsLogger }).catch(
      stopStart('The database at DATABASE_URL cannot be set up'),
    );
    await database.runMigrations({ transaction: 'all' });
  });
}

/** Connects, and brings the schema up to date. */
export async function openDatabase(databaseUrl: string): Promise<DataSource> {
  const database = new DataSource({
    type: 'postgres',
    url: databaseUrl,
    extra: connectionOptions(databaseUrl),
    poolSize: POOL_SIZE,
    uuidExtension: 'pgcrypto',
    installExtensions: false,
    entities: await classesIn(/\.entity\.\w+$/),
    migrations: await classesIn(/^migrations\//),
  });
  await database.initialize().catch(stopStart('The database at DATABASE_URL cannot be opened'));
  await migrate(database, databaseUrl);
  return database;
}
