import { Body, Controller, Delete, Get, HttpCode, Patch, Post, Put, Query } from '@nestjs/common';
import { pageSchema, type Page } from '@spotset/core';
import { roles } from '@spotset/core/accounts';
import {
  clubSessionChangeSchema,
  sessionPlanSchema,
  workoutSessionQuerySchema,
  workoutSessionSchema,
  type ClubSessionChange,
  type SessionPlan,
  type WorkoutSession,
  type WorkoutSessionQuery,
} from '@spotset/core/training';
import { CurrentActor, Roles, type Actor } from '../platform/http/access.js';
import { Answers, IdParam } from '../platform/http/contract.js';
import { WorkoutSessionsService } from './workout-sessions.service.js';

@Controller('workout-sessions')
export class WorkoutSessionsController {
  constructor(private readonly sessions: WorkoutSessionsService) {}

  @Get()
  @Roles(...roles)
  @Answers(pageSchema(workoutSessionSchema))
  list(
    @CurrentActor() actor: Actor,
    @Query({ schema: workoutSessionQuerySchema }) query: WorkoutSessionQuery,
  ): Promise<Page<WorkoutSession>> {
    return this.sessions.list(actor, query);
  }

  @Post()
  @Roles('admin')
  @Answers(workoutSessionSchema)
  add(@Body({ schema: sessionPlanSchema }) plan: SessionPlan): Promise<WorkoutSession> {
    return this.sessions.add(plan);
  }

  @Put(':id')
  @Roles('admin')
  @Answers(workoutSessionSchema)
  replace(
    @IdParam() id: string,
    @Body({ schema: sessionPlanSchema }) plan: SessionPlan,
  ): Promise<WorkoutSession> {
    return this.sessions.replace(id, plan);
  }

  @Patch(':id')
  @Roles('admin')
  @Answers(workoutSessionSchema)
  change(
    @IdParam() id: string,
    @Body({ schema: clubSessionChangeSchema }) { archived }: ClubSessionChange,
  ): Promise<WorkoutSession> {
    return this.sessions.setArchived(id, archived);
  }

  @Delete(':id')
  @HttpCode(204)
  @Roles('admin')
  async archive(@IdParam() id: string): Promise<void> {
    await this.sessions.setArchived(id, true);
  }
}
