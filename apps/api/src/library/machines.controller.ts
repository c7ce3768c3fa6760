import { Body, Controller, Delete, Get, HttpCode, Patch, Post, Query } from '@nestjs/common';
import { pageSchema, type Page } from '@spotset/core';
import {
  catalogueQuerySchema,
  machineChangeSchema,
  machineSchema,
  newMachineSchema,
  type CatalogueQuery,
  type Machine,
  type MachineChange,
  type NewMachine,
} from '@spotset/core/library';
import { Roles } from '../platform/http/access.js';
import { Answers, IdParam } from '../platform/http/contract.js';
import { MachinesService } from './machines.service.js';

@Controller('machines')
export class MachinesController {
  constructor(private readonly machines: MachinesService) {}

  @Get()
  @Roles('member', 'coach', 'admin')
  @Answers(pageSchema(machineSchema))
  list(@Query({ schema: catalogueQuerySchema }) query: CatalogueQuery): Promise<Page<Machine>> {
    return this.machines.list(query);
  }

  @Post()
  @Roles('admin')
  @Answers(machineSchema)
  add(@Body({ schema: newMachineSchema }) fields: NewMachine): Promise<Machine> {
    return this.machines.add(fields);
  }

  @Patch(':id')
  @Roles('admin')
  @Answers(machineSchema)
  change(
    @IdParam() id: string,
    @Body({ schema: machineChangeSchema }) change: MachineChange,
  ): Promise<Machine> {
    return this.machines.change(id, change);
  }

  @Delete(':id')
  @Roles('admin')
  @HttpCode(204)
  async archive(@IdParam() id: string): Promise<void> {
    await this.machines.change(id, { archived: true });
  }
}
