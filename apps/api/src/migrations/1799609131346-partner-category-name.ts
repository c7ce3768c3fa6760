import type { QueryRunner } from 'typeorm';
import { ForwardMigration } from '../platform/database/forward-migration.js';

export class PartnerCategoryName1799609131346 extends ForwardMigration {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`ALTER TABLE "partners" ADD "categoryName" text NOT NULL DEFAULT ''`);
  }
}
