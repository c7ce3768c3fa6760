import { Controller, Get, HttpCode, Post } from '@nestjs/common';
import { cardSchema, type Card } from '@spotset/core/card';
import { CurrentActor, Roles, type Actor } from '../platform/http/access.js';
import { Answers } from '../platform/http/contract.js';
import { CardsService } from './cards.service.js';

@Controller('card')
@Roles('member')
export class CardController {
  constructor(private readonly cards: CardsService) {}

  @Get()
  @Answers(cardSchema)
  read(@CurrentActor() actor: Actor): Promise<Card> {
    return this.cards.cardOf(actor);
  }

  @Post('reset')
  @HttpCode(200)
  @Answers(cardSchema)
  reset(@CurrentActor() actor: Actor): Promise<Card> {
    return this.cards.resetOwn(actor);
  }
}
