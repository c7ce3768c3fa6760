import { Module } from '@nestjs/common';
import { ExercisesController } from './exercises.controller.js';
import { ExercisesService } from './exercises.service.js';
import { MachinesController } from './machines.controller.js';
import { MachinesService } from './machines.service.js';
import { MuscleGroupsController } from './muscle-groups.controller.js';

@Module({
  controllers: [ExercisesController, MachinesController, MuscleGroupsController],
  providers: [ExercisesService, MachinesService],
})
export class LibraryModule {}
