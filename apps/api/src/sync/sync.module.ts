import { Module } from '@nestjs/common';
import { IncomingChanges } from './incoming-changes.service.js';
import { SyncLedger } from './ledger.service.js';
import { RecordTypes } from './record-type.js';
import { SyncController } from './sync.controller.js';
import { SyncService } from './sync.service.js';

@Module({
  controllers: [SyncController],
  providers: [RecordTypes, SyncLedger, IncomingChanges, SyncService],
  exports: [RecordTypes, SyncLedger],
})
export class SyncModule {}
