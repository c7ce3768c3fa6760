import { Body, Controller, Get, Patch, Post, Query, Res } from '@nestjs/common';
import { pageSchema } from '@spotset/core';
import { roles } from '@spotset/core/accounts';
import {
  classSessionSchema,
  impactQuerySchema,
  impactSchema,
  newSeriesSchema,
  newSessionSchema,
  seriesSchema,
  sessionChangeSchema,
  sessionDetailSchema,
  timetableQuerySchema,
  timetableSessionSchema,
  type ClassSession,
  type Impact,
  type ImpactQuery,
  type NewSeries,
  type NewSession,
  type Series,
  type SessionChange,
  type SessionDetail,
  type TimetableQuery,
} from '@spotset/core/classes';
import type { Response } from 'express';
import { CurrentActor, Roles, type Actor } from '../platform/http/access.js';
import { Answers, IdParam } from '../platform/http/contract.js';
import { SeriesService } from './series.service.js';
import { SessionsService } from './sessions.service.js';
import { TimetableService } from './timetable.service.js';

@Controller()
export class TimetableController {
  constructor(
    private readonly timetable: TimetableService,
    private readonly sessions: SessionsService,
    private readonly series: SeriesService,
  ) {}

  @Get('timetable')
  @Roles(...roles)
  @Answers(pageSchema(timetableSessionSchema))
  async list(
    @CurrentActor() actor: Actor,
    @Query({ schema: timetableQuerySchema }) query: TimetableQuery,
    @Res() response: Response,
  ): Promise<void> {
    const json = await this.timetable.list(actor, query);
    response.type('json').send(json);
  }

  @Get('sessions/:id')
  @Roles(...roles)
  @Answers(sessionDetailSchema)
  detail(@CurrentActor() actor: Actor, @IdParam() id: string): Promise<SessionDetail> {
    return this.timetable.detail(actor, id);
  }

  @Post('sessions')
  @Roles('admin')
  @Answers(classSessionSchema)
  create(@Body({ schema: newSessionSchema }) body: NewSession): Promise<ClassSession> {
    return this.sessions.create(body);
  }

  @Post('series')
  @Roles('admin')
  @Answers(seriesSchema)
  createSeries(@Body({ schema: newSeriesSchema }) body: NewSeries): Promise<Series> {
    return this.series.create(body);
  }

  @Get('sessions/:id/impact')
  @Roles('admin')
  @Answers(impactSchema)
  impact(
    @IdParam() id: string,
    @Query({ schema: impactQuerySchema }) query: ImpactQuery,
  ): Promise<Impact> {
    return this.sessions.impact(id, query.scope);
  }

  @Patch('sessions/:id')
  @Roles('admin')
  @Answers(classSessionSchema)
  change(
    @IdParam() id: string,
    @Body({ schema: sessionChangeSchema }) body: SessionChange,
  ): Promise<ClassSession> {
    return this.sessions.change(id, body);
  }
}
