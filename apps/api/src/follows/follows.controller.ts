import { Controller, Delete, Get, HttpCode, Put } from '@nestjs/common';
import { pageSchema, type Page } from '@spotset/core';
import { followSchema, type Follow } from '@spotset/core/notices';
import { CurrentActor, Roles, type Actor } from '../platform/http/access.js';
import { Answers, IdParam } from '../platform/http/contract.js';
import { FollowsService } from './follows.service.js';

@Controller()
@Roles('member')
export class FollowsController {
  constructor(private readonly follows: FollowsService) {}

  @Get('follows')
  @Answers(pageSchema(followSchema))
  async list(@CurrentActor() actor: Actor): Promise<Page<Follow>> {
    return { items: await this.follows.of(actor.id), next: null };
  }

  @Put('class-types/:id/follow')
  @HttpCode(204)
  followClassType(@CurrentActor() actor: Actor, @IdParam() classTypeId: string): Promise<void> {
    return this.follows.follow(actor.id, { classTypeId });
  }

  @Delete('class-types/:id/follow')
  @HttpCode(204)
  unfollowClassType(@CurrentActor() actor: Actor, @IdParam() classTypeId: string): Promise<void> {
    return this.follows.unfollow(actor.id, { classTypeId });
  }

  @Put('series/:id/follow')
  @HttpCode(204)
  followSeries(@CurrentActor() actor: Actor, @IdParam() seriesId: string): Promise<void> {
    return this.follows.follow(actor.id, { seriesId });
  }

  @Delete('series/:id/follow')
  @HttpCode(204)
  unfollowSeries(@CurrentActor() actor: Actor, @IdParam() seriesId: string): Promise<void> {
    return this.follows.unfollow(actor.id, { seriesId });
  }
}
