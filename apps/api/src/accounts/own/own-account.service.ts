import { Injectable } from '@nestjs/common';
import { commonErrors, fieldErrorsOf } from '@spotset/core';
import {
  accountTopics,
  birthYearSchema,
  type ProfileChange,
  type User,
} from '@spotset/core/accounts';
import { DataSource } from 'typeorm';
import { z } from 'zod';
import { Clock } from '../../platform/clock.js';
import { found, Refusal } from '../../platform/errors/refusal.js';
import type { Actor } from '../../platform/http/access.js';
import { LiveEvents } from '../../platform/live/live-events.service.js';
import { lockUsers } from '../lock-users.js';
import { MembershipEntity } from '../membership.entity.js';
import { PersonalData } from '../personal-data.service.js';
import { viewUser } from '../user-view.js';
import { UserEntity } from '../user.entity.js';

@Injectable()
export class OwnAccount {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    private readonly personalData: PersonalData,
    private readonly live: LiveEvents,
  ) {}

  view(actor: Actor, manager = this.database.manager): Promise<User> {
    return viewUser(manager, actor.id, this.clock.timeZone);
  }

  async change(actor: Actor, { lastName, ...change }: ProfileChange): Promise<User> {
    const born = z
      .object({ birthYear: birthYearSchema(this.clock.now()).optional() })
      .safeParse(change);
    if (born.error)
      throw new Refusal(commonErrors.invalid, { fields: fieldErrorsOf(born.error.issues) });

    return this.database.transaction(async (tx) => {
      await lockUsers(tx, [actor.id]);
      const user = found(await tx.findOneBy(UserEntity, { id: actor.id }));
      tx.merge(UserEntity, user, change, actor.role === 'member' ? {} : { lastName });
      const asked =
        actor.role === 'member' ? [user.sex, user.birthYear, user.goal] : [change.firstName];
      user.profileComplete ||= asked.every(Boolean);
      await tx.save(user);
      await this.live.publish(tx, { userIds: [actor.id] }, { topic: accountTopics.account });
      return this.view(actor, tx);
    });
  }

  /** All that the club's server holds about her, as of one moment. */
  export(actor: Actor): Promise<Record<string, unknown>> {
    return this.database.transaction('REPEATABLE READ', async (tx) => {
      const { membershipId, createdAt } = found(await tx.findOneBy(UserEntity, { id: actor.id }));
      return {
        version: 1,
        exportedAt: this.clock.now(),
        account: { ...(await this.view(actor, tx)), createdAt },
        membership: membershipId && (await tx.findOneBy(MembershipEntity, { id: membershipId })),
        ...(await this.personalData.export(tx, actor.id)),
      };
    });
  }
}
