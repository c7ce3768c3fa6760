import type { Broadcast as BroadcastView } from '@spotset/core/notices';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { ClassSession } from '../classes/class-session.entity.js';
import { ClassType } from '../classes/class-type.entity.js';
import { Announcement } from '../notices/announcement.entity.js';

@Entity('broadcasts')
@Index(['sendAt', 'id'])
export class Broadcast {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('text')
  kind!: BroadcastView['kind'];

  @Column('text')
  title!: string;

  @Column('text')
  body!: string;

  @Column('text')
  audience!: BroadcastView['audience'];

  @ForeignKey(() => ClassSession, { onDelete: 'SET NULL' })
  @Column('uuid', { nullable: true })
  sessionId!: string | null;

  @ForeignKey(() => ClassType, { onDelete: 'SET NULL' })
  @Column('uuid', { nullable: true })
  classTypeId!: string | null;

  @Column('text')
  status!: BroadcastView['status'];

  @Column('timestamptz')
  sendAt!: Date;

  /** Set once it is sent. It is kept for as long as the inboxes keep it. */
  @Index()
  @ForeignKey(() => Announcement, { onDelete: 'CASCADE' })
  @Column('uuid', { nullable: true })
  announcementId!: string | null;
}
