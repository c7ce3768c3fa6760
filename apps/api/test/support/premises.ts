import { randomBytes, randomInt } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import pg from 'pg';
import { createScratchDatabase, dropDatabase } from '../../dev/databases.js';
import { openMailbox } from '../../dev/mailbox.js';
import { freePortFrom } from '../../dev/ports.js';
import { readSettings } from '../../src/platform/settings.js';
import { caller } from './caller.js';
import { peopleOf } from './people.js';
import { TestClock } from './test-clock.js';

/** Below the range from which the system takes ports for outgoing connections. */
export const freePort = () => freePortFrom(randomInt(12_000, 32_000));

export type Premises = Awaited<ReturnType<typeof openPremises>>;

/** All that a test club has besides its servers: a database, a mailbox, a clock and an address. */
export async function openPremises({
  timeZone = 'Europe/Paris',
  now = null as string | null,
} = {}) {
  const [databaseUrl, mailbox, port, mediaDir] = await Promise.all([
    createScratchDatabase(),
    openMailbox(),
    freePort(),
    mkdtemp(join(tmpdir(), 'spotset-media-')),
  ]);
  const url = `http://127.0.0.1:${port}`;
  const environment = {
    DATABASE_URL: databaseUrl,
    JWT_SECRET: randomBytes(32).toString('base64'),
    PUBLIC_URL: url,
    SMTP_URL: mailbox.smtpUrl,
    MAIL_FROM: 'club@test.example',
    CLUB_TIME_ZONE: timeZone,
    HOST: '127.0.0.1',
    PORT: String(port),
    MEDIA_DIR: mediaDir,
  };
  const settings = readSettings(environment);
  const clock = new TestClock();
  await clock.set(now);

  const pool = new pg.Pool({ connectionString: databaseUrl, max: 2 }).on('error', () => undefined);
  const sql = async (text: string, ...values: unknown[]) => (await pool.query(text, values)).rows;

  /** Inserts rows, all with the same columns, in one statement. */
  async function insert(table: string, rows: object[]) {
    if (rows.length === 0) return;
    const columns = Object.keys(rows[0]).map(pg.escapeIdentifier).join();
    await sql(
      `INSERT INTO ${table} (${columns}) SELECT ${columns} FROM json_populate_recordset(NULL::${table}, $1)`,
      JSON.stringify(rows),
    );
  }

  const taken = new Set();
  /** Waits for the oldest mail to this address that no earlier call returned. */
  async function nextMail(to: string) {
    for (let waited = 0; waited < 20_000; waited += 25) {
      const mail = mailbox.mails.find((mail) => mail.to === to && !taken.has(mail));
      if (mail && taken.add(mail)) return mail;
      await pause(25);
    }
    throw new Error(`No mail came for ${to}`);
  }

  async function close() {
    await Promise.all([
      pool.end(),
      mailbox.close(),
      rm(mediaDir, { recursive: true, force: true }),
    ]);
    await dropDatabase(databaseUrl);
  }

  const basics = { url, environment, settings, clock, sql, insert, mailbox, nextMail };
  return { ...basics, ...peopleOf(basics), anonymous: caller(url), close };
}
