import { Injectable } from '@nestjs/common';
import { BROADCASTS_TOPIC, type Audience } from '@spotset/core/notices';
import { DataSource, type EntityManager } from 'typeorm';
import { ClassAudiences } from '../classes/class-audiences.service.js';
import { noticeSessionOf } from '../classes/class-notices.service.js';
import { readSession } from '../classes/session.queries.js';
import { countEveryMember } from '../notices/every-member.queries.js';
import { NoticesService } from '../notices/notices.service.js';
import { Clock } from '../platform/clock.js';
import { defineJob, Jobs } from '../platform/jobs/jobs.service.js';
import { LiveEvents } from '../platform/live/live-events.service.js';
import { BroadcastEntity } from './broadcast.entity.js';

const sendBroadcast = defineJob<{ id: string }>('send-broadcast');

@Injectable()
export class BroadcastSender {
  constructor(
    database: DataSource,
    private readonly clock: Clock,
    private readonly jobs: Jobs,
    private readonly live: LiveEvents,
    private readonly notices: NoticesService,
    private readonly classAudiences: ClassAudiences,
  ) {
    jobs.handle(sendBroadcast, ({ id }) => database.transaction((tx) => this.sendWhenDue(tx, id)));
  }

  async sizeOf(tx: EntityManager, chosen: Audience): Promise<number> {
    if (chosen.audience === 'everyone') return countEveryMember(tx, this.clock.today());
    return (await this.classMembersOf(tx, chosen)).length;
  }

  /** Sends it if its time has come, and else comes back then. Only a scheduled one is ever sent. */
  async sendWhenDue(tx: EntityManager, id: string): Promise<void> {
    const broadcast = await tx.findOne(BroadcastEntity, {
      where: { id, status: 'scheduled' },
      lock: { mode: 'pessimistic_write' },
    });
    if (!broadcast) return;

    const now = this.clock.now();
    const delayMs = broadcast.sendAt.getTime() - now.getTime();
    if (delayMs > 0) {
      await this.jobs.add(tx, sendBroadcast, { id }, { delayMs });
    } else {
      const announcementId = await this.send(tx, broadcast);
      await tx.update(BroadcastEntity, id, { status: 'sent', sendAt: now, announcementId });
    }
    await this.tellAdmins(tx);
  }

  tellAdmins(tx: EntityManager): Promise<void> {
    return this.live.publish(tx, { roles: ['admin'] }, { topic: BROADCASTS_TOPIC });
  }

  private async send(tx: EntityManager, broadcast: BroadcastEntity): Promise<string | null> {
    const { kind: type, title, body, audience, sessionId } = broadcast;
    if (audience === 'everyone') return this.notices.announceToAll(tx, { type, title, body });
    const userIds = await this.classMembersOf(tx, broadcast);
    const session = sessionId ? noticeSessionOf(await readSession(tx, sessionId)) : undefined;
    return this.notices.tell(tx, userIds, { type, title, body, session });
  }

  private async classMembersOf(
    tx: EntityManager,
    { sessionId, classTypeId }: Audience,
  ): Promise<string[]> {
    if (sessionId) return this.classAudiences.ofSession(tx, sessionId);
    return classTypeId ? this.classAudiences.regularsOf(tx, classTypeId) : [];
  }
}
