import { Body, Controller, Delete, Get, HttpCode, Patch, Post, Query } from '@nestjs/common';
import { pageSchema, type Page } from '@spotset/core';
import { catalogueQuerySchema, type CatalogueQuery } from '@spotset/core/library';
import {
  programChangeSchema,
  programSchema,
  newProgramSchema,
  type Program,
  type ProgramChange,
  type NewProgram,
} from '@spotset/core/programs';
import { CurrentActor, Roles, type Actor } from '../platform/http/access.js';
import { Answers, IdParam } from '../platform/http/contract.js';
import { ProgramsService } from './programs.service.js';

@Controller('programs')
export class ProgramsController {
  constructor(private readonly programs: ProgramsService) {}

  @Get()
  @Roles('member', 'coach', 'admin')
  @Answers(pageSchema(programSchema))
  list(@Query({ schema: catalogueQuerySchema }) query: CatalogueQuery): Promise<Page<Program>> {
    return this.programs.list(query);
  }

  @Post()
  @Roles('admin')
  @Answers(programSchema)
  add(
    @CurrentActor() actor: Actor,
    @Body({ schema: newProgramSchema }) fields: NewProgram,
  ): Promise<Program> {
    return this.programs.add(actor, fields);
  }

  @Patch(':id')
  @Roles('admin')
  @Answers(programSchema)
  change(
    @IdParam() id: string,
    @Body({ schema: programChangeSchema }) change: ProgramChange,
  ): Promise<Program> {
    return this.programs.change(id, change);
  }

  @Delete(':id')
  @Roles('admin')
  @HttpCode(204)
  async archive(@IdParam() id: string): Promise<void> {
    await this.programs.change(id, { archived: true });
  }
}
