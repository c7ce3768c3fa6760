import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module.js';
import { NoticesModule } from '../notices/notices.module.js';
import { FaqController } from './answers/faq.controller.js';
import { FaqService } from './answers/faq.service.js';
import { SavedRepliesController } from './answers/saved-replies.controller.js';
import { SavedRepliesService } from './answers/saved-replies.service.js';
import { MessageDeskController } from './desk/desk.controller.js';
import { MessageDesk } from './desk/desk.service.js';
import { WaitReminders } from './desk/reminders.service.js';
import { ThreadPhotosController } from './photos/photos.controller.js';
import { ThreadPhotos } from './photos/photos.service.js';
import { Posting } from './posting.service.js';
import { ThreadData } from './thread-data.service.js';
import { ThreadNews } from './thread-news.service.js';
import { ThreadsController } from './threads.controller.js';
import { ThreadsService } from './threads.service.js';

@Module({
  imports: [MediaModule, NoticesModule],
  controllers: [
    ThreadsController,
    ThreadPhotosController,
    MessageDeskController,
    FaqController,
    SavedRepliesController,
  ],
  providers: [
    ThreadsService,
    Posting,
    ThreadNews,
    ThreadPhotos,
    ThreadData,
    MessageDesk,
    WaitReminders,
    FaqService,
    SavedRepliesService,
  ],
})
export class ContactModule {}
