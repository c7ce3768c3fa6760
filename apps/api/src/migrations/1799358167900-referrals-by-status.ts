import type { QueryRunner } from 'typeorm';
import { ForwardMigration } from '../platform/database/forward-migration.js';

export class ReferralsByStatus1799358167900 extends ForwardMigration {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`CREATE INDEX "referrals_by_status" ON "referrals"  ("status", "serial") `);
  }
}
