import { expect, test, vi } from 'vitest';
import { createServer } from '../../src/create-server.js';
import { Jobs } from '../../src/platform/jobs/jobs.service.js';
import { freePort, openPremises } from '../support/premises.js';

test('two servers that start together run a scheduled job once', async ({ onTestFinished }) => {
  const club = await openPremises();
  const ran: string[] = [];
  // The schedule goes by the system's time. On the full minute, it is due as soon as it starts.
  vi.setSystemTime(new Date().setSeconds(0, 0));
  onTestFinished(() => void vi.useRealTimers());

  /** Its own job is scheduled together with the shared one, and so shows that it has tried. */
  async function start(ownJob: string) {
    const schedule = (jobs: Jobs) => {
      for (const name of ['shared', ownJob]) {
        jobs.repeat(name, '* * * * *', async () => ran.push(name));
      }
    };
    const providers = [{ provide: 'schedule', inject: [Jobs], useFactory: schedule }];
    return createServer({
      settings: { ...club.settings, port: await freePort() },
      modules: [{ module: class Scheduling {}, providers }],
    });
  }
  const servers = await Promise.all([start('first'), start('second')]);
  onTestFinished(async () => {
    await Promise.all(servers.map((server) => server.close()));
    await club.close();
  });

  await expect.poll(() => ran).toEqual(expect.arrayContaining(['first', 'second']));
  await expect
    .poll(() => club.sql(`SELECT FROM graphile_worker.jobs WHERE task_identifier = 'shared'`))
    .toEqual([]);
  expect(ran.toSorted()).toEqual(['first', 'second', 'shared']);
});
