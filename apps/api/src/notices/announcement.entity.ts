import type { Notice } from '@spotset/core/notices';
import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { UserEntity } from '../accounts/user.entity.js';

@Entity('announcements')
@Index(['sentAt', 'id'], { where: '"clubWide"' })
export class AnnouncementEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('jsonb')
  notice!: Notice;

  /** In everyone's inbox, and not only in its recipients'. */
  @Column('boolean')
  clubWide!: boolean;

  @Column('timestamptz')
  sentAt!: Date;

  /** The transaction that wrote it. Catching up goes by this, since commits come in any order. */
  @Index()
  @Column('bigint')
  transactionId!: string;

  /** The member whose personal data it holds. */
  @Index({ where: '"aboutUserId" IS NOT NULL' })
  @ForeignKey(() => UserEntity, { onDelete: 'CASCADE' })
  @Column('uuid', { nullable: true })
  aboutUserId!: string | null;
}
