import { Injectable } from '@nestjs/common';
import { contactTopics, faqEntrySchema, type FaqEntry } from '@spotset/core/contact';
import { DataSource } from 'typeorm';
import { LiveEvents } from '../../platform/live/live-events.service.js';
import { AnswerList } from './answer-list.js';
import { FaqEntryEntity } from './faq-entry.entity.js';

@Injectable()
export class FaqService extends AnswerList<FaqEntry> {
  constructor(database: DataSource, live: LiveEvents) {
    super(database, live, {
      entity: FaqEntryEntity,
      schema: faqEntrySchema,
      topic: contactTopics.faq,
      audience: 'everyone',
    });
  }
}
