import { Body, Controller, Delete, Get, HttpCode, Post, Query } from '@nestjs/common';
import { pageSchema, type Page } from '@spotset/core';
import {
  enrolmentQuerySchema,
  enrolmentSchema,
  newEnrolmentSchema,
  type Enrolment,
  type EnrolmentQuery,
  type NewEnrolment,
} from '@spotset/core/programs';
import { CurrentActor, Roles, type Actor } from '../platform/http/access.js';
import { Answers, IdParam } from '../platform/http/contract.js';
import { EnrolmentsService } from './enrolments.service.js';

@Controller('enrolments')
@Roles('member', 'coach', 'admin')
export class EnrolmentsController {
  constructor(private readonly enrolments: EnrolmentsService) {}

  @Get()
  @Answers(pageSchema(enrolmentSchema))
  list(
    @CurrentActor() actor: Actor,
    @Query({ schema: enrolmentQuerySchema }) query: EnrolmentQuery,
  ): Promise<Page<Enrolment>> {
    return this.enrolments.list(actor, query);
  }

  @Post()
  @Answers(enrolmentSchema)
  enrol(
    @CurrentActor() actor: Actor,
    @Body({ schema: newEnrolmentSchema }) wanted: NewEnrolment,
  ): Promise<Enrolment> {
    return this.enrolments.enrol(actor, wanted);
  }

  @Delete(':id')
  @HttpCode(204)
  leave(@CurrentActor() actor: Actor, @IdParam() id: string): Promise<void> {
    return this.enrolments.leave(actor, id);
  }
}
