import { Body, Controller, Delete, Get, HttpCode, Patch, Post, Query } from '@nestjs/common';
import { pageSchema, type Page } from '@spotset/core';
import {
  catalogueQuerySchema,
  exerciseChangeSchema,
  exerciseSchema,
  newExerciseSchema,
  type CatalogueQuery,
  type Exercise,
  type ExerciseChange,
  type NewExercise,
} from '@spotset/core/library';
import { Roles } from '../platform/http/access.js';
import { Answers, IdParam } from '../platform/http/contract.js';
import { ExercisesService } from './exercises.service.js';

@Controller('exercises')
export class ExercisesController {
  constructor(private readonly exercises: ExercisesService) {}

  @Get()
  @Roles('member', 'coach', 'admin')
  @Answers(pageSchema(exerciseSchema))
  list(@Query({ schema: catalogueQuerySchema }) query: CatalogueQuery): Promise<Page<Exercise>> {
    return this.exercises.list(query);
  }

  @Post()
  @Roles('admin')
  @Answers(exerciseSchema)
  add(@Body({ schema: newExerciseSchema }) fields: NewExercise): Promise<Exercise> {
    return this.exercises.add(fields);
  }

  @Patch(':id')
  @Roles('admin')
  @Answers(exerciseSchema)
  change(
    @IdParam() id: string,
    @Body({ schema: exerciseChangeSchema }) change: ExerciseChange,
  ): Promise<Exercise> {
    return this.exercises.change(id, change);
  }

  @Delete(':id')
  @Roles('admin')
  @HttpCode(204)
  async archive(@IdParam() id: string): Promise<void> {
    await this.exercises.change(id, { archived: true });
  }
}
