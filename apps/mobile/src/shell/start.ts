import { openDatabase, setDatabase, type Database } from '../data/database';
import { openDeviceMemory } from '../data/device-memory';
import { queryTables } from '../data/query-cache';
import { resumeSignIn } from '../data/sign-in';
import { setWriteAhead, storedTables } from '../data/stored';
import { secureStorage } from '../device/secure-storage';
import { soleInstance } from '../device/sole-instance';
import { openSqlite } from '../device/sqlite';
import { writeAhead } from '../device/write-ahead';
import { followDeviceRegion } from './device-region';
import { installedFeatures } from './registry';

let started: Promise<void> | undefined;

async function openTables(): Promise<Database> {
  const driver = await openSqlite();
  const ofFeatures = installedFeatures().flatMap(({ tables = [] }) => tables);
  return openDatabase(driver, [queryTables, storedTables, ...ofFeatures]);
}

async function start(): Promise<void> {
  setDatabase(await soleInstance.run(openTables));
  await openDeviceMemory(secureStorage);
  setWriteAhead(writeAhead);
  followDeviceRegion();
  await resumeSignIn();
}

/**
 * Opens the local data and the stored sign-in, once. No screen is drawn before that; work that
 * runs without a screen, such as a background task, awaits it first.
 */
export function whenStarted(): Promise<void> {
  return (started ??= start());
}
