import { Body, Controller, Get, HttpCode, HttpStatus, Patch, Post, Query } from '@nestjs/common';
import { pageQuerySchema, pageSchema, type Page, type PageQuery } from '@spotset/core';
import {
  coachSchema,
  staffChangeSchema,
  staffInvitationSchema,
  staffMemberSchema,
  type Coach,
  type StaffChange,
  type StaffInvitation,
  type StaffMember,
} from '@spotset/core/accounts';
import { CurrentActor, Roles, type Actor } from '../../platform/http/access.js';
import { Answers, IdParam } from '../../platform/http/contract.js';
import { StaffService } from './staff.service.js';

@Controller()
export class StaffController {
  constructor(private readonly staff: StaffService) {}

  @Get('coaches')
  @Roles('coach', 'admin')
  @Answers(pageSchema(coachSchema))
  coaches(@Query({ schema: pageQuerySchema }) query: PageQuery): Promise<Page<Coach>> {
    return this.staff.coaches(query);
  }

  @Get('staff')
  @Roles('admin')
  @Answers(pageSchema(staffMemberSchema))
  list(@Query({ schema: pageQuerySchema }) query: PageQuery): Promise<Page<StaffMember>> {
    return this.staff.list(query);
  }

  @Get('staff/:id')
  @Roles('admin')
  @Answers(staffMemberSchema)
  one(@IdParam() id: string): Promise<StaffMember> {
    return this.staff.one(id);
  }

  @Post('staff')
  @Roles('admin')
  @Answers(staffMemberSchema)
  invite(
    @CurrentActor() actor: Actor,
    @Body({ schema: staffInvitationSchema }) invitation: StaffInvitation,
  ): Promise<StaffMember> {
    return this.staff.invite(actor, invitation);
  }

  @Post('staff/:id/invitation')
  @Roles('admin')
  @HttpCode(HttpStatus.ACCEPTED)
  inviteAgain(@IdParam() id: string): Promise<void> {
    return this.staff.inviteAgain(id);
  }

  @Patch('staff/:id')
  @Roles('admin')
  @Answers(staffMemberSchema)
  change(
    @IdParam() id: string,
    @Body({ schema: staffChangeSchema }) change: StaffChange,
  ): Promise<StaffMember> {
    return this.staff.change(id, change);
  }
}
