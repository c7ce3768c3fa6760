import { Controller, Get, Query } from '@nestjs/common';
import { pageSchema, type Page } from '@spotset/core';
import { roles } from '@spotset/core/accounts';
import {
  historyEntrySchema,
  historyQuerySchema,
  type HistoryEntry,
  type HistoryQuery,
} from '@spotset/core/training';
import { CurrentActor, Roles, type Actor } from '../platform/http/access.js';
import { Answers, IdParam } from '../platform/http/contract.js';
import { HistoryService } from './history.service.js';

/** Entries are written through `POST /sync`. */
@Controller('history')
export class HistoryController {
  constructor(private readonly history: HistoryService) {}

  @Get()
  @Roles(...roles)
  @Answers(pageSchema(historyEntrySchema))
  list(
    @CurrentActor() actor: Actor,
    @Query({ schema: historyQuerySchema }) query: HistoryQuery,
  ): Promise<Page<HistoryEntry>> {
    return this.history.list(actor, query);
  }

  @Get(':id')
  @Roles(...roles)
  @Answers(historyEntrySchema)
  read(@CurrentActor() actor: Actor, @IdParam() id: string): Promise<HistoryEntry> {
    return this.history.read(actor, id);
  }
}
