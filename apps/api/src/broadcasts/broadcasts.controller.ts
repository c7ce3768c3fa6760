import { Body, Controller, Delete, Get, HttpCode, Post, Query } from '@nestjs/common';
import { pageQuerySchema, pageSchema, type Page, type PageQuery } from '@spotset/core';
import {
  audienceSchema,
  audienceSizeSchema,
  broadcastSchema,
  newBroadcastSchema,
  type Audience,
  type AudienceSize,
  type Broadcast,
  type NewBroadcast,
} from '@spotset/core/notices';
import { Roles } from '../platform/http/access.js';
import { Answers, IdParam } from '../platform/http/contract.js';
import { BroadcastsService } from './broadcasts.service.js';

@Controller('broadcasts')
@Roles('admin')
export class BroadcastsController {
  constructor(private readonly broadcasts: BroadcastsService) {}

  @Get()
  @Answers(pageSchema(broadcastSchema))
  list(@Query({ schema: pageQuerySchema }) query: PageQuery): Promise<Page<Broadcast>> {
    return this.broadcasts.list(query);
  }

  @Get('audience')
  @Answers(audienceSizeSchema)
  sizeOf(@Query({ schema: audienceSchema }) audience: Audience): Promise<AudienceSize> {
    return this.broadcasts.sizeOf(audience);
  }

  @Get(':id')
  @Answers(broadcastSchema)
  get(@IdParam() id: string): Promise<Broadcast> {
    return this.broadcasts.get(id);
  }

  @Post()
  @Answers(broadcastSchema)
  create(@Body({ schema: newBroadcastSchema }) broadcast: NewBroadcast): Promise<Broadcast> {
    return this.broadcasts.create(broadcast);
  }

  @Delete(':id')
  @HttpCode(204)
  withdraw(@IdParam() id: string): Promise<void> {
    return this.broadcasts.withdraw(id);
  }
}
