import type { Notice } from '@spotset/core/notices';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { UserEntity } from '../accounts/user.entity.js';
import { AnnouncementEntity } from './announcement.entity.js';

/** Someone whom an announcement concerns, and how far it has got on its way to her. */
@Entity('notice_recipients')
export class RecipientEntity {
  @ForeignKey(() => AnnouncementEntity, { onDelete: 'CASCADE' })
  @PrimaryColumn('uuid')
  announcementId!: string;

  @Index()
  @ForeignKey(() => UserEntity, { onDelete: 'CASCADE' })
  @PrimaryColumn('uuid')
  userId!: string;

  /** Facts that are added to the notice for her alone. */
  @Column('jsonb', { nullable: true })
  ownFacts!: Partial<Notice> | null;

  @Column('timestamptz', { nullable: true })
  pushedAt!: Date | null;

  @Column('timestamptz', { nullable: true })
  mailedAt!: Date | null;

  @Column('timestamptz', { nullable: true })
  receivedAt!: Date | null;

  @Column('timestamptz', { nullable: true })
  seenAt!: Date | null;

  @Column('timestamptz', { nullable: true })
  readAt!: Date | null;
}
