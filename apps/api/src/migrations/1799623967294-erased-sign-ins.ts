import type { QueryRunner } from 'typeorm';
import { ForwardMigration } from '../platform/database/forward-migration.js';

export class ErasedSignIns1799623967294 extends ForwardMigration {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(
      `CREATE TABLE "erased_sign_ins" ("tokenHash" text NOT NULL, "refreshedAt" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "PK_07a29a6d7e8a5043974c7b9d941" PRIMARY KEY ("tokenHash"))`,
    );
  }
}
