import { Module } from '@nestjs/common';
import { Intake } from './intake.service.js';
import { MediaController } from './media.controller.js';
import { MediaService } from './media.service.js';
import { PrivatePictures } from './private-pictures.service.js';
import { UnusedMedia } from './unused-media.service.js';

@Module({
  controllers: [MediaController],
  providers: [Intake, MediaService, PrivatePictures, UnusedMedia],
  exports: [PrivatePictures],
})
export class MediaModule {}
