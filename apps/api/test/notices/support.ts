import { randomUUID } from 'node:crypto';
import { DataSource } from 'typeorm';
import { expect } from 'vitest';
import { NoticesService } from '../../src/notices/notices.service.js';

export const NOW = '2031-03-03T11:00:00.000Z';

export const yoga = (startAt = '2031-03-04T17:30:00.000Z') => ({
  id: randomUUID(),
  className: 'Yoga',
  startAt,
  room: 'Studio 1',
});

export const info = (title: string) => ({ type: 'info', title, body: 'Text' });

export const pushToken = () => `token-${randomUUID()}`;

export async function inboxOf(person, query = {}) {
  return (await person.get('/announcements').query(query).expect(200)).body;
}

export function noticeTools(club) {
  const inTransaction = (method) => (people, notice) =>
    club.app.get(DataSource).transaction((tx) =>
      club.app.get(NoticesService)[method](
        tx,
        people.map(({ id }) => id),
        notice,
      ),
    );

  /** Waits until every job that is due has been tried. */
  const jobsDone = () =>
    expect
      .poll(
        () =>
          club.sql(`SELECT task_identifier FROM graphile_worker.jobs
            WHERE locked_at IS NOT NULL OR (run_at <= now() AND attempts = 0)`),
        { timeout: 30_000, interval: 20 },
      )
      .toEqual([]);

  /** Starts the waiting jobs, as if their pauses were over. Each still asks the club's clock. */
  async function startJobs() {
    await club.sql(`SELECT graphile_worker.reschedule_jobs(
      array(SELECT id FROM graphile_worker.jobs), run_at => now(), attempts => 0)`);
    await club.sql(`SELECT pg_notify('jobs:insert', '{"count": 8}')`);
  }

  const runJobs = () => jobsDone().then(startJobs).then(jobsDone);

  return {
    tell: inTransaction('tell'),
    announce: inTransaction('announce'),
    jobsDone,
    startJobs,
    runJobs,
  };
}
