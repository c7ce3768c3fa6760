import type { QueryRunner } from 'typeorm';
import { ForwardMigration } from '../platform/database/forward-migration.js';

export class ClubAndPictures1799353885860 extends ForwardMigration {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(
      `CREATE TABLE "closures" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "date" date NOT NULL, "lastDate" date NOT NULL, "reason" text NOT NULL, CONSTRAINT "CHK_233df779738bd7a0f777476fdc" CHECK (date <= "lastDate"), CONSTRAINT "PK_46899be9fc60da350bc4d55a2de" PRIMARY KEY ("id"))`,
    );
    await runner.query(
      `CREATE TABLE "clubs" ("id" smallint NOT NULL, "name" text NOT NULL DEFAULT '', "address" text NOT NULL DEFAULT '', "phone" text NOT NULL DEFAULT '', "email" text NOT NULL DEFAULT '', "hours" jsonb NOT NULL DEFAULT '[]', CONSTRAINT "CHK_18a541b067e61f0348430a5822" CHECK (id = 1), CONSTRAINT "PK_bb09bd0c8d5238aeaa8f86ee0d4" PRIMARY KEY ("id"))`,
    );
    await runner.query(
      `CREATE TABLE "private_pictures" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "ownerId" uuid NOT NULL, "contentType" text NOT NULL, "content" bytea NOT NULL, CONSTRAINT "PK_3b08d525f8f314c3ad4d1f5f889" PRIMARY KEY ("id"))`,
    );
    await runner.query(
      `CREATE INDEX "IDX_13bd4e64557ae8b7f8ae82a8e9" ON "private_pictures"  ("ownerId") `,
    );
    await runner.query(
      `ALTER TABLE "private_pictures" ADD CONSTRAINT "FK_13bd4e64557ae8b7f8ae82a8e9d" FOREIGN KEY ("ownerId") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
  }
}
