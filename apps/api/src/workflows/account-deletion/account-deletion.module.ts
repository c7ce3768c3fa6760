import { Module } from '@nestjs/common';
import { ClassesModule } from '../../classes/classes.module.js';
import { AccountDeletionController } from './account-deletion.controller.js';
import { DeleteAccount } from './delete-account.service.js';

@Module({
  imports: [ClassesModule],
  controllers: [AccountDeletionController],
  providers: [DeleteAccount],
})
export class AccountDeletionModule {}
