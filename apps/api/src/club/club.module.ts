import { Global, Module } from '@nestjs/common';
import { Letterhead } from '../platform/mail/letterhead.js';
import { ClosuresService } from './closures.service.js';
import { ClubController } from './club.controller.js';
import { ClubService } from './club.service.js';

/** Global, because the platform's mail asks for the `Letterhead`. */
@Global()
@Module({
  controllers: [ClubController],
  providers: [ClubService, ClosuresService, { provide: Letterhead, useExisting: ClubService }],
  exports: [ClubService, ClosuresService, Letterhead],
})
export class ClubModule {}
