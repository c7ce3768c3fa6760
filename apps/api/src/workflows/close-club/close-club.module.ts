import { Module } from '@nestjs/common';
import { ClassesModule } from '../../classes/classes.module.js';
import { NoticesModule } from '../../notices/notices.module.js';
import { CloseClubController } from './close-club.controller.js';
import { CloseClubService } from './close-club.service.js';

@Module({
  imports: [ClassesModule, NoticesModule],
  controllers: [CloseClubController],
  providers: [CloseClubService],
})
export class CloseClubModule {}
