import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import { roles } from '@spotset/core/accounts';
import {
  announcementSchema,
  inboxPageSchema,
  inboxQuerySchema,
  receiptsSchema,
  type Announcement,
  type InboxPage,
  type InboxQuery,
  type Receipts,
} from '@spotset/core/notices';
import { CurrentActor, Roles, type Actor } from '../platform/http/access.js';
import { Answers, IdParam } from '../platform/http/contract.js';
import { InboxService } from './inbox.service.js';

@Controller('announcements')
@Roles(...roles)
export class InboxController {
  constructor(private readonly inbox: InboxService) {}

  @Get()
  @Answers(inboxPageSchema)
  list(
    @CurrentActor() actor: Actor,
    @Query({ schema: inboxQuerySchema }) query: InboxQuery,
  ): Promise<InboxPage> {
    return this.inbox.list(actor, query);
  }

  @Get(':id')
  @Answers(announcementSchema)
  get(@CurrentActor() actor: Actor, @IdParam() id: string): Promise<Announcement> {
    return this.inbox.get(actor, id);
  }

  @Post('receipts')
  @HttpCode(204)
  acknowledge(
    @CurrentActor() actor: Actor,
    @Body({ schema: receiptsSchema }) receipts: Receipts,
  ): Promise<void> {
    return this.inbox.acknowledge(actor, receipts);
  }
}
