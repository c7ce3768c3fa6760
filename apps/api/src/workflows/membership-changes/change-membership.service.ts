import { Injectable } from '@nestjs/common';
import type { CalendarDate, Page } from '@spotset/core';
import type { Membership, MembershipChange, ReleasedPlace } from '@spotset/core/accounts';
import { DataSource } from 'typeorm';
import { Directory } from '../../accounts/memberships/directory.service.js';
import { MemberList } from '../../accounts/memberships/member-list.service.js';
import { MembershipsService } from '../../accounts/memberships/memberships.service.js';
import { UncoveredPlaces } from './uncovered-places.service.js';

/** Edits, renews or ends a membership, and releases the places that it no longer covers. */
@Injectable()
export class ChangeMembership {
  constructor(
    private readonly database: DataSource,
    private readonly memberships: MembershipsService,
    private readonly list: MemberList,
    private readonly directory: Directory,
    private readonly uncovered: UncoveredPlaces,
  ) {}

  async preview(id: string, validUntil: CalendarDate): Promise<Page<ReleasedPlace>> {
    const { manager } = this.database;
    const before = await this.list.one(manager, id);
    const items = await this.uncovered.list(manager, [
      { before, after: { ...before, validUntil } },
    ]);
    return { items, next: null };
  }

  run(id: string, change: MembershipChange): Promise<Membership> {
    return this.database.transaction(async (tx) => {
      await this.uncovered.release(tx, [await this.memberships.change(tx, id, change)]);
      return this.directory.one(id, tx);
    });
  }
}
