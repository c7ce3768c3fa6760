import type { QueryRunner } from 'typeorm';
import { ForwardMigration } from '../platform/database/forward-migration.js';

export class Programs1799354231463 extends ForwardMigration {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(
      `CREATE TABLE "programs" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "name" text NOT NULL, "archived" boolean NOT NULL DEFAULT false, "description" text NOT NULL DEFAULT '', "sex" text NOT NULL, "goal" text NOT NULL, "weeks" integer NOT NULL, "sessionsPerWeek" integer NOT NULL, "sessionIds" uuid array NOT NULL, "createdBy" uuid, CONSTRAINT "PK_d43c664bcaafc0e8a06dfd34e05" PRIMARY KEY ("id"))`,
    );
    await runner.query(
      `CREATE TABLE "enrolments" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "serial" SERIAL NOT NULL, "userId" uuid NOT NULL, "programId" uuid NOT NULL, "startedAt" date NOT NULL, "assignedBy" uuid, "active" boolean NOT NULL DEFAULT true, CONSTRAINT "PK_6e79971fbd26967c4da9ed52770" PRIMARY KEY ("id"))`,
    );
    await runner.query(
      `CREATE UNIQUE INDEX "enrolments_one_active" ON "enrolments"  ("userId") WHERE active`,
    );
    await runner.query(
      `CREATE INDEX "IDX_1d45aa35a5cc562cc62f802d22" ON "enrolments"  ("userId", "serial") `,
    );
    await runner.query(
      `ALTER TABLE "programs" ADD CONSTRAINT "FK_fa7d19e065a7e480dce5bd0314c" FOREIGN KEY ("createdBy") REFERENCES "users"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
    );
    await runner.query(
      `ALTER TABLE "enrolments" ADD CONSTRAINT "FK_08d9573eb1173eddb87fbad45c3" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await runner.query(
      `ALTER TABLE "enrolments" ADD CONSTRAINT "FK_176dac2732331366e4b9d170c82" FOREIGN KEY ("programId") REFERENCES "programs"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await runner.query(
      `ALTER TABLE "enrolments" ADD CONSTRAINT "FK_5404ab3bc545e52547b50f8d839" FOREIGN KEY ("assignedBy") REFERENCES "users"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
    );
  }
}
