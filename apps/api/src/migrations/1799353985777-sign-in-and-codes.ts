import type { QueryRunner } from 'typeorm';
import { ForwardMigration } from '../platform/database/forward-migration.js';

export class SignInAndCodes1799353985777 extends ForwardMigration {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(
      `CREATE TABLE "attempt_counts" ("key" text NOT NULL, "count" integer NOT NULL, "endsAt" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "PK_8114af9d1e419ea3ed528c155cb" PRIMARY KEY ("key"))`,
    );
    await runner.query(
      `CREATE TABLE "one_time_codes" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "purpose" text NOT NULL, "membershipId" uuid, "userId" uuid, "sentTo" text, "codeHash" text NOT NULL, "tokenHash" text NOT NULL, "triesLeft" integer NOT NULL, "expiresAt" TIMESTAMP WITH TIME ZONE NOT NULL, "language" text, "referralCode" text, CONSTRAINT "UQ_109b0ef879427e2f101381f6704" UNIQUE ("tokenHash"), CONSTRAINT "PK_ae6fc30aa12eeae02fec8d6b63e" PRIMARY KEY ("id"))`,
    );
    await runner.query(
      `CREATE INDEX "IDX_8de9848d4583ef42a1d0b61c0b" ON "one_time_codes"  ("membershipId") `,
    );
    await runner.query(
      `CREATE INDEX "IDX_8e1bed7e80887a2ad94b0b1f31" ON "one_time_codes"  ("userId") `,
    );
    await runner.query(
      `CREATE INDEX "IDX_4f51914f1e05b2daf31624cf93" ON "one_time_codes"  ("sentTo") `,
    );
    await runner.query(`ALTER TABLE "users" ADD "invited" boolean NOT NULL DEFAULT false`);
    await runner.query(`ALTER TABLE "sign_ins" ADD "stemHash" text`);
    await runner.query(
      `ALTER TABLE "sign_ins" ADD CONSTRAINT "UQ_34aad74685af904b083dd5c8f70" UNIQUE ("stemHash")`,
    );
    await runner.query(`ALTER TABLE "sign_ins" ADD "tokenHashes" text array NOT NULL DEFAULT '{}'`);
    await runner.query(
      `ALTER TABLE "sign_ins" ADD "refreshedAt" TIMESTAMP WITH TIME ZONE NOT NULL DEFAULT now()`,
    );
    await runner.query(
      `CREATE INDEX "IDX_5b7de0f5b673f0c803d2f2c274" ON "memberships"  ("email") `,
    );
    await runner.query(`CREATE INDEX "IDX_97672ac88f789774dd47f7c8be" ON "users"  ("email") `);
    await runner.query(
      `CREATE UNIQUE INDEX "users_staff_email" ON "users"  ("email") WHERE "membershipId" IS NULL`,
    );
    await runner.query(
      `ALTER TABLE "one_time_codes" ADD CONSTRAINT "FK_8de9848d4583ef42a1d0b61c0bd" FOREIGN KEY ("membershipId") REFERENCES "memberships"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await runner.query(
      `ALTER TABLE "one_time_codes" ADD CONSTRAINT "FK_8e1bed7e80887a2ad94b0b1f31b" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
  }
}
