import { Injectable } from '@nestjs/common';
import type { Message } from '@spotset/core/contact';
import type { EntityManager } from 'typeorm';
import { PersonalData, type PersonalDataPart } from '../accounts/personal-data.service.js';
import { PrivatePictures } from '../media/private-pictures.service.js';
import { ThreadNews } from './thread-news.service.js';
import { ThreadEntity } from './thread.entity.js';
import { readMessages } from './thread.queries.js';

/** A member's threads, as she sees them, in her data export and her erasure. */
@Injectable()
export class ThreadData implements PersonalDataPart {
  constructor(
    private readonly pictures: PrivatePictures,
    private readonly news: ThreadNews,
    personalData: PersonalData,
  ) {
    personalData.register('threads', this);
  }

  async export(manager: EntityManager, userId: string): Promise<object[]> {
    const threads = await manager.find(ThreadEntity, {
      where: { userId },
      order: { number: 'ASC' },
    });
    const exported = [];
    for (const thread of threads) {
      const { id, topic, subject, status, context, helped, messageCount } = thread;
      const { items } = await readMessages(manager, thread, 'member', { limit: messageCount });
      const messages = [];
      for (const message of items) messages.push(await this.withPhoto(manager, message));
      exported.push({ id, topic, subject, status, context, helped, messages });
    }
    return exported;
  }

  /** The rows go with her account. The desk's open screens must hear of it. */
  async erase(tx: EntityManager, userId: string): Promise<void> {
    for (const thread of await tx.findBy(ThreadEntity, { userId })) {
      await this.news.changedForDesk(tx, thread);
    }
  }

  private async withPhoto(manager: EntityManager, message: Message): Promise<object> {
    if (!message.photo) return message;
    const { content, contentType } = await this.pictures.read(manager, message.photo.id);
    return { ...message, photo: `data:${contentType};base64,${content.toString('base64')}` };
  }
}
