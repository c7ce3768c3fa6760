import { Injectable } from '@nestjs/common';
import type { BookingPolicy as Policy } from '@spotset/core/classes';
import { DataSource } from 'typeorm';
import { BookingPolicyEntity } from './booking-policy.entity.js';
import { ClassFeed } from './class-feed.service.js';

@Injectable()
export class BookingPolicyService {
  constructor(
    private readonly database: DataSource,
    private readonly feed: ClassFeed,
  ) {}

  async read(): Promise<Policy> {
    const policy = await this.database.manager.findOneBy(BookingPolicyEntity, { id: true });
    return { maxUpcomingBookings: policy?.maxUpcomingBookings ?? null };
  }

  replace(policy: Policy): Promise<Policy> {
    return this.database.transaction(async (tx) => {
      await tx.upsert(BookingPolicyEntity, { id: true, ...policy }, ['id']);
      await this.feed.timetableChanged(tx);
      return policy;
    });
  }
}
