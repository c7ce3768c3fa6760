import { Injectable } from '@nestjs/common';
import { MINUTE } from '@spotset/core';
import { classTimeOf, heldUntil, isOutdated, type Notice } from '@spotset/core/notices';
import { DataSource, type EntityManager } from 'typeorm';
import { Clock } from '../../platform/clock.js';
import { defineJob, Jobs, type Job } from '../../platform/jobs/jobs.service.js';
import type { Courier, Parcel } from './courier.js';
import { grouped } from './grouped.js';
import { MailCourier } from './mail-courier.service.js';
import { readParcels, type Batch } from './parcels.queries.js';
import { PushCourier } from './push-courier.service.js';

const TRY_AGAIN_MS = 10 * MINUTE;
/** The rest of a large audience gives way to a promotion that comes meanwhile. */
const BULK_PRIORITY = 2;

const jobOf = ({ name }: Courier): Job<Batch> => defineJob(`${name}-notice`);

/** Walks through a notice's recipients, one job for each batch and courier. */
@Injectable()
export class Deliveries {
  private readonly couriers: Courier[];

  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    private readonly jobs: Jobs,
    push: PushCourier,
    mail: MailCourier,
  ) {
    this.couriers = [push, mail];
    for (const courier of this.couriers) {
      jobs.handle(jobOf(courier), (batch) => this.deliver(courier, batch));
    }
  }

  async start(tx: EntityManager, announcementId: string, notice: Notice): Promise<void> {
    for (const courier of this.couriers.filter((each) => each.carries(notice))) {
      const { waitMs: delayMs, priority } = courier;
      await this.jobs.add(tx, jobOf(courier), { announcementId }, { delayMs, priority });
    }
  }

  private async deliver(courier: Courier, batch: Batch): Promise<void> {
    const now = this.clock.now();
    const parcels = await readParcels(this.database.manager, batch, courier.batchSize);
    const owed = parcels.filter(
      (parcel) =>
        parcel.active && courier.isOwed(parcel) && !isOutdated(parcel.notice, parcel.sentAt, now),
    );
    const byWait = grouped(owed, (parcel) => this.waitOf(parcel, courier, now));
    const putOff = await courier.deliver(byWait.get(0) ?? []);

    const { announcementId } = batch;
    const later = [...byWait, [TRY_AGAIN_MS, putOff] as const].filter(
      ([delayMs, waiting]) => delayMs > 0 && waiting.length > 0,
    );
    const afterUserId = batch.userIds ? undefined : parcels[courier.batchSize - 1]?.userId;
    if (later.length === 0 && !afterUserId) return;

    await this.database.transaction(async (tx) => {
      const job = jobOf(courier);
      for (const [delayMs, waiting] of later) {
        const userIds = waiting.map(({ userId }) => userId);
        await this.jobs.add(
          tx,
          job,
          { announcementId, userIds },
          { delayMs, priority: BULK_PRIORITY },
        );
      }
      if (afterUserId) {
        await this.jobs.add(tx, job, { announcementId, afterUserId }, { priority: BULK_PRIORITY });
      }
    });
  }

  /** A courier waits for its turn after the notice was written, and again after quiet hours. */
  private waitOf({ notice, settings, sentAt }: Parcel, { waitMs }: Courier, now: Date): number {
    const quietEnd = heldUntil(classTimeOf(notice), settings, now, this.clock.timeZone);
    if (!quietEnd && waitMs === 0) return 0;
    return Math.max(0, (quietEnd ?? sentAt).getTime() + waitMs - now.getTime());
  }
}
