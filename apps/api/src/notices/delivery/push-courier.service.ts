import { Inject, Injectable } from '@nestjs/common';
import { SECOND } from '@spotset/core';
import { kindOf, wantsAlert, type PushSender } from '@spotset/core/notices';
import { firstValueFrom, from, throwError, timeout } from 'rxjs';
import { DataSource } from 'typeorm';
import { Clock } from '../../platform/clock.js';
import { PUSH_CHANNEL } from '../push-channel.js';
import { PushTokensService } from '../push-tokens.service.js';
import { toAnnouncement } from '../wording/to-announcement.js';
import type { Courier, Parcel } from './courier.js';
import { grouped } from './grouped.js';
import { markPushed } from './parcels.queries.js';

const CHANNEL_PATIENCE_MS = 10 * SECOND;

function inTime<Answer>(call: Promise<Answer>): Promise<Answer> {
  const late = throwError(() => new Error('The push channel did not answer.'));
  return firstValueFrom(from(call).pipe(timeout({ first: CHANNEL_PATIENCE_MS, with: () => late })));
}

@Injectable()
export class PushCourier implements Courier {
  readonly name = 'push';
  readonly batchSize = 250;
  readonly waitMs = 0;
  readonly priority = 0;

  constructor(
    @Inject(PUSH_CHANNEL) private readonly channel: PushSender | null,
    private readonly tokens: PushTokensService,
    private readonly database: DataSource,
    private readonly clock: Clock,
  ) {}

  carries(): boolean {
    return this.channel !== null;
  }

  isOwed(parcel: Parcel): boolean {
    const { pushed, read, pushTokens, notice } = parcel;
    return !pushed && !read && pushTokens.length > 0 && wantsAlert(kindOf(notice), parcel);
  }

  async deliver(parcels: Parcel[]): Promise<Parcel[]> {
    if (!this.channel) return [];
    const alike = grouped(parcels, ({ language, notice }) => language + JSON.stringify(notice));
    for (const group of alike.values()) await this.send(this.channel, group);
    return [];
  }

  private async send(channel: PushSender, parcels: [Parcel, ...Parcel[]]): Promise<void> {
    const [first] = parcels;
    const userIds = parcels.map(({ userId }) => userId);
    const sending = channel.send(userIds, {
      announcement: toAnnouncement(first, first.language, this.clock.timeZone),
      tokens: Object.fromEntries(parcels.map(({ userId, pushTokens }) => [userId, pushTokens])),
    });
    const result = await inTime(sending);
    await markPushed(this.database.manager, first.id, userIds, this.clock.now());
    await this.tokens.forget(result?.deadTokens ?? []);
  }
}
