import { fullName, type ReleasedPlace } from '@spotset/core/accounts';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import type { ListedMember, ListUpdate } from '../../accounts/memberships/member-list.service.js';
import { MemberPlaces } from '../../classes/member-places.service.js';

/** The bookings and queue places that lie beyond an end date which has come forward. */
@Injectable()
export class UncoveredPlaces {
  constructor(private readonly places: MemberPlaces) {}

  list(manager: EntityManager, updates: ListUpdate[]): Promise<ReleasedPlace[]> {
    return this.describe(manager, updates, 'after');
  }

  release(tx: EntityManager, updates: ListUpdate[]): Promise<ReleasedPlace[]> {
    return this.describe(tx, updates, 'release');
  }

  private async describe(
    tx: EntityManager,
    updates: ListUpdate[],
    step: 'after' | 'release',
  ): Promise<ReleasedPlace[]> {
    const shortened = new Map<string, ListedMember>();
    for (const { before, after } of updates) {
      if (after.userId && after.validUntil < before.validUntil) shortened.set(after.userId, after);
    }
    if (shortened.size === 0) return [];

    const ends = [...shortened].map(([userId, { validUntil }]) => ({ userId, validUntil }));
    return (await this.places[step](tx, ends)).flatMap(({ userId, className, startAt, status }) => {
      const member = shortened.get(userId);
      if (!member) return [];
      const { memberNo } = member;
      return {
        memberNo,
        memberName: fullName(member),
        className,
        startAt: startAt.toISOString(),
        status,
      };
    });
  }
}
