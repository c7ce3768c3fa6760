import { openDatabase, setDatabase } from '../data/database';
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

async function start(): Promise<void> {
  const driver = await soleInstance.run(openSqlite);
  const tables = [
    queryTables,
    storedTables,
    ...installedFeatures().flatMap(({ tables = [] }) => tables),
  ];
  const [opened] = await Promise.all([
    openDatabase(driver, tables),
    openDeviceMemory(secureStorage),
  ]);
  setDatabase(opened);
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
