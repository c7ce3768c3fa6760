import { Module, type OnModuleInit } from '@nestjs/common';
import { PersonalData } from '../accounts/personal-data.service.js';
import { AttendanceHooks } from '../classes/attendance-hooks.service.js';
import { ClassesModule } from '../classes/classes.module.js';
import { RecordTypes } from '../sync/record-type.js';
import { SyncModule } from '../sync/sync.module.js';
import { ClassEntries } from './class-entries.service.js';
import { HistoryController } from './history.controller.js';
import { historyRecords } from './history.records.js';
import { HistoryService } from './history.service.js';
import { exerciseNoteRecords, preferenceRecords } from './personal-setup.records.js';
import { trainingData } from './training-data.js';
import { workoutSessionRecords } from './workout-session.records.js';
import { WorkoutSessionsController } from './workout-sessions.controller.js';
import { WorkoutSessionsService } from './workout-sessions.service.js';

@Module({
  imports: [ClassesModule, SyncModule],
  controllers: [HistoryController, WorkoutSessionsController],
  providers: [ClassEntries, HistoryService, WorkoutSessionsService],
})
export class TrainingModule implements OnModuleInit {
  constructor(
    private readonly recordTypes: RecordTypes,
    private readonly classEntries: ClassEntries,
    private readonly attendance: AttendanceHooks,
    private readonly personalData: PersonalData,
  ) {}

  onModuleInit(): void {
    this.recordTypes.register(historyRecords(this.classEntries));
    this.recordTypes.register(workoutSessionRecords);
    this.recordTypes.register(exerciseNoteRecords);
    this.recordTypes.register(preferenceRecords);
    this.attendance.register((tx, change) => this.classEntries.followRoster(tx, change));
    this.personalData.register('training', trainingData);
  }
}
