import { Module } from '@nestjs/common';
import { ExercisesController } from './exercises.controller.js';
import { ExercisesService } from './exercises.service.js';
import { MachinesController } from './machines.controller.js';
import { MachinesService } from './machines.service.js';

@Module({
  controllers: [ExercisesController, MachinesController],
  providers: [ExercisesService, MachinesService],
})
export class LibraryModule {}
