import { EventEmitter } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import {
  Injectable,
  type BeforeApplicationShutdown,
  type OnApplicationBootstrap,
} from '@nestjs/common';
import {
  parseCronItems,
  run,
  type CronItem,
  type Runner,
  type TaskList,
  type WorkerEvents,
} from 'graphile-worker';
import pg from 'pg';
import { DataSource, type EntityManager } from 'typeorm';
import { connectionOptions } from '../database/connection.js';
import { statement } from '../database/statement.js';
import { Settings } from '../settings.js';
import { jobsLogger } from './jobs-logger.js';

/** A kind of job. Waiting jobs are stored under its name, so the name never changes. */
export interface Job<Payload> {
  name: string;
  /** Never set: it carries the payload's type. */
  payload?: Payload;
}

interface JobOptions {
  delayMs?: number;
  /** A waiting job with the same key is replaced. */
  key?: string;
  /** Lower runs first; the default is 0. */
  priority?: number;
  /** A job that throws is tried again, with growing pauses; 25 times by default. */
  maxAttempts?: number;
}

export function defineJob<Payload>(name: string): Job<Payload> {
  return { name };
}

const CONCURRENT_JOBS = 8;
const RESTART_MS = 1000;

const addJob = statement(`
  SELECT FROM graphile_worker.add_job($1, $2::json, run_at => now() + $3::float8 * interval '1 ms',
    job_key => $4, priority => $5::int, max_attempts => $6::int)`);

// The queue would leave a killed server's jobs locked for four hours. Each server holds a lock
// under its worker pool's id for as long as it lives, so a lock that is free marks orphans.
const HOLD_LIFE_LOCK = 'SELECT pg_advisory_lock_shared(hashtextextended($1, 0))';
const freeOrphans = statement(`
  SELECT graphile_worker.force_unlock_workers(array(
    SELECT DISTINCT locked_by FROM graphile_worker.jobs
    WHERE pg_try_advisory_xact_lock(hashtextextended(locked_by, 0))))`);

function warn(error: Error): undefined {
  jobsLogger.warn(`Connection lost: ${error.message}`);
}

/** Work that happens after a commit, at least once, on whichever server is free. */
@Injectable()
export class Jobs implements OnApplicationBootstrap, BeforeApplicationShutdown {
  private readonly taskList: TaskList = {};
  private readonly schedule: CronItem[] = [];
  private readonly pool: pg.Pool;
  private readonly closing = new AbortController();
  private running?: Promise<void>;
  private lifeLock?: Promise<pg.PoolClient | undefined>;

  constructor(
    settings: Settings,
    private readonly database: DataSource,
  ) {
    this.pool = new pg.Pool({ ...connectionOptions(settings.databaseUrl), max: CONCURRENT_JOBS });
    this.pool.on('error', warn).on('connect', (client) => client.on('error', warn));
    this.repeat('free-orphaned-jobs', '* * * * *', () => freeOrphans(database.manager));
  }

  /** Call it from a constructor or `onModuleInit`. */
  handle<Payload>(job: Job<Payload>, work: (payload: Payload) => Promise<unknown>): void {
    this.taskList[job.name] = async (payload) => {
      await work(payload as Payload);
    };
  }

  /** Runs the work on one server whenever the cron pattern, in UTC, matches. */
  repeat(name: string, pattern: string, work: () => Promise<unknown>): void {
    this.handle({ name }, () => work());
    this.schedule.push({ task: name, match: pattern, options: { maxAttempts: 3 } });
  }

  /** The job exists only if the manager's transaction commits. */
  async add<Payload>(
    tx: EntityManager,
    job: Job<Payload>,
    payload: Payload,
    options: JobOptions = {},
  ): Promise<void> {
    const { delayMs = 0, key, priority, maxAttempts } = options;
    await addJob(tx, job.name, JSON.stringify(payload), delayMs, key, priority, maxAttempts);
  }

  async onApplicationBootstrap(): Promise<void> {
    this.running = this.keepRunning(await this.start());
  }

  async beforeApplicationShutdown(): Promise<void> {
    this.closing.abort();
    await this.running;
    await this.pool.end();
  }

  private async start(): Promise<Runner> {
    await freeOrphans(this.database.manager);
    const events = new EventEmitter() as WorkerEvents;
    events.on('pool:listen:success', ({ workerPool }) => {
      this.lifeLock = this.releaseLifeLock().then(() => this.takeLifeLock(workerPool.id));
    });
    return run({
      pgPool: this.pool,
      taskList: this.taskList,
      parsedCronItems: parseCronItems(this.schedule),
      concurrency: CONCURRENT_JOBS,
      logger: jobsLogger,
      noHandleSignals: true,
      events,
      // Unbatched, nothing awaits the write of a job's outcome, and its failure ends the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
  }

  /** A runner stops when it cannot write an outcome. The next one takes over its jobs as orphans. */
  private async keepRunning(first: Runner): Promise<void> {
    const { signal } = this.closing;
    let runner: Runner | undefined = first;
    const stop = (): void => void runner?.stop().catch(() => undefined);
    signal.addEventListener('abort', stop);
    for (;;) {
      if (signal.aborted) stop();
      await runner?.promise.catch(warn);
      await this.releaseLifeLock();
      await pause(RESTART_MS, null, { signal }).catch(() => undefined);
      if (signal.aborted) return;
      runner = await this.start().catch(warn);
    }
  }

  private async takeLifeLock(workerPoolId: string): Promise<pg.PoolClient | undefined> {
    const client = await this.pool.connect().catch(warn);
    await client?.query(HOLD_LIFE_LOCK, [workerPoolId]).catch(warn);
    return client;
  }

  private async releaseLifeLock(): Promise<void> {
    const held = this.lifeLock;
    this.lifeLock = undefined;
    (await held)?.release(true);
  }
}
