import type { Broadcast } from '@spotset/core/notices';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { ClassSessionEntity } from '../classes/class-session.entity.js';
import { ClassTypeEntity } from '../classes/class-type.entity.js';
import { AnnouncementEntity } from '../notices/announcement.entity.js';

@Entity('broadcasts')
@Index(['sendAt', 'id'])
export class BroadcastEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('text')
  kind!: Broadcast['kind'];

  @Column('text')
  title!: string;

  @Column('text')
  body!: string;

  @Column('text')
  audience!: Broadcast['audience'];

  @ForeignKey(() => ClassSessionEntity, { onDelete: 'SET NULL' })
  @Column('uuid', { nullable: true })
  sessionId!: string | null;

  @ForeignKey(() => ClassTypeEntity, { onDelete: 'SET NULL' })
  @Column('uuid', { nullable: true })
  classTypeId!: string | null;

  @Column('text')
  status!: Broadcast['status'];

  @Column('timestamptz')
  sendAt!: Date;

  /** Set once it is sent. It is kept for as long as the inboxes keep it. */
  @Index()
  @ForeignKey(() => AnnouncementEntity, { onDelete: 'CASCADE' })
  @Column('uuid', { nullable: true })
  announcementId!: string | null;
}
