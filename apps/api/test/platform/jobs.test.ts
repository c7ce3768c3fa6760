import { DataSource } from 'typeorm';
import { expect, test } from 'vitest';
import { defineJob, Jobs } from '../../src/platform/jobs/jobs.service.js';
import { openClub } from '../support/club.js';

const club = await openClub();
const jobs = club.app.get(Jobs);
const waiting = () =>
  club.sql(`SELECT FROM graphile_worker.jobs WHERE task_identifier = 'free-orphaned-jobs'`);

test('jobs go on after the database has refused to note that one is done', async () => {
  await club.sql(`
    CREATE SEQUENCE tries;
    CREATE FUNCTION refuse_once() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      IF nextval('public.tries') = 1 THEN RAISE 'The database is away.'; END IF;
      RETURN OLD;
    END $$;
    CREATE TRIGGER refuse_once BEFORE DELETE ON graphile_worker._private_jobs
    FOR EACH ROW EXECUTE FUNCTION refuse_once()`);

  await jobs.add(club.app.get(DataSource).manager, defineJob('free-orphaned-jobs'), {});
  await expect.poll(waiting, { timeout: 20_000 }).toEqual([]);
  const [{ tries }] = await club.sql('SELECT last_value::int AS tries FROM tries');
  expect(tries).toBeGreaterThan(1);
});
