import type { QueryRunner } from 'typeorm';
import { ForwardMigration } from '../platform/database/forward-migration.js';

export class Training1799354159063 extends ForwardMigration {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(
      `CREATE TABLE "sync_heads" ("ownerId" uuid NOT NULL, "seq" bigint NOT NULL, CONSTRAINT "PK_07dcaed60e2ce0685c69ba96484" PRIMARY KEY ("ownerId"))`,
    );
    await runner.query(
      `CREATE TABLE "sync_versions" ("type" text NOT NULL, "id" uuid NOT NULL, "ownerId" uuid NOT NULL, "seq" bigint NOT NULL, "updatedAt" TIMESTAMP WITH TIME ZONE NOT NULL, "deleted" boolean NOT NULL, "claims" double precision array NOT NULL, CONSTRAINT "PK_8ccbdd32d4ef7dfe80528678ebe" PRIMARY KEY ("type", "id"))`,
    );
    await runner.query(
      `CREATE UNIQUE INDEX "sync_versions_in_order" ON "sync_versions"  ("ownerId", "seq") `,
    );
    await runner.query(
      `CREATE TABLE "exercise_notes" ("id" uuid NOT NULL, "userId" uuid NOT NULL, "exerciseId" uuid NOT NULL, "text" text NOT NULL, CONSTRAINT "PK_4831fc360a71e8fb9771734c943" PRIMARY KEY ("id"))`,
    );
    await runner.query(
      `CREATE UNIQUE INDEX "exercise_notes_one_each" ON "exercise_notes"  ("userId", "exerciseId") `,
    );
    await runner.query(
      `CREATE TABLE "history_entries" ("id" uuid NOT NULL, "userId" uuid NOT NULL, "kind" text NOT NULL, "refId" uuid, "programIndex" integer, "date" TIMESTAMP WITH TIME ZONE NOT NULL, "durationMin" integer NOT NULL, "title" text NOT NULL, "plan" jsonb NOT NULL DEFAULT '[]', "fromRoster" boolean NOT NULL DEFAULT false, CONSTRAINT "PK_779ab5373855af6b50b6a586f41" PRIMARY KEY ("id"))`,
    );
    await runner.query(
      `CREATE INDEX "history_entries_by_ref" ON "history_entries"  ("userId", "refId") `,
    );
    await runner.query(
      `CREATE INDEX "history_entries_in_order" ON "history_entries"  ("userId", "date", "id") `,
    );
    await runner.query(
      `CREATE TABLE "set_logs" ("historyEntryId" uuid NOT NULL, "position" integer NOT NULL, "exerciseId" uuid NOT NULL, "setNo" integer NOT NULL, "weightKg" double precision NOT NULL, "reps" integer, "durationSec" integer, "warmUp" boolean NOT NULL DEFAULT false, CONSTRAINT "PK_edf3830c18310db23a8ab078c38" PRIMARY KEY ("historyEntryId", "position"))`,
    );
    await runner.query(
      `CREATE TABLE "training_preferences" ("id" uuid NOT NULL, "unit" text NOT NULL, "barKg" double precision, "restSound" boolean NOT NULL, CONSTRAINT "PK_cd2fba5435d4535166ea31cb332" PRIMARY KEY ("id"))`,
    );
    await runner.query(
      `CREATE TABLE "workout_sessions" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "ownerId" uuid, "name" text NOT NULL, "items" jsonb NOT NULL, "archived" boolean NOT NULL DEFAULT false, CONSTRAINT "PK_eea00e05dc78d40b55a588c9f57" PRIMARY KEY ("id"))`,
    );
    await runner.query(
      `CREATE INDEX "workout_sessions_of_owner" ON "workout_sessions"  ("ownerId", "name", "id") `,
    );
    await runner.query(
      `ALTER TABLE "sync_heads" ADD CONSTRAINT "FK_07dcaed60e2ce0685c69ba96484" FOREIGN KEY ("ownerId") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await runner.query(
      `ALTER TABLE "sync_versions" ADD CONSTRAINT "FK_0cb6aaa2cf03e5c334a20d7bb45" FOREIGN KEY ("ownerId") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await runner.query(
      `ALTER TABLE "exercise_notes" ADD CONSTRAINT "FK_4c3d7c24ec349af4ad2847b531c" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await runner.query(
      `ALTER TABLE "exercise_notes" ADD CONSTRAINT "FK_565fec3fd13e0e34f75e45797d7" FOREIGN KEY ("exerciseId") REFERENCES "exercises"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await runner.query(
      `ALTER TABLE "history_entries" ADD CONSTRAINT "FK_deb23627078c033dc48783e7521" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await runner.query(
      `ALTER TABLE "set_logs" ADD CONSTRAINT "FK_d1b5cc8084915d6607ae36782f6" FOREIGN KEY ("historyEntryId") REFERENCES "history_entries"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await runner.query(
      `ALTER TABLE "set_logs" ADD CONSTRAINT "FK_f1f2fb10c258de0c31035f61cb6" FOREIGN KEY ("exerciseId") REFERENCES "exercises"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await runner.query(
      `ALTER TABLE "training_preferences" ADD CONSTRAINT "FK_cd2fba5435d4535166ea31cb332" FOREIGN KEY ("id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await runner.query(
      `ALTER TABLE "workout_sessions" ADD CONSTRAINT "FK_d4fa6dde152dd41772793aa49ef" FOREIGN KEY ("ownerId") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
  }
}
