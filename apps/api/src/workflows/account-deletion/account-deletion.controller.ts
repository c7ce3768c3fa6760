import { Body, Controller, Delete, HttpCode, HttpStatus } from '@nestjs/common';
import { accountDeletionSchema, roles, type AccountDeletion } from '@spotset/core/accounts';
import { CurrentActor, Roles, type Actor } from '../../platform/http/access.js';
import { IdParam } from '../../platform/http/contract.js';
import { DeleteAccount } from './delete-account.service.js';

@Controller()
export class AccountDeletionController {
  constructor(private readonly deleteAccount: DeleteAccount) {}

  @Delete('me')
  @Roles(...roles)
  @HttpCode(HttpStatus.NO_CONTENT)
  own(
    @CurrentActor() actor: Actor,
    @Body({ schema: accountDeletionSchema.default({}) }) request: AccountDeletion,
  ): Promise<void> {
    return this.deleteAccount.own(actor, request);
  }

  @Delete('memberships/:id/account')
  @Roles('admin')
  @HttpCode(HttpStatus.NO_CONTENT)
  ofMembership(@IdParam() membershipId: string): Promise<void> {
    return this.deleteAccount.ofMembership(membershipId);
  }
}
