import { Body, Controller, Get, HttpCode, Patch, Post, Query } from '@nestjs/common';
import { pageQuerySchema, pageSchema, type Page, type PageQuery } from '@spotset/core';
import {
  messageSchema,
  newMessageSchema,
  newThreadSchema,
  seenMarkSchema,
  threadChangeSchema,
  threadSchema,
  threadsQuerySchema,
  threadSummarySchema,
  type Message,
  type NewMessage,
  type NewThread,
  type SeenMark,
  type Thread,
  type ThreadChange,
  type ThreadsQuery,
  type ThreadSummary,
} from '@spotset/core/contact';
import { CurrentActor, Roles, type Actor } from '../platform/http/access.js';
import { Answers, IdParam } from '../platform/http/contract.js';
import { Posting } from './posting.service.js';
import { ThreadsService } from './threads.service.js';

@Controller('threads')
@Roles('member', 'admin')
export class ThreadsController {
  constructor(
    private readonly threads: ThreadsService,
    private readonly posting: Posting,
  ) {}

  @Get()
  @Answers(pageSchema(threadSummarySchema))
  list(
    @CurrentActor() actor: Actor,
    @Query({ schema: threadsQuerySchema }) query: ThreadsQuery,
  ): Promise<Page<ThreadSummary>> {
    return this.threads.list(actor, query);
  }

  @Post()
  @Answers(threadSchema)
  async start(
    @CurrentActor() actor: Actor,
    @Body({ schema: newThreadSchema }) thread: NewThread,
  ): Promise<Thread> {
    await this.posting.start(actor, thread);
    return this.threads.read(actor, thread.id);
  }

  @Get(':id')
  @Answers(threadSchema)
  read(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Query({ schema: pageQuerySchema }) page: PageQuery,
  ): Promise<Thread> {
    return this.threads.read(actor, id, page);
  }

  @Patch(':id')
  @Answers(threadSummarySchema)
  change(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: threadChangeSchema }) change: ThreadChange,
  ): Promise<ThreadSummary> {
    return this.threads.change(actor, id, change);
  }

  @Post(':id/messages')
  @Answers(messageSchema)
  post(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: newMessageSchema }) message: NewMessage,
  ): Promise<Message> {
    return this.posting.post(actor, id, message);
  }

  @Post(':id/seen')
  @HttpCode(204)
  markSeen(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: seenMarkSchema }) { messageId }: SeenMark,
  ): Promise<void> {
    return this.threads.markSeen(actor, id, messageId);
  }
}
