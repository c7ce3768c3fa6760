import { existsSync } from 'node:fs';
import { StartError } from './start-error.js';

/** Runs an entry with the settings of `.env`, if there is one. The environment takes precedence. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    if (existsSync('.env')) process.loadEnvFile();
    await command();
  } catch (error) {
    console.error(error instanceof StartError ? error.message : error);
    process.exit(1);
  }
}
