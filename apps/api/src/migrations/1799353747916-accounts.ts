import type { QueryRunner } from 'typeorm';
import { ForwardMigration } from '../platform/database/forward-migration.js';

export class Accounts1799353747916 extends ForwardMigration {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(
      `CREATE TABLE "memberships" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "memberNo" text NOT NULL, "email" text, "firstName" text NOT NULL, "lastName" text NOT NULL, "validUntil" date NOT NULL, "coachId" uuid, CONSTRAINT "UQ_fb42fea5064ae734c1ed798c3ab" UNIQUE ("memberNo"), CONSTRAINT "PK_25d28bd932097a9e90495ede7b4" PRIMARY KEY ("id"))`,
    );
    await runner.query(
      `CREATE INDEX "IDX_5e5113d2c6014d4489895bff85" ON "memberships"  ("coachId") `,
    );
    await runner.query(
      `CREATE TABLE "users" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "email" text NOT NULL, "role" text NOT NULL, "membershipId" uuid, "passwordHash" text, "firstName" text NOT NULL, "lastName" text NOT NULL DEFAULT '', "sex" text, "birthYear" integer, "goal" text, "language" text NOT NULL DEFAULT 'en', "notificationConsent" boolean NOT NULL DEFAULT false, "profileComplete" boolean NOT NULL DEFAULT false, "pushTokens" text array NOT NULL DEFAULT '{}', "active" boolean NOT NULL DEFAULT true, "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL DEFAULT now(), CONSTRAINT "REL_5c3de66efa2ca583780ffedb90" UNIQUE ("membershipId"), CONSTRAINT "PK_a3ffb1c0c8416b9fc6f907b7433" PRIMARY KEY ("id"))`,
    );
    await runner.query(
      `CREATE TABLE "sign_ins" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "userId" uuid NOT NULL, CONSTRAINT "PK_4579b825694df5090ed8a003735" PRIMARY KEY ("id"))`,
    );
    await runner.query(`CREATE INDEX "IDX_f4334a00648ac7e585288ae957" ON "sign_ins"  ("userId") `);
    await runner.query(
      `ALTER TABLE "memberships" ADD CONSTRAINT "FK_5e5113d2c6014d4489895bff858" FOREIGN KEY ("coachId") REFERENCES "users"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
    );
    await runner.query(
      `ALTER TABLE "users" ADD CONSTRAINT "FK_5c3de66efa2ca583780ffedb90e" FOREIGN KEY ("membershipId") REFERENCES "memberships"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await runner.query(
      `ALTER TABLE "sign_ins" ADD CONSTRAINT "FK_f4334a00648ac7e585288ae9576" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
  }
}
