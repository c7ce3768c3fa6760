import type { QueryRunner } from 'typeorm';
import { ForwardMigration } from '../platform/database/forward-migration.js';

export class Contact1799355693897 extends ForwardMigration {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(
      `CREATE TABLE "faq_entries" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "position" SERIAL NOT NULL, "question" text NOT NULL, "answer" text NOT NULL, CONSTRAINT "UQ_04112eeb2a07558c20196616034" UNIQUE ("position"), CONSTRAINT "PK_4e06d34f76cad999df10bcc08f6" PRIMARY KEY ("id"))`,
    );
    await runner.query(
      `CREATE TABLE "saved_replies" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "position" SERIAL NOT NULL, "title" text NOT NULL, "body" text NOT NULL, CONSTRAINT "UQ_895e721c8a47b4c2109431d8668" UNIQUE ("position"), CONSTRAINT "PK_55af264beda24a4a6daa7f35fe9" PRIMARY KEY ("id"))`,
    );
    await runner.query(
      `CREATE TABLE "threads" ("id" uuid NOT NULL, "number" SERIAL NOT NULL, "userId" uuid NOT NULL, "startedBy" text NOT NULL, "topic" text NOT NULL, "subject" text NOT NULL, "context" jsonb, "createdAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "assigneeId" uuid, "helped" boolean, "status" text NOT NULL, "waitingSince" TIMESTAMP(3) WITH TIME ZONE, "reminded" boolean NOT NULL DEFAULT false, "messageCount" integer NOT NULL DEFAULT '0', "lastMessageAt" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "memberSeen" integer NOT NULL DEFAULT '0', "deskSeen" integer NOT NULL DEFAULT '0', "firstReplySec" integer, CONSTRAINT "threads_wait_while_open" CHECK ((status = 'open') = ("waitingSince" IS NOT NULL)), CONSTRAINT "PK_d8a74804c34fc3900502cd27275" PRIMARY KEY ("id"))`,
    );
    await runner.query(
      `CREATE INDEX "IDX_11194d5d68d2e65aceba69e416" ON "threads"  ("createdAt") `,
    );
    await runner.query(
      `CREATE INDEX "threads_by_assignee" ON "threads"  ("assigneeId", "status", "lastMessageAt", "number") `,
    );
    await runner.query(
      `CREATE INDEX "threads_by_status" ON "threads"  ("status", "lastMessageAt", "number") `,
    );
    await runner.query(`CREATE INDEX "threads_latest" ON "threads"  ("lastMessageAt", "number") `);
    await runner.query(
      `CREATE INDEX "threads_waiting" ON "threads"  ("waitingSince", "number") WHERE status = 'open'`,
    );
    await runner.query(
      `CREATE INDEX "threads_of_member" ON "threads"  ("userId", "lastMessageAt", "number") `,
    );
    await runner.query(
      `CREATE TABLE "thread_words" ("threadId" uuid NOT NULL, "word" text COLLATE "C" NOT NULL, "rank" integer NOT NULL, CONSTRAINT "PK_b0a263f39ff1f1c64383f9dcf30" PRIMARY KEY ("threadId", "word"))`,
    );
    await runner.query(
      `CREATE INDEX "thread_words_in_order" ON "thread_words"  ("word", "rank", "threadId") `,
    );
    await runner.query(
      `CREATE TABLE "thread_photos" ("id" uuid NOT NULL, "uploaderId" uuid, "width" integer NOT NULL, "height" integer NOT NULL, "at" TIMESTAMP WITH TIME ZONE NOT NULL, CONSTRAINT "PK_c00e09f692e52a85768529709e2" PRIMARY KEY ("id"))`,
    );
    await runner.query(
      `CREATE INDEX "IDX_93367eb1e224075c0fee480934" ON "thread_photos"  ("uploaderId", "at") `,
    );
    await runner.query(
      `CREATE TABLE "thread_messages" ("id" uuid NOT NULL, "threadId" uuid NOT NULL, "number" integer NOT NULL, "noteNumber" integer NOT NULL DEFAULT '0', "side" text NOT NULL, "authorId" uuid, "body" text NOT NULL, "photoId" uuid, "at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, CONSTRAINT "UQ_c12b15c19dbf73f735d6afd2d1e" UNIQUE ("photoId"), CONSTRAINT "thread_messages_in_order" UNIQUE ("threadId", "number", "noteNumber"), CONSTRAINT "PK_362f852009f5fceefddab0fbe81" PRIMARY KEY ("id"))`,
    );
    await runner.query(
      `CREATE INDEX "IDX_cb6112e4c4f8eccb7ce5633b76" ON "thread_messages"  ("authorId", "at") `,
    );
    await runner.query(
      `ALTER TABLE "threads" ADD CONSTRAINT "FK_256dd2e4946d6768c5583caa072" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await runner.query(
      `ALTER TABLE "threads" ADD CONSTRAINT "FK_130043699b02c506694168c5c03" FOREIGN KEY ("assigneeId") REFERENCES "users"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
    );
    await runner.query(
      `ALTER TABLE "thread_words" ADD CONSTRAINT "FK_b659e3afbfcc7598636f20cab9f" FOREIGN KEY ("threadId") REFERENCES "threads"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await runner.query(
      `ALTER TABLE "thread_photos" ADD CONSTRAINT "FK_c00e09f692e52a85768529709e2" FOREIGN KEY ("id") REFERENCES "private_pictures"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await runner.query(
      `ALTER TABLE "thread_photos" ADD CONSTRAINT "FK_e9b7d25a34fcd6c1f7cbc0c5fc4" FOREIGN KEY ("uploaderId") REFERENCES "users"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
    );
    await runner.query(
      `ALTER TABLE "thread_messages" ADD CONSTRAINT "FK_21868653ac5e205a1094bc7e3d4" FOREIGN KEY ("threadId") REFERENCES "threads"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await runner.query(
      `ALTER TABLE "thread_messages" ADD CONSTRAINT "FK_c263dd2235b72e91f21886c30fd" FOREIGN KEY ("authorId") REFERENCES "users"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
    );
    await runner.query(
      `ALTER TABLE "thread_messages" ADD CONSTRAINT "FK_c12b15c19dbf73f735d6afd2d1e" FOREIGN KEY ("photoId") REFERENCES "thread_photos"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
    );
  }
}
