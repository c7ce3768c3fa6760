import { Controller, Get, Header, Post, Req, StreamableFile } from '@nestjs/common';
import { threadPhotoSchema, type ThreadPhoto } from '@spotset/core/contact';
import type { Request } from 'express';
import { receiveUpload, TakesFile } from '../../media/upload.js';
import { CurrentActor, Roles, type Actor } from '../../platform/http/access.js';
import { Answers, IdParam } from '../../platform/http/contract.js';
import { ThreadPhotos } from './photos.service.js';

@Controller('thread-photos')
@Roles('member', 'admin')
export class ThreadPhotosController {
  constructor(private readonly photos: ThreadPhotos) {}

  @Post()
  @TakesFile()
  @Answers(threadPhotoSchema)
  upload(@CurrentActor() actor: Actor, @Req() request: Request): Promise<ThreadPhoto> {
    return receiveUpload(request, (upload) => this.photos.upload(actor, upload));
  }

  @Get(':id')
  @Header('Cache-Control', 'no-store')
  async read(@CurrentActor() actor: Actor, @IdParam() id: string): Promise<StreamableFile> {
    const { content, contentType } = await this.photos.read(actor, id);
    return new StreamableFile(content, { type: contentType });
  }
}
