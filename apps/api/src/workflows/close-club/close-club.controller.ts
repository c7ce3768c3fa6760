import { Body, Controller, Delete, Get, HttpCode, Post, Query } from '@nestjs/common';
import {
  closureSchema,
  newClosureSchema,
  type ClosedDays,
  type Closure,
  type NewClosure,
} from '@spotset/core/club';
import { closedDaysSchema, closureImpactSchema, type ClosureImpact } from '@spotset/core/notices';
import { Roles } from '../../platform/http/access.js';
import { Answers, IdParam } from '../../platform/http/contract.js';
import { CloseClubService } from './close-club.service.js';

@Controller('closures')
@Roles('admin')
export class CloseClubController {
  constructor(private readonly closing: CloseClubService) {}

  @Get('impact')
  @Answers(closureImpactSchema)
  impactOf(@Query({ schema: closedDaysSchema }) days: ClosedDays): Promise<ClosureImpact> {
    return this.closing.impactOf(days);
  }

  @Post()
  @Answers(closureSchema)
  close(@Body({ schema: newClosureSchema }) closure: NewClosure): Promise<Closure> {
    return this.closing.close(closure);
  }

  @Delete(':id')
  @HttpCode(204)
  callOff(@IdParam() id: string): Promise<void> {
    return this.closing.callOff(id);
  }
}
