import { Body, Controller, Delete, Get, HttpCode, Patch, Post, Query } from '@nestjs/common';
import { pageQuerySchema, pageSchema, type Page, type PageQuery } from '@spotset/core';
import { roles } from '@spotset/core/accounts';
import {
  classTypeChangeSchema,
  classTypeSchema,
  newClassTypeSchema,
  type ClassType,
  type ClassTypeChange,
  type NewClassType,
} from '@spotset/core/classes';
import { Roles } from '../platform/http/access.js';
import { Answers, IdParam } from '../platform/http/contract.js';
import { ClassTypesService } from './class-types.service.js';

@Controller('class-types')
export class ClassTypesController {
  constructor(private readonly classTypes: ClassTypesService) {}

  @Get()
  @Roles(...roles)
  @Answers(pageSchema(classTypeSchema))
  list(@Query({ schema: pageQuerySchema }) query: PageQuery): Promise<Page<ClassType>> {
    return this.classTypes.list(query);
  }

  @Get(':id')
  @Roles(...roles)
  @Answers(classTypeSchema)
  read(@IdParam() id: string): Promise<ClassType> {
    return this.classTypes.read(id);
  }

  @Post()
  @Roles('admin')
  @Answers(classTypeSchema)
  create(@Body({ schema: newClassTypeSchema }) body: NewClassType): Promise<ClassType> {
    return this.classTypes.create(body);
  }

  @Patch(':id')
  @Roles('admin')
  @Answers(classTypeSchema)
  change(
    @IdParam() id: string,
    @Body({ schema: classTypeChangeSchema }) body: ClassTypeChange,
  ): Promise<ClassType> {
    return this.classTypes.change(id, body);
  }

  @Delete(':id')
  @Roles('admin')
  @HttpCode(204)
  retire(@IdParam() id: string): Promise<void> {
    return this.classTypes.retire(id);
  }
}
