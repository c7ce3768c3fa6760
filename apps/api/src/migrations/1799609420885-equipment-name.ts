import type { QueryRunner } from 'typeorm';
import { ForwardMigration } from '../platform/database/forward-migration.js';

export class EquipmentName1799609420885 extends ForwardMigration {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`ALTER TABLE "exercises" ADD "equipmentName" text NOT NULL DEFAULT ''`);
  }
}
