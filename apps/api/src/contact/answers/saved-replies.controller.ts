import { Body, Controller, Delete, Get, HttpCode, Post, Put, Query } from '@nestjs/common';
import { pageQuerySchema, pageSchema, type Page, type PageQuery } from '@spotset/core';
import {
  savedReplySchema,
  savedReplyInputSchema,
  type SavedReply,
  type SavedReplyInput,
} from '@spotset/core/contact';
import { Roles } from '../../platform/http/access.js';
import { Answers, IdParam } from '../../platform/http/contract.js';
import { SavedRepliesService } from './saved-replies.service.js';

@Controller('saved-replies')
@Roles('admin')
export class SavedRepliesController {
  constructor(private readonly savedReplies: SavedRepliesService) {}

  @Get()
  @Answers(pageSchema(savedReplySchema))
  list(@Query({ schema: pageQuerySchema }) query: PageQuery): Promise<Page<SavedReply>> {
    return this.savedReplies.page(query);
  }

  @Post()
  @Answers(savedReplySchema)
  add(@Body({ schema: savedReplyInputSchema }) input: SavedReplyInput): Promise<SavedReply> {
    return this.savedReplies.add(input);
  }

  @Put(':id')
  @Answers(savedReplySchema)
  replace(
    @IdParam() id: string,
    @Body({ schema: savedReplyInputSchema }) input: SavedReplyInput,
  ): Promise<SavedReply> {
    return this.savedReplies.replace(id, input);
  }

  @Delete(':id')
  @HttpCode(204)
  remove(@IdParam() id: string): Promise<void> {
    return this.savedReplies.remove(id);
  }
}
