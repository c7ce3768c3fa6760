import { Injectable } from '@nestjs/common';
import {
  accountFieldErrors,
  membershipErrors,
  type DeskCode,
  type MembershipChange,
  type Membership,
  type NewMembership,
} from '@spotset/core/accounts';
import { DataSource, IsNull, Not, type EntityManager } from 'typeorm';
import { found, Refusal } from '../../platform/errors/refusal.js';
import { OneTimeCodes } from '../auth/one-time-codes.service.js';
import { findByNumber } from '../find-membership.js';
import { MembershipEntity } from '../membership.entity.js';
import { UserEntity } from '../user.entity.js';
import { Directory } from './directory.service.js';
import { MemberList, type ListUpdate } from './member-list.service.js';

/** What the desk does to one membership. */
@Injectable()
export class MembershipsService {
  constructor(
    private readonly database: DataSource,
    private readonly list: MemberList,
    private readonly directory: Directory,
    private readonly codes: OneTimeCodes,
  ) {}

  add({ email = null, ...entry }: NewMembership): Promise<Membership> {
    return this.database.transaction(async (tx) => {
      await this.list.open(tx);
      await this.refuseTakenNumber(tx, entry.memberNo);
      const [id] = await this.list.add(tx, [{ ...entry, email }]);
      return this.directory.one(found(id), tx);
    });
  }

  /** Leaves her bookings to the caller. */
  async change(
    tx: EntityManager,
    id: string,
    { accountEmail, ...change }: MembershipChange,
  ): Promise<ListUpdate> {
    await this.list.open(tx);
    const before = await this.list.one(tx, id);
    if (change.memberNo) await this.refuseTakenNumber(tx, change.memberNo, id);
    if (change.coachId) await this.refuseUnknownCoach(tx, change.coachId);
    const update = { before, after: { ...before, ...change } };
    await this.list.update(tx, [update]);
    if (accountEmail && before.userId) await this.moveAccount(tx, before.userId, accountEmail);
    return update;
  }

  /** Only a membership that nobody has claimed: an account has to be deleted first. */
  remove(id: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      await this.list.open(tx);
      await this.refuseClaimed(tx, id);
      await tx.delete(MembershipEntity, id);
    });
  }

  issueDeskCode(membershipId: string): Promise<DeskCode> {
    return this.database.transaction(async (tx) => {
      await this.refuseClaimed(tx, membershipId);
      await this.codes.voidFor(tx, { membershipId, sentTo: IsNull() });
      const { code, expiresAt } = await this.codes.issue(tx, {
        purpose: 'signup',
        membershipId,
        sentTo: null,
      });
      return { code, expiresAt: expiresAt.toISOString() };
    });
  }

  private async moveAccount(tx: EntityManager, userId: string, email: string): Promise<void> {
    await tx.update(UserEntity, userId, { email });
    await this.codes.voidFor(tx, { userId, sentTo: Not(email) });
  }

  private async refuseClaimed(tx: EntityManager, id: string): Promise<void> {
    if ((await this.list.one(tx, id)).userId)
      throw new Refusal(membershipErrors.membership_claimed);
  }

  private async refuseTakenNumber(
    tx: EntityManager,
    memberNo: string,
    ownId?: string,
  ): Promise<void> {
    const holder = await findByNumber(tx, memberNo);
    if (holder && holder.id !== ownId)
      throw Refusal.onField('memberNo', accountFieldErrors.member_no_taken);
  }

  private async refuseUnknownCoach(tx: EntityManager, id: string): Promise<void> {
    if (!(await tx.existsBy(UserEntity, { id, membershipId: IsNull(), active: true }))) {
      throw Refusal.onField('coachId', accountFieldErrors.coach_unknown);
    }
  }
}
