import { Module } from '@nestjs/common';
import { ClassesModule } from '../classes/classes.module.js';
import { NoticesModule } from '../notices/notices.module.js';
import { BroadcastSender } from './broadcast-sender.service.js';
import { BroadcastsController } from './broadcasts.controller.js';
import { BroadcastsService } from './broadcasts.service.js';

@Module({
  imports: [ClassesModule, NoticesModule],
  controllers: [BroadcastsController],
  providers: [BroadcastSender, BroadcastsService],
})
export class BroadcastsModule {}
