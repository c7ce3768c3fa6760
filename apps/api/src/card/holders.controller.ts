import { Body, Controller, Get, HttpCode, Post } from '@nestjs/common';
import {
  cardHolderSchema,
  cardScanSchema,
  type CardHolder,
  type CardScan,
} from '@spotset/core/card';
import { Roles } from '../platform/http/access.js';
import { Answers, IdParam } from '../platform/http/contract.js';
import { CardsService } from './cards.service.js';
import { DeskService } from './desk.service.js';

@Controller('card-holders')
export class HoldersController {
  constructor(
    private readonly desk: DeskService,
    private readonly cards: CardsService,
  ) {}

  @Post('scan')
  @Roles('coach', 'admin')
  @HttpCode(200)
  @Answers(cardHolderSchema)
  scan(@Body({ schema: cardScanSchema }) { scanned }: CardScan): Promise<CardHolder> {
    return this.desk.scan(scanned);
  }

  @Get(':id')
  @Roles('coach', 'admin')
  @Answers(cardHolderSchema)
  lookUp(@IdParam() userId: string): Promise<CardHolder> {
    return this.desk.lookUp(userId);
  }

  @Post(':id/reset')
  @Roles('admin')
  @HttpCode(204)
  reset(@IdParam() userId: string): Promise<void> {
    return this.cards.reset(userId);
  }
}
