import { Module } from '@nestjs/common';
import { ClassesModule } from '../../classes/classes.module.js';
import { ChangeMembership } from './change-membership.service.js';
import { ImportMembers } from './import-members.service.js';
import { MembershipChangesController } from './membership-changes.controller.js';
import { UncoveredPlaces } from './uncovered-places.service.js';

@Module({
  imports: [ClassesModule],
  controllers: [MembershipChangesController],
  providers: [ChangeMembership, ImportMembers, UncoveredPlaces],
})
export class MembershipChangesModule {}
