import type { QueryRunner } from 'typeorm';
import { ForwardMigration } from '../platform/database/forward-migration.js';

export class Card1799354226079 extends ForwardMigration {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(
      `CREATE TABLE "card_tokens" ("cardToken" text NOT NULL, "userId" uuid NOT NULL, "date" date NOT NULL, CONSTRAINT "UQ_03f07664b441d1be252b8737cbb" UNIQUE ("userId", "date"), CONSTRAINT "PK_7770a2c8d050338924faed41154" PRIMARY KEY ("cardToken"))`,
    );
    await runner.query(
      `CREATE TABLE "partners" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "name" text NOT NULL, "sortName" text NOT NULL, "category" text NOT NULL, "logoUrl" text, "address" text NOT NULL, "phone" text NOT NULL, "website" text NOT NULL, "active" boolean NOT NULL, "removed" boolean NOT NULL DEFAULT false, CONSTRAINT "PK_998645b20820e4ab99aeae03b41" PRIMARY KEY ("id"))`,
    );
    await runner.query(
      `CREATE TABLE "offers" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "partnerId" uuid NOT NULL, "position" SERIAL NOT NULL, "title" text NOT NULL, "terms" text NOT NULL, "startsOn" date, "endsOn" date, "limitPer" text, "limitCount" smallint NOT NULL, "removed" boolean NOT NULL DEFAULT false, CONSTRAINT "PK_4c88e956195bba85977da21b8f4" PRIMARY KEY ("id"))`,
    );
    await runner.query(`CREATE INDEX "IDX_138fa518fe2702a20b9220a837" ON "offers"  ("partnerId") `);
    await runner.query(
      `CREATE TABLE "redemptions" ("id" uuid NOT NULL, "offerId" uuid NOT NULL, "userId" uuid, "offerTitle" text NOT NULL, "redeemedAt" TIMESTAMP WITH TIME ZONE NOT NULL, "date" date NOT NULL, CONSTRAINT "PK_def143ab94376fea5985bb04219" PRIMARY KEY ("id"))`,
    );
    await runner.query(`CREATE INDEX "IDX_4a30a3186c5497fb7a9a21d947" ON "redemptions"  ("date") `);
    await runner.query(
      `CREATE INDEX "IDX_069141c1f9dd7cef8ee8c301f1" ON "redemptions"  ("userId", "offerId", "redeemedAt") `,
    );
    await runner.query(
      `CREATE TABLE "tills" ("partnerId" uuid NOT NULL, "key" text NOT NULL, "pinHash" text, "pinMadeAt" TIMESTAMP WITH TIME ZONE, "wrongTries" integer NOT NULL DEFAULT '0', "pausedUntil" TIMESTAMP WITH TIME ZONE, CONSTRAINT "UQ_a79a2b044e29522bf1196aeb7dc" UNIQUE ("key"), CONSTRAINT "PK_7399c1d39297e12dd7fd20559d8" PRIMARY KEY ("partnerId"))`,
    );
    await runner.query(
      `CREATE TABLE "till_browsers" ("secretHash" text NOT NULL, "partnerId" uuid NOT NULL, CONSTRAINT "PK_9076ef89154e53e6053b8cc1077" PRIMARY KEY ("secretHash"))`,
    );
    await runner.query(
      `CREATE INDEX "IDX_f18c681543409c32e30198acb6" ON "till_browsers"  ("partnerId") `,
    );
    await runner.query(
      `ALTER TABLE "card_tokens" ADD CONSTRAINT "FK_6facfbb8b1f7475ff8a9dbe20f2" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await runner.query(
      `ALTER TABLE "offers" ADD CONSTRAINT "FK_138fa518fe2702a20b9220a837c" FOREIGN KEY ("partnerId") REFERENCES "partners"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await runner.query(
      `ALTER TABLE "redemptions" ADD CONSTRAINT "FK_f892a328cfea20dcf8a6a4b34b1" FOREIGN KEY ("offerId") REFERENCES "offers"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await runner.query(
      `ALTER TABLE "redemptions" ADD CONSTRAINT "FK_e660c1ae04d4672daa22dc10c14" FOREIGN KEY ("userId") REFERENCES "users"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
    );
    await runner.query(
      `ALTER TABLE "tills" ADD CONSTRAINT "FK_7399c1d39297e12dd7fd20559d8" FOREIGN KEY ("partnerId") REFERENCES "partners"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await runner.query(
      `ALTER TABLE "till_browsers" ADD CONSTRAINT "FK_f18c681543409c32e30198acb6d" FOREIGN KEY ("partnerId") REFERENCES "tills"("partnerId") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
  }
}
