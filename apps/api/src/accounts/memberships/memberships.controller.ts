import { Body, Controller, Delete, Get, HttpCode, HttpStatus, Post, Query } from '@nestjs/common';
import { pageSchema, type Page } from '@spotset/core';
import {
  deskCodeSchema,
  memberQuerySchema,
  membershipSchema,
  memberSummarySchema,
  newMembershipSchema,
  type DeskCode,
  type MemberQuery,
  type Membership,
  type MemberSummary,
  type NewMembership,
} from '@spotset/core/accounts';
import { Roles } from '../../platform/http/access.js';
import { Answers, IdParam } from '../../platform/http/contract.js';
import { Directory } from './directory.service.js';
import { MembershipsService } from './memberships.service.js';

@Controller()
export class MembershipsController {
  constructor(
    private readonly directory: Directory,
    private readonly memberships: MembershipsService,
  ) {}

  @Get('members')
  @Roles('coach', 'admin')
  @Answers(pageSchema(memberSummarySchema))
  members(@Query({ schema: memberQuerySchema }) query: MemberQuery): Promise<Page<MemberSummary>> {
    return this.directory.summaries(query);
  }

  @Get('memberships')
  @Roles('admin')
  @Answers(pageSchema(membershipSchema))
  list(@Query({ schema: memberQuerySchema }) query: MemberQuery): Promise<Page<Membership>> {
    return this.directory.search(query);
  }

  @Get('memberships/:id')
  @Roles('admin')
  @Answers(membershipSchema)
  one(@IdParam() id: string): Promise<Membership> {
    return this.directory.one(id);
  }

  @Post('memberships')
  @Roles('admin')
  @Answers(membershipSchema)
  add(@Body({ schema: newMembershipSchema }) membership: NewMembership): Promise<Membership> {
    return this.memberships.add(membership);
  }

  @Delete('memberships/:id')
  @Roles('admin')
  @HttpCode(HttpStatus.NO_CONTENT)
  remove(@IdParam() id: string): Promise<void> {
    return this.memberships.remove(id);
  }

  @Post('memberships/:id/desk-code')
  @Roles('admin')
  @Answers(deskCodeSchema)
  issueDeskCode(@IdParam() id: string): Promise<DeskCode> {
    return this.memberships.issueDeskCode(id);
  }
}
