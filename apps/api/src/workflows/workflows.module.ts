import { Module } from '@nestjs/common';
import { AccountDeletionModule } from './account-deletion/account-deletion.module.js';
import { CloseClubModule } from './close-club/close-club.module.js';
import { MembershipChangesModule } from './membership-changes/membership-changes.module.js';

@Module({ imports: [AccountDeletionModule, CloseClubModule, MembershipChangesModule] })
export class WorkflowsModule {}
