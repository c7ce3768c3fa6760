import { Module, type OnModuleInit } from '@nestjs/common';
import { PersonalData } from '../accounts/personal-data.service.js';
import { RecordTypes } from '../sync/record-type.js';
import { SyncModule } from '../sync/sync.module.js';
import { CoachedMembersController } from './coached-members.controller.js';
import { CoachedMembersService } from './coached-members.service.js';
import { MetricRecords } from './metric-records.service.js';
import { MetricsController } from './metrics.controller.js';
import { MetricsService } from './metrics.service.js';

@Module({
  imports: [SyncModule],
  controllers: [CoachedMembersController, MetricsController],
  providers: [CoachedMembersService, MetricRecords, MetricsService],
})
export class AssessmentModule implements OnModuleInit {
  constructor(
    private readonly recordTypes: RecordTypes,
    private readonly records: MetricRecords,
    private readonly personalData: PersonalData,
    private readonly metrics: MetricsService,
  ) {}

  onModuleInit(): void {
    this.recordTypes.register(this.records);
    this.personalData.register('metrics', this.metrics);
  }
}
