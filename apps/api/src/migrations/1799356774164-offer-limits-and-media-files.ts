import type { QueryRunner } from 'typeorm';
import { ForwardMigration } from '../platform/database/forward-migration.js';

export class OfferLimitsAndMediaFiles1799356774164 extends ForwardMigration {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`DROP INDEX "public"."IDX_069141c1f9dd7cef8ee8c301f1"`);
    await runner.query(
      `CREATE TABLE "media_files" ("id" uuid NOT NULL, "name" text NOT NULL, "usedAt" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "PK_93b4da6741cd150e76f9ac035d8" PRIMARY KEY ("id"))`,
    );
    await runner.query(`ALTER TABLE "redemptions" ADD "membershipId" uuid`);
    await runner.query(
      `CREATE INDEX "IDX_c32beb4c04755c87b1d2c6aea1" ON "redemptions"  ("membershipId", "offerId", "redeemedAt") `,
    );
    await runner.query(
      `CREATE INDEX "IDX_a5368929e80efa6f70c2f11bb4" ON "redemptions"  ("userId", "redeemedAt") `,
    );
    await runner.query(
      `ALTER TABLE "redemptions" ADD CONSTRAINT "FK_d8be5bad878285b6d38d236f623" FOREIGN KEY ("membershipId") REFERENCES "memberships"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
    );
  }
}
