import { Controller, Get, Header, Query } from '@nestjs/common';
import { pageQuerySchema, pageSchema, type Page, type PageQuery } from '@spotset/core';
import {
  redemptionReportSchema,
  redemptionSchema,
  reportQuerySchema,
  type Redemption,
  type RedemptionReport,
  type ReportQuery,
} from '@spotset/core/card';
import { CurrentActor, Roles, type Actor } from '../../platform/http/access.js';
import { Answers } from '../../platform/http/contract.js';
import { RedemptionsService } from './redemptions.service.js';
import { ReportService } from './report.service.js';

@Controller('redemptions')
export class RedemptionsController {
  constructor(
    private readonly redemptions: RedemptionsService,
    private readonly reports: ReportService,
  ) {}

  @Get()
  @Roles('member')
  @Answers(pageSchema(redemptionSchema))
  list(
    @CurrentActor() actor: Actor,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Redemption>> {
    return this.redemptions.list(actor.id, query);
  }

  @Get('report')
  @Roles('admin')
  @Answers(redemptionReportSchema)
  report(@Query({ schema: reportQuerySchema }) query: ReportQuery): Promise<RedemptionReport> {
    return this.reports.report(query);
  }

  @Get('report.csv')
  @Roles('admin')
  @Header('Content-Type', 'text/csv; charset=utf-8')
  csv(
    @CurrentActor() actor: Actor,
    @Query({ schema: reportQuerySchema }) query: ReportQuery,
  ): Promise<string> {
    return this.reports.csv(query, actor.language);
  }
}
