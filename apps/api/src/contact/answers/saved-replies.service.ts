import { Injectable } from '@nestjs/common';
import { contactTopics, savedReplySchema, type SavedReply } from '@spotset/core/contact';
import { DataSource } from 'typeorm';
import { LiveEvents } from '../../platform/live/live-events.service.js';
import { AnswerList } from './answer-list.js';
import { SavedReplyEntity } from './saved-reply.entity.js';

@Injectable()
export class SavedRepliesService extends AnswerList<SavedReply> {
  constructor(database: DataSource, live: LiveEvents) {
    super(database, live, {
      entity: SavedReplyEntity,
      schema: savedReplySchema,
      topic: contactTopics.savedReplies,
      audience: { roles: ['admin'] },
    });
  }
}
