import { Body, Controller, Delete, HttpCode, HttpStatus } from '@nestjs/common';
import { accountDeletionSchema, roles, type AccountDeletion } from '@spotset/core/accounts';
import { CurrentActor, Roles, type Actor } from '../../platform/http/access.js';
import { DeleteAccount } from './delete-account.service.js';

@Controller('me')
export class AccountDeletionController {
  constructor(private readonly deleteAccount: DeleteAccount) {}

  @Delete()
  @Roles(...roles)
  @HttpCode(HttpStatus.NO_CONTENT)
  delete(
    @CurrentActor() actor: Actor,
    @Body({ schema: accountDeletionSchema.default({}) }) request: AccountDeletion,
  ): Promise<void> {
    return this.deleteAccount.run(actor, request);
  }
}
