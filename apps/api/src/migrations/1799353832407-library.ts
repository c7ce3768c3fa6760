import type { QueryRunner } from 'typeorm';
import { ForwardMigration } from '../platform/database/forward-migration.js';

export class Library1799353832407 extends ForwardMigration {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(
      `CREATE TABLE "machines" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "name" text NOT NULL, "archived" boolean NOT NULL DEFAULT false, "howTo" text NOT NULL, "why" text NOT NULL, "videoUrls" text array NOT NULL DEFAULT '{}', CONSTRAINT "PK_7b0817c674bb984650c5274e713" PRIMARY KEY ("id"))`,
    );
    await runner.query(
      `CREATE TABLE "exercises" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "name" text NOT NULL, "archived" boolean NOT NULL DEFAULT false, "muscleGroupIds" text array NOT NULL, "secondaryMuscleGroupIds" text array NOT NULL DEFAULT '{}', "steps" text array NOT NULL, "mistake" text NOT NULL DEFAULT '', "equipment" text NOT NULL, "kind" text NOT NULL, "mediaUrl" text, "machineId" uuid, CONSTRAINT "PK_c4c46f5fa89a58ba7c2d894e3c3" PRIMARY KEY ("id"))`,
    );
    await runner.query(
      `CREATE INDEX "IDX_aaaee14715a2e85cb9ce743858" ON "exercises"  ("machineId") `,
    );
    await runner.query(
      `ALTER TABLE "exercises" ADD CONSTRAINT "FK_aaaee14715a2e85cb9ce743858d" FOREIGN KEY ("machineId") REFERENCES "machines"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
  }
}
