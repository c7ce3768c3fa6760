import type { QueryRunner } from 'typeorm';
import { ForwardMigration } from '../platform/database/forward-migration.js';

export class BroadcastsFollowsClosures1799354474951 extends ForwardMigration {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(
      `CREATE TABLE "broadcasts" ("id" uuid NOT NULL, "kind" text NOT NULL, "title" text NOT NULL, "body" text NOT NULL, "audience" text NOT NULL, "sessionId" uuid, "classTypeId" uuid, "status" text NOT NULL, "sendAt" TIMESTAMP WITH TIME ZONE NOT NULL, "announcementId" uuid, CONSTRAINT "PK_b0586900034d0726bbdcb1b21b2" PRIMARY KEY ("id"))`,
    );
    await runner.query(
      `CREATE INDEX "IDX_1022e9856cedc26f1236de1a97" ON "broadcasts"  ("announcementId") `,
    );
    await runner.query(
      `CREATE INDEX "IDX_85e1b6ff079dc1daedec6af28c" ON "broadcasts"  ("sendAt", "id") `,
    );
    await runner.query(
      `CREATE TABLE "follows" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "userId" uuid NOT NULL, "classTypeId" uuid, "seriesId" uuid, CONSTRAINT "CHK_4dd5f2594ed24243600f1159f3" CHECK (num_nonnulls("classTypeId", "seriesId") = 1), CONSTRAINT "PK_8988f607744e16ff79da3b8a627" PRIMARY KEY ("id"))`,
    );
    await runner.query(`CREATE INDEX "IDX_eeb492da6894abf2e0acceb53f" ON "follows"  ("userId") `);
    await runner.query(
      `CREATE UNIQUE INDEX "IDX_c53bc0885c3d9ec6a8e0e26c37" ON "follows"  ("seriesId", "userId") `,
    );
    await runner.query(
      `CREATE UNIQUE INDEX "IDX_79463d5f541fd0d05a0597fbbe" ON "follows"  ("classTypeId", "userId") `,
    );
    await runner.query(
      `CREATE TABLE "opened_sessions" ("sessionId" uuid NOT NULL, CONSTRAINT "PK_41cca2beb989bbebf5850e06ecf" PRIMARY KEY ("sessionId"))`,
    );
    await runner.query(
      `CREATE TABLE "closed_sessions" ("sessionId" uuid NOT NULL, "closureId" uuid NOT NULL, CONSTRAINT "PK_bbcc70d9f8fa3709e0f4d1a946a" PRIMARY KEY ("sessionId", "closureId"))`,
    );
    await runner.query(
      `CREATE INDEX "IDX_6f03d6514b3b827d62ddcdd272" ON "users" USING gin ("pushTokens") `,
    );
    await runner.query(
      `ALTER TABLE "broadcasts" ADD CONSTRAINT "FK_b83745499bbd0fa3be711408f28" FOREIGN KEY ("sessionId") REFERENCES "class_sessions"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
    );
    await runner.query(
      `ALTER TABLE "broadcasts" ADD CONSTRAINT "FK_67e397e3be82fe6d5777792b74c" FOREIGN KEY ("classTypeId") REFERENCES "class_types"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
    );
    await runner.query(
      `ALTER TABLE "broadcasts" ADD CONSTRAINT "FK_1022e9856cedc26f1236de1a972" FOREIGN KEY ("announcementId") REFERENCES "announcements"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await runner.query(
      `ALTER TABLE "follows" ADD CONSTRAINT "FK_eeb492da6894abf2e0acceb53f2" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await runner.query(
      `ALTER TABLE "follows" ADD CONSTRAINT "FK_1819f368d53596ab69c3d9d3053" FOREIGN KEY ("classTypeId") REFERENCES "class_types"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await runner.query(
      `ALTER TABLE "follows" ADD CONSTRAINT "FK_410ab50703a30d13f9573c62f8d" FOREIGN KEY ("seriesId") REFERENCES "class_series"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await runner.query(
      `ALTER TABLE "opened_sessions" ADD CONSTRAINT "FK_41cca2beb989bbebf5850e06ecf" FOREIGN KEY ("sessionId") REFERENCES "class_sessions"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await runner.query(
      `ALTER TABLE "closed_sessions" ADD CONSTRAINT "FK_f5715b16d36caaf7cde5d8b2d96" FOREIGN KEY ("sessionId") REFERENCES "class_sessions"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await runner.query(
      `ALTER TABLE "closed_sessions" ADD CONSTRAINT "FK_d937e4d32c49d5250eae129a19a" FOREIGN KEY ("closureId") REFERENCES "closures"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
  }
}
