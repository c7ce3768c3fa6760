import { Injectable } from '@nestjs/common';
import { shiftDate } from '@spotset/core';
import {
  clubTopics,
  periodsOn,
  weekdays,
  type ClubChange,
  type ClubInfo,
} from '@spotset/core/club';
import { DataSource, type EntityManager } from 'typeorm';
import { Clock } from '../platform/clock.js';
import { statement } from '../platform/database/statement.js';
import { LiveEvents } from '../platform/live/live-events.service.js';
import type { Letterhead } from '../platform/mail/letterhead.js';
import { ClosuresService } from './closures.service.js';
import { ClubEntity, THE_CLUB } from './club.entity.js';

const UNDESCRIBED = { name: '', address: '', phone: '', email: '', hours: [] };
const NAME_UNTIL_NAMED = 'Spotset';

const readClub = statement<Omit<ClubEntity, 'id'>>(
  'SELECT name, address, phone, email, hours FROM clubs',
);

@Injectable()
export class ClubService implements Letterhead {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    private readonly closures: ClosuresService,
    private readonly live: LiveEvents,
  ) {}

  async clubName(manager: EntityManager = this.database.manager): Promise<string> {
    const [club] = await readClub(manager);
    return club?.name || NAME_UNTIL_NAMED;
  }

  async info(manager: EntityManager = this.database.manager): Promise<ClubInfo> {
    const [club = UNDESCRIBED] = await readClub(manager);
    return {
      ...club,
      hours: weekdays.flatMap((day) => periodsOn(club.hours, day)),
      closures: await this.closures.between(manager, shiftDate(this.clock.today(), -1)),
      timeZone: this.clock.timeZone,
    };
  }

  change(change: ClubChange): Promise<ClubInfo> {
    return this.database.transaction(async (tx) => {
      await tx.upsert(ClubEntity, { ...change, id: THE_CLUB }, ['id']);
      await this.live.publish(tx, 'everyone', { topic: clubTopics.info });
      return this.info(tx);
    });
  }
}
