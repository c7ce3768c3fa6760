import { Module } from '@nestjs/common';
import { NoticesModule } from '../notices/notices.module.js';
import { BookingOpenings } from './booking-openings.service.js';
import { FollowsController } from './follows.controller.js';
import { FollowsService } from './follows.service.js';

@Module({
  imports: [NoticesModule],
  controllers: [FollowsController],
  providers: [BookingOpenings, FollowsService],
})
export class FollowsModule {}
