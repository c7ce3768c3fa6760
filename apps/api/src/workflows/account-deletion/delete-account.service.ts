import { Injectable } from '@nestjs/common';
import type { AccountDeletion } from '@spotset/core/accounts';
import { DataSource } from 'typeorm';
import { AccountErasure, type Erased } from '../../accounts/account-erasure.service.js';
import { PasswordService } from '../../accounts/auth/password.service.js';
import { MemberList } from '../../accounts/memberships/member-list.service.js';
import { MemberPlaces } from '../../classes/member-places.service.js';
import type { Actor } from '../../platform/http/access.js';

/** Gives her places to those who wait for them, then erases her data. */
@Injectable()
export class DeleteAccount {
  constructor(
    private readonly database: DataSource,
    private readonly passwords: PasswordService,
    private readonly list: MemberList,
    private readonly erasure: AccountErasure,
    private readonly places: MemberPlaces,
  ) {}

  async own(actor: Actor, { currentPassword }: AccountDeletion): Promise<void> {
    await this.passwords.confirm(actor, currentPassword);
    await this.delete(actor);
  }

  /** For a member who asks the desk. Sent twice, it finds nothing left to do. */
  async ofMembership(membershipId: string): Promise<void> {
    const { userId } = await this.list.one(this.database.manager, membershipId);
    if (userId) await this.delete({ id: userId, role: 'member' });
  }

  private delete(account: Erased): Promise<void> {
    return this.database.transaction(async (tx) => {
      await this.erasure.hold(tx, account);
      await this.places.release(tx, [{ userId: account.id, validUntil: null }]);
      await this.erasure.erase(tx, account);
    });
  }
}
