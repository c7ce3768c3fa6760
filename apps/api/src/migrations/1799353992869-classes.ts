import type { QueryRunner } from 'typeorm';
import { ForwardMigration } from '../platform/database/forward-migration.js';

export class Classes1799353992869 extends ForwardMigration {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(
      `CREATE TABLE "booking_policies" ("id" boolean NOT NULL, "maxUpcomingBookings" integer, CONSTRAINT "booking_policies_single" CHECK ("id"), CONSTRAINT "PK_5ad4c7966f3c0f82511f56754de" PRIMARY KEY ("id"))`,
    );
    await runner.query(
      `CREATE TABLE "class_types" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "name" text NOT NULL, "description" text NOT NULL, "durationMin" integer NOT NULL, "kcal" integer NOT NULL, "videoUrl" text, "imageUrl" text, "icon" text NOT NULL, "bookingRequired" boolean NOT NULL, "retired" boolean NOT NULL DEFAULT false, CONSTRAINT "PK_b46a4ca8cc5d4355ff51d221423" PRIMARY KEY ("id"))`,
    );
    await runner.query(
      `CREATE TABLE "class_series" ("classTypeId" uuid NOT NULL, "room" text NOT NULL, "coachId" uuid, "coachName" text NOT NULL, "capacity" integer NOT NULL, "bookingOpensHours" integer NOT NULL, "id" uuid NOT NULL DEFAULT gen_random_uuid(), "startDate" date NOT NULL, "time" text NOT NULL, "endDate" date, "fromWeek" integer NOT NULL DEFAULT '0', CONSTRAINT "PK_3043e35717adb4f919950ac35db" PRIMARY KEY ("id"))`,
    );
    await runner.query(
      `CREATE TABLE "class_sessions" ("classTypeId" uuid NOT NULL, "room" text NOT NULL, "coachId" uuid, "coachName" text NOT NULL, "capacity" integer NOT NULL, "bookingOpensHours" integer NOT NULL, "id" uuid NOT NULL DEFAULT gen_random_uuid(), "seriesId" uuid, "seriesWeek" integer, "startAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "movedFrom" TIMESTAMP(3) WITH TIME ZONE, "status" text NOT NULL DEFAULT 'scheduled', "bookedCount" integer NOT NULL DEFAULT '0', "waitlistCount" integer NOT NULL DEFAULT '0', CONSTRAINT "class_sessions_series_week" UNIQUE ("seriesId", "seriesWeek"), CONSTRAINT "class_sessions_start" UNIQUE ("startAt", "id"), CONSTRAINT "class_sessions_not_overbooked" CHECK ("bookedCount" <= "capacity"), CONSTRAINT "PK_dc034da48c6e0cf95c51f606c4e" PRIMARY KEY ("id"))`,
    );
    await runner.query(
      `CREATE INDEX "class_sessions_coach_start" ON "class_sessions"  ("coachId", "startAt") `,
    );
    await runner.query(
      `CREATE INDEX "class_sessions_type_start" ON "class_sessions"  ("classTypeId", "startAt") `,
    );
    await runner.query(
      `CREATE TABLE "bookings" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "sessionId" uuid NOT NULL, "sessionStartAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "userId" uuid NOT NULL, "status" text NOT NULL, "position" integer, "joinedPosition" integer, "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL, "promotedAt" TIMESTAMP WITH TIME ZONE, "releaseCause" text, CONSTRAINT "bookings_one_a_rank" UNIQUE ("sessionId", "position") DEFERRABLE INITIALLY IMMEDIATE, CONSTRAINT "bookings_ranked_while_queued" CHECK (("status" = 'waitlisted') = ("position" IS NOT NULL)), CONSTRAINT "PK_bee6805982cc1e248e94ce94957" PRIMARY KEY ("id"))`,
    );
    await runner.query(
      `CREATE INDEX "bookings_joined_queue" ON "bookings"  ("sessionId", "joinedPosition") WHERE "joinedPosition" IS NOT NULL`,
    );
    await runner.query(
      `CREATE INDEX "bookings_member_start" ON "bookings"  ("userId", "sessionStartAt") `,
    );
    await runner.query(
      `CREATE UNIQUE INDEX "bookings_one_a_member" ON "bookings"  ("sessionId", "userId") WHERE "status" <> 'cancelled'`,
    );
    await runner.query(
      `ALTER TABLE "class_series" ADD CONSTRAINT "FK_b159a80b5cd2714d297028f9f63" FOREIGN KEY ("classTypeId") REFERENCES "class_types"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await runner.query(
      `ALTER TABLE "class_series" ADD CONSTRAINT "FK_d9edb57a1499126e68ebc2dda71" FOREIGN KEY ("coachId") REFERENCES "users"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
    );
    await runner.query(
      `ALTER TABLE "class_sessions" ADD CONSTRAINT "FK_778ca4126c7db9e0ce079097b91" FOREIGN KEY ("classTypeId") REFERENCES "class_types"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await runner.query(
      `ALTER TABLE "class_sessions" ADD CONSTRAINT "FK_d4a52538ccd030c5f0df492dde4" FOREIGN KEY ("coachId") REFERENCES "users"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
    );
    await runner.query(
      `ALTER TABLE "class_sessions" ADD CONSTRAINT "FK_6238d4be866c316121922468502" FOREIGN KEY ("seriesId") REFERENCES "class_series"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await runner.query(
      `ALTER TABLE "bookings" ADD CONSTRAINT "FK_38a69a58a323647f2e75eb994de" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await runner.query(
      `ALTER TABLE "bookings" ADD CONSTRAINT "FK_8b6459f079fe0fced8fe80808a2" FOREIGN KEY ("sessionStartAt", "sessionId") REFERENCES "class_sessions"("startAt","id") ON DELETE NO ACTION ON UPDATE CASCADE`,
    );
  }
}
