import { randomUUID } from 'node:crypto';
import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import {
  classFieldErrors,
  upcomingOccurrences,
  type NewSeries,
  type Series,
} from '@spotset/core/classes';
import { closureOn } from '@spotset/core/club';
import { DataSource, IsNull, MoreThanOrEqual, Or, type EntityManager } from 'typeorm';
import { ClosuresService } from '../club/closures.service.js';
import { Clock } from '../platform/clock.js';
import { statement } from '../platform/database/statement.js';
import { Refusal } from '../platform/errors/refusal.js';
import { Jobs } from '../platform/jobs/jobs.service.js';
import { ClassFeed } from './class-feed.service.js';
import { ClassSeriesEntity } from './class-series.entity.js';
import { momentOf } from './club-time.js';
import { checkedSetup } from './session-setup.js';

export const insertMissingWeeks = statement<{ id: string }>(`
  INSERT INTO class_sessions ("seriesId", "seriesWeek", "startAt",
    "classTypeId", room, "coachId", "coachName", capacity, "bookingOpensHours")
  SELECT id, week, "startAt",
    "classTypeId", room, "coachId", "coachName", capacity, "bookingOpensHours"
  FROM json_to_recordset($1) AS due (id uuid, week int, "startAt" timestamptz)
  JOIN class_series USING (id)
  ON CONFLICT ("seriesId", "seriesWeek") DO NOTHING
  RETURNING id`);

/** Keeps every weekly series twelve weeks ahead. */
@Injectable()
export class SeriesService implements OnApplicationBootstrap {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    private readonly feed: ClassFeed,
    private readonly closures: ClosuresService,
    jobs: Jobs,
  ) {
    jobs.repeat('extend-class-series', '7 * * * *', () => this.rollForward());
  }

  onApplicationBootstrap(): Promise<void> {
    return this.rollForward();
  }

  create({ id = randomUUID(), ...fields }: NewSeries): Promise<Series> {
    return this.database.transaction(async (tx) => {
      const checked = await checkedSetup(tx, fields);
      if (upcomingOccurrences(checked, momentOf(this.clock)).length === 0) {
        throw Refusal.onField('endDate', classFieldErrors.in_the_past);
      }
      const row = { ...checked, id };
      await tx
        .createQueryBuilder()
        .insert()
        .into(ClassSeriesEntity)
        .values(row)
        .orIgnore()
        .execute();
      const series = await tx.findOneOrFail(ClassSeriesEntity, {
        where: { id },
        lock: { mode: 'for_no_key_update' },
      });
      await this.extend(tx, [series]);
      const { fromWeek, ...view } = series;
      return view;
    });
  }

  /** Also fills in the weeks that a closure, since removed, made a series skip. */
  async extendAll(tx: EntityManager): Promise<void> {
    await this.extend(tx, await this.lockRunning(tx));
  }

  /** No series gains a session until the transaction ends. */
  lockRunning(tx: EntityManager): Promise<ClassSeriesEntity[]> {
    return tx.find(ClassSeriesEntity, {
      where: { endDate: Or(IsNull(), MoreThanOrEqual(this.clock.today())) },
      order: { id: 'ASC' },
      lock: { mode: 'for_no_key_update' },
    });
  }

  private rollForward(): Promise<void> {
    return this.database.transaction((tx) => this.extendAll(tx));
  }

  private async extend(tx: EntityManager, running: readonly ClassSeriesEntity[]): Promise<void> {
    const closures = await this.closures.between(tx, this.clock.today());
    const due = running.flatMap((series) =>
      upcomingOccurrences(series, momentOf(this.clock))
        .filter(({ week, date }) => week >= series.fromWeek && !closureOn(closures, date))
        .map(({ week, startAt }) => ({ id: series.id, week, startAt })),
    );
    const added = await insertMissingWeeks(tx, JSON.stringify(due));
    if (added.length > 0) await this.feed.timetableChanged(tx);
  }
}
