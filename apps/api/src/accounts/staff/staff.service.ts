import { Injectable } from '@nestjs/common';
import { idSchema, textSchema, type Page, type PageQuery } from '@spotset/core';
import {
  accountFieldErrors,
  accountTopics,
  membershipErrors,
  type Coach,
  type StaffChange,
  type StaffInvitation,
  type StaffMember,
} from '@spotset/core/accounts';
import { DataSource, IsNull, type EntityManager } from 'typeorm';
import { z } from 'zod';
import { Clock } from '../../platform/clock.js';
import { readCursor, toPage } from '../../platform/database/paging.js';
import { statement } from '../../platform/database/statement.js';
import { found, Refusal } from '../../platform/errors/refusal.js';
import type { Actor } from '../../platform/http/access.js';
import { LiveEvents } from '../../platform/live/live-events.service.js';
import { AccountMails } from '../auth/account-mails.service.js';
import { SignIns } from '../auth/sign-ins.service.js';
import { MemberList } from '../memberships/member-list.service.js';
import { UserEntity } from '../user.entity.js';
import { keepAnAdminBesides } from './last-admin.js';

const STAFF = `
  SELECT id, "firstName", "lastName", role, email,
    CASE WHEN NOT active THEN 'deactivated' WHEN invited THEN 'invited' ELSE 'active' END AS status
  FROM users WHERE "membershipId" IS NULL`;
const staffWithId = statement<StaffMember>(`${STAFF} AND id = $1`);
const staffPage = statement<StaffMember>(`${STAFF} AND (active OR $1)
  AND ($2::text IS NULL OR ("firstName", "lastName", id) > ($2, $3, $4::uuid))
  ORDER BY "firstName", "lastName", id LIMIT $5`);
const cursorSchema = z.tuple([textSchema(254, 0), textSchema(254, 0), idSchema]);

@Injectable()
export class StaffService {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    private readonly mails: AccountMails,
    private readonly signIns: SignIns,
    private readonly memberList: MemberList,
    private readonly live: LiveEvents,
  ) {}

  async list({ cursor, limit }: PageQuery, withDeactivated = true): Promise<Page<StaffMember>> {
    const after = readCursor(cursor, cursorSchema) ?? [null, null, null];
    const rows = await staffPage(this.database.manager, withDeactivated, ...after, limit + 1);
    return toPage(rows, limit, ({ firstName, lastName, id }) => [firstName, lastName, id]);
  }

  async coaches(query: PageQuery): Promise<Page<Coach>> {
    const { items, next } = await this.list(query, false);
    return {
      items: items.map(({ id, firstName, lastName, role }) => ({ id, firstName, lastName, role })),
      next,
    };
  }

  async one(id: string, manager = this.database.manager): Promise<StaffMember> {
    return found((await staffWithId(manager, id))[0]);
  }

  invite(actor: Actor, invitation: StaffInvitation): Promise<StaffMember> {
    return this.database.transaction(async (tx) => {
      if (await tx.existsBy(UserEntity, { email: invitation.email, membershipId: IsNull() })) {
        throw Refusal.onField('email', accountFieldErrors.staff_email_taken);
      }
      const user = await tx.save(
        tx.create(UserEntity, {
          ...invitation,
          language: invitation.language ?? actor.language,
          invited: true,
          profileComplete: true,
          createdAt: this.clock.now(),
        }),
      );
      await this.mailInvitation(tx, user);
      return this.changed(tx, user.id);
    });
  }

  async inviteAgain(id: string): Promise<void> {
    if ((await this.one(id)).status !== 'invited')
      throw new Refusal(membershipErrors.invitation_closed);
    await this.mails.limitedFor(id, async (tx) =>
      this.mailInvitation(tx, found(await tx.findOneBy(UserEntity, { id }))),
    );
  }

  change(id: string, { role, active }: StaffChange): Promise<StaffMember> {
    return this.database.transaction(async (tx) => {
      const before = await this.one(id, tx);
      if (role === undefined && active === undefined) return before;
      if (role === 'coach' || active === false) await keepAnAdminBesides(tx, id);
      await tx.update(UserEntity, id, { role, active });
      if (active === false) await this.shutOut(tx, id);
      await this.live.publish(tx, { userIds: [id] }, { topic: accountTopics.account });
      // A live connection hears what its role may hear, so it has to be made afresh.
      await this.live.disconnect(tx, [id]);
      return this.changed(tx, id);
    });
  }

  private async shutOut(tx: EntityManager, userId: string): Promise<void> {
    await this.signIns.endAllOf(tx, userId);
    await this.memberList.unassignCoach(tx, userId);
  }

  private mailInvitation(tx: EntityManager, user: UserEntity): Promise<void> {
    return this.mails.sendCode(tx, user, { purpose: 'invite', userId: user.id });
  }

  private async changed(tx: EntityManager, id: string): Promise<StaffMember> {
    await this.live.publish(tx, { roles: ['admin'] }, { topic: accountTopics.staff });
    return this.one(id, tx);
  }
}
