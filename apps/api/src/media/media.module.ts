import { Module } from '@nestjs/common';
import { Intake } from './intake.service.js';
import { MediaController } from './media.controller.js';
import { MediaService } from './media.service.js';
import { PrivatePictures } from './private-pictures.service.js';

@Module({
  controllers: [MediaController],
  providers: [Intake, MediaService, PrivatePictures],
  exports: [PrivatePictures],
})
export class MediaModule {}
