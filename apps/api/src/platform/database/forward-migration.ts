import type { MigrationInterface, QueryRunner } from 'typeorm';

/** Migrations only go forward. The way back is the backup taken before an upgrade. */
export abstract class ForwardMigration implements MigrationInterface {
  abstract up(runner: QueryRunner): Promise<void>;

  down(): Promise<never> {
    return Promise.reject(new Error('Migrations cannot be reverted. Restore a backup.'));
  }
}
