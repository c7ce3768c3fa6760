import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import { roles } from '@spotset/core/accounts';
import {
  syncAnswerSchema,
  syncRequestSchema,
  type SyncAnswer,
  type SyncRequest,
} from '@spotset/core/sync';
import { CurrentActor, Roles, type Actor } from '../platform/http/access.js';
import { Answers } from '../platform/http/contract.js';
import { SyncService } from './sync.service.js';

@Controller('sync')
export class SyncController {
  constructor(private readonly service: SyncService) {}

  @Post()
  @HttpCode(200)
  @Roles(...roles)
  @Answers(syncAnswerSchema)
  sync(
    @CurrentActor() actor: Actor,
    @Body({ schema: syncRequestSchema }) request: SyncRequest,
  ): Promise<SyncAnswer> {
    return this.service.sync(actor, request);
  }
}
