import type { QueryRunner } from 'typeorm';
import { ForwardMigration } from '../platform/database/forward-migration.js';

export class AssessmentAndReferrals1799355916795 extends ForwardMigration {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(
      `CREATE TABLE "metric_entries" ("id" uuid NOT NULL, "userId" uuid NOT NULL, "date" date NOT NULL, "weightKg" double precision, "bodyFatPct" double precision, "waistCm" double precision, "hipCm" double precision, "chestCm" double precision, "armCm" double precision, "thighCm" double precision, "restingHr" integer, "note" text NOT NULL, "authorId" uuid, "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "PK_118b28b76c2672f4e83a06f3f1c" PRIMARY KEY ("id"))`,
    );
    await runner.query(
      `CREATE INDEX "IDX_50edd98df52f63049be9d2b063" ON "metric_entries"  ("authorId") `,
    );
    await runner.query(
      `CREATE INDEX "metric_entries_in_order" ON "metric_entries"  ("userId", "date", "createdAt", "id") `,
    );
    await runner.query(
      `CREATE TABLE "referral_codes" ("userId" uuid NOT NULL, "code" text NOT NULL, CONSTRAINT "UQ_adda7b9deda346ff710695f4968" UNIQUE ("code"), CONSTRAINT "PK_e407dad46cd0f7330efdec7aac5" PRIMARY KEY ("userId"))`,
    );
    await runner.query(
      `CREATE TABLE "referral_rules" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "serial" SERIAL NOT NULL, "text" text NOT NULL, "rewardLabel" text NOT NULL, CONSTRAINT "PK_60144d81a04981853f282e5d6d2" PRIMARY KEY ("id"))`,
    );
    await runner.query(
      `CREATE TABLE "referrals" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "serial" SERIAL NOT NULL, "referrerId" uuid, "membershipId" uuid NOT NULL, "nameHidden" boolean NOT NULL DEFAULT false, "status" text NOT NULL, "rewardLabel" text, "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "UQ_0783320fa1856384a8d3f9d9770" UNIQUE ("membershipId"), CONSTRAINT "PK_ea9980e34f738b6252817326c08" PRIMARY KEY ("id"))`,
    );
    await runner.query(`CREATE INDEX "IDX_e3c1debf29bcd0fbc08a2f06cf" ON "referrals"  ("serial") `);
    await runner.query(
      `CREATE INDEX "IDX_59de462f9ce130da142e3b5a9f" ON "referrals"  ("referrerId") `,
    );
    await runner.query(
      `ALTER TABLE "metric_entries" ADD CONSTRAINT "FK_38175dd0648fd6e458be1d46672" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await runner.query(
      `ALTER TABLE "metric_entries" ADD CONSTRAINT "FK_50edd98df52f63049be9d2b0637" FOREIGN KEY ("authorId") REFERENCES "users"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
    );
    await runner.query(
      `ALTER TABLE "referral_codes" ADD CONSTRAINT "FK_e407dad46cd0f7330efdec7aac5" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await runner.query(
      `ALTER TABLE "referrals" ADD CONSTRAINT "FK_59de462f9ce130da142e3b5a9f4" FOREIGN KEY ("referrerId") REFERENCES "users"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
    );
    await runner.query(
      `ALTER TABLE "referrals" ADD CONSTRAINT "FK_0783320fa1856384a8d3f9d9770" FOREIGN KEY ("membershipId") REFERENCES "memberships"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
  }
}
