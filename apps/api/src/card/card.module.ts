import { Module, type MiddlewareConsumer, type NestModule } from '@nestjs/common';
import express from 'express';
import { ClassesModule } from '../classes/classes.module.js';
import { CardController } from './card.controller.js';
import { CardsService } from './cards.service.js';
import { DeskService } from './desk.service.js';
import { HoldersController } from './holders.controller.js';
import { Holders } from './holders.service.js';
import { OffersController } from './partners/offers.controller.js';
import { OffersService } from './partners/offers.service.js';
import { PartnersController } from './partners/partners.controller.js';
import { PartnersService } from './partners/partners.service.js';
import { RedemptionsController } from './redemptions/redemptions.controller.js';
import { RedemptionsService } from './redemptions/redemptions.service.js';
import { ReportService } from './redemptions/report.service.js';
import { CardPageController } from './till/card-page.controller.js';
import { TillAccessService } from './till/till-access.service.js';
import { TillSignInController } from './till/till-sign-in.controller.js';
import { keepPrivate, TillVisits } from './till/till-visits.service.js';
import { TillService } from './till/till.service.js';

@Module({
  imports: [ClassesModule],
  controllers: [
    CardController,
    HoldersController,
    PartnersController,
    OffersController,
    RedemptionsController,
    CardPageController,
    TillSignInController,
  ],
  providers: [
    CardsService,
    Holders,
    DeskService,
    PartnersService,
    OffersService,
    RedemptionsService,
    ReportService,
    TillService,
    TillAccessService,
    TillVisits,
  ],
})
export class CardModule implements NestModule {
  configure(consumer: MiddlewareConsumer): void {
    consumer
      .apply(keepPrivate, express.urlencoded({ limit: '2kb' }))
      .forRoutes(CardPageController, TillSignInController);
  }
}
