import type { QueryRunner } from 'typeorm';
import { ForwardMigration } from '../platform/database/forward-migration.js';

export class Notices1799353955416 extends ForwardMigration {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(
      `CREATE TABLE "announcements" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "notice" jsonb NOT NULL, "clubWide" boolean NOT NULL, "sentAt" TIMESTAMP WITH TIME ZONE NOT NULL, "transactionId" bigint NOT NULL, "aboutUserId" uuid, CONSTRAINT "PK_b3ad760876ff2e19d58e05dc8b0" PRIMARY KEY ("id"))`,
    );
    await runner.query(
      `CREATE INDEX "IDX_f2606360428e26803bc39f67f5" ON "announcements"  ("transactionId") `,
    );
    await runner.query(
      `CREATE INDEX "IDX_fb91a4ff7b5f9113450678933d" ON "announcements"  ("aboutUserId") WHERE "aboutUserId" IS NOT NULL`,
    );
    await runner.query(
      `CREATE INDEX "IDX_fdb89d85abe0a2e87a6b2827da" ON "announcements"  ("sentAt", "id") WHERE "clubWide"`,
    );
    await runner.query(
      `CREATE TABLE "notice_choices" ("userId" uuid NOT NULL, "chosen" jsonb NOT NULL, CONSTRAINT "PK_74c14a4d545f5ccb167c6c7d10c" PRIMARY KEY ("userId"))`,
    );
    await runner.query(
      `CREATE TABLE "notice_recipients" ("announcementId" uuid NOT NULL, "userId" uuid NOT NULL, "ownFacts" jsonb, "pushedAt" TIMESTAMP WITH TIME ZONE, "mailedAt" TIMESTAMP WITH TIME ZONE, "receivedAt" TIMESTAMP WITH TIME ZONE, "seenAt" TIMESTAMP WITH TIME ZONE, "readAt" TIMESTAMP WITH TIME ZONE, CONSTRAINT "PK_aade517aee20734acb5c027a71c" PRIMARY KEY ("announcementId", "userId"))`,
    );
    await runner.query(
      `CREATE INDEX "IDX_c2307c0a5bebb285cb0d666283" ON "notice_recipients"  ("userId") `,
    );
    await runner.query(
      `ALTER TABLE "announcements" ADD CONSTRAINT "FK_ee263c14efa2250e50f936605e1" FOREIGN KEY ("aboutUserId") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await runner.query(
      `ALTER TABLE "notice_choices" ADD CONSTRAINT "FK_74c14a4d545f5ccb167c6c7d10c" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await runner.query(
      `ALTER TABLE "notice_recipients" ADD CONSTRAINT "FK_c5f9c6665576c25744872daa466" FOREIGN KEY ("announcementId") REFERENCES "announcements"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await runner.query(
      `ALTER TABLE "notice_recipients" ADD CONSTRAINT "FK_c2307c0a5bebb285cb0d6662837" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
  }
}
