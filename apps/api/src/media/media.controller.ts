import { Controller, Get, Param, Post, Req, Res } from '@nestjs/common';
import { mediaSchema, type Media } from '@spotset/core/media';
import type { Request, Response } from 'express';
import { Public, Roles } from '../platform/http/access.js';
import { Answers } from '../platform/http/contract.js';
import { MediaService } from './media.service.js';
import { receiveUpload, TakesFile } from './upload.js';

@Controller('media')
export class MediaController {
  constructor(private readonly media: MediaService) {}

  @Post()
  @Roles('admin')
  @TakesFile()
  @Answers(mediaSchema)
  upload(@Req() request: Request): Promise<Media> {
    return receiveUpload(request, (upload) => this.media.store(upload));
  }

  /** Public, because a video player cannot send a bearer header. The id cannot be guessed. */
  @Get(':id')
  @Public()
  stream(@Param('id') name: string, @Res() response: Response): Promise<void> {
    return this.media.send(name, response);
  }
}
