import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { pageSchema, type Page } from '@spotset/core';
import { roles } from '@spotset/core/accounts';
import {
  metricEntrySchema,
  metricQuerySchema,
  newMetricEntrySchema,
  type MetricEntry,
  type MetricQuery,
  type NewMetricEntry,
} from '@spotset/core/assessment';
import { CurrentActor, Roles, type Actor } from '../platform/http/access.js';
import { Answers } from '../platform/http/contract.js';
import { MetricsService } from './metrics.service.js';

/** Entries are edited and deleted through `POST /sync`. */
@Controller('metrics')
@Roles(...roles)
export class MetricsController {
  constructor(private readonly metrics: MetricsService) {}

  @Get()
  @Answers(pageSchema(metricEntrySchema))
  list(
    @CurrentActor() actor: Actor,
    @Query({ schema: metricQuerySchema }) query: MetricQuery,
  ): Promise<Page<MetricEntry>> {
    return this.metrics.list(actor, query);
  }

  @Post()
  @Answers(metricEntrySchema)
  add(
    @CurrentActor() actor: Actor,
    @Body({ schema: newMetricEntrySchema }) entry: NewMetricEntry,
  ): Promise<MetricEntry> {
    return this.metrics.add(actor, entry);
  }
}
