import { Module } from '@nestjs/common';
import { NoticesModule } from '../notices/notices.module.js';
import { EnrolmentsController } from './enrolments.controller.js';
import { EnrolmentsService } from './enrolments.service.js';
import { ProgramsController } from './programs.controller.js';
import { ProgramsService } from './programs.service.js';

@Module({
  imports: [NoticesModule],
  controllers: [ProgramsController, EnrolmentsController],
  providers: [ProgramsService, EnrolmentsService],
})
export class ProgramsModule {}
