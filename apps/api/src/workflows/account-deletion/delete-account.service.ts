import { Injectable } from '@nestjs/common';
import type { AccountDeletion } from '@spotset/core/accounts';
import { DataSource } from 'typeorm';
import { PasswordService } from '../../accounts/auth/password.service.js';
import { OwnAccount } from '../../accounts/own/own-account.service.js';
import { MemberPlaces } from '../../classes/member-places.service.js';
import type { Actor } from '../../platform/http/access.js';

/** Gives her places to those who wait for them, then erases her data. */
@Injectable()
export class DeleteAccount {
  constructor(
    private readonly database: DataSource,
    private readonly passwords: PasswordService,
    private readonly account: OwnAccount,
    private readonly places: MemberPlaces,
  ) {}

  async run(actor: Actor, { currentPassword }: AccountDeletion): Promise<void> {
    await this.passwords.confirm(actor, currentPassword);
    await this.database.transaction(async (tx) => {
      await this.account.holdForErasure(tx, actor);
      await this.places.release(tx, [{ userId: actor.id, validUntil: null }]);
      await this.account.erase(tx, actor);
    });
  }
}
