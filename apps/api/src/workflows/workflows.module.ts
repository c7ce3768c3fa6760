import { Module } from '@nestjs/common';
import { AccountDeletionModule } from './account-deletion/account-deletion.module.js';
import { MembershipChangesModule } from './membership-changes/membership-changes.module.js';

@Module({ imports: [AccountDeletionModule, MembershipChangesModule] })
export class WorkflowsModule {}
