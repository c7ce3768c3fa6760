import { Injectable } from '@nestjs/common';
import { accountTopics } from '@spotset/core/accounts';
import type { EntityManager } from 'typeorm';
import { LiveEvents } from '../platform/live/live-events.service.js';
import { SignIns } from './auth/sign-ins.service.js';
import { lockUsers } from './lock-users.js';
import { PersonalData } from './personal-data.service.js';
import { keepAnAdminBesides } from './staff/last-admin.js';
import { UserEntity } from './user.entity.js';

export type Erased = Pick<UserEntity, 'id' | 'role'>;

@Injectable()
export class AccountErasure {
  constructor(
    private readonly personalData: PersonalData,
    private readonly signIns: SignIns,
    private readonly live: LiveEvents,
  ) {}

  /** Checks that the account may go, and holds it so that nothing is added to it meanwhile. */
  async hold(tx: EntityManager, { id, role }: Erased): Promise<void> {
    if (role !== 'member') await keepAnAdminBesides(tx, id);
    await lockUsers(tx, [id]);
  }

  /** Her line on the member list is the club's record: it stays, and can be claimed again. */
  async erase(tx: EntityManager, { id, role }: Erased): Promise<void> {
    await this.personalData.erase(tx, id);
    await this.signIns.eraseAllOf(tx, id);
    await tx.delete(UserEntity, id);
    const topic = role === 'member' ? accountTopics.memberships : accountTopics.staff;
    await this.live.publish(tx, { roles: ['coach', 'admin'] }, { topic });
  }
}
