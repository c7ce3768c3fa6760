import { MINUTE } from '@spotset/core';
import { expect, onTestFinished, test } from 'vitest';
import { createServer } from '../../src/create-server.js';
import { fillSession, makeSession, toldOf } from '../classes/fixtures.js';
import { openPremises } from '../support/premises.js';
import { startServerProcess } from '../support/server-process.js';
import { noticeTools, NOW } from './support.js';

test('a server killed between the commit and the sending leaves the notice to the next', async () => {
  const club = await openPremises({ now: NOW });
  onTestFinished(() => club.close());
  const doomed = await startServerProcess(club);
  onTestFinished(() => doomed.stop());

  const session = await makeSession(club, await club.admin(), { name: 'Yoga', capacity: 1 });
  const [holder, next] = await fillSession(club, session, 2);
  club.mailbox.behaviour = 'hang';
  await holder.delete(`/bookings/${holder.booking.id}`);
  await club.clock.advance(2 * MINUTE);
  await noticeTools(club).startJobs();
  const sending = `SELECT FROM graphile_worker.jobs
    WHERE task_identifier = 'mail-notice' AND locked_at IS NOT NULL`;
  await expect.poll(() => club.sql(sending)).toHaveLength(1);
  await doomed.stop('SIGKILL');

  club.mailbox.behaviour = 'accept';
  const restarted = await createServer({ settings: club.settings, clock: club.clock });
  onTestFinished(() => restarted.close());
  expect((await club.nextMail(next.email)).subject).toBe('You’re in: Yoga');
  expect(await toldOf(next, session)).toEqual(['promotion']);
});
