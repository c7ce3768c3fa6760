import { Controller, Get, Query } from '@nestjs/common';
import { pageQuerySchema, pageSchema, type Page, type PageQuery } from '@spotset/core';
import { coachedMemberSchema, type CoachedMember } from '@spotset/core/assessment';
import { CurrentActor, Roles, type Actor } from '../platform/http/access.js';
import { Answers, IdParam } from '../platform/http/contract.js';
import { CoachedMembersService } from './coached-members.service.js';

@Controller('coached-members')
@Roles('coach', 'admin')
export class CoachedMembersController {
  constructor(private readonly members: CoachedMembersService) {}

  @Get()
  @Answers(pageSchema(coachedMemberSchema))
  list(
    @CurrentActor() actor: Actor,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<CoachedMember>> {
    return this.members.list(actor, query);
  }

  @Get(':userId')
  @Answers(coachedMemberSchema)
  one(@CurrentActor() actor: Actor, @IdParam('userId') userId: string): Promise<CoachedMember> {
    return this.members.one(actor, userId);
  }
}
