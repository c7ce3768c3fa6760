import type { HistoryKind, SessionItem } from '@spotset/core/training';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { UserEntity } from '../accounts/user.entity.js';

/** It holds copies of its title and plan, so nothing that happens to their source changes it. */
@Entity('history_entries')
@Index('history_entries_in_order', ['userId', 'date', 'id'])
@Index('history_entries_by_ref', ['userId', 'refId'])
export class HistoryEntryEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => UserEntity, { onDelete: 'CASCADE' })
  userId!: string;

  @Column('text')
  kind!: HistoryKind;

  @Column('uuid', { nullable: true })
  refId!: string | null;

  @Column('int', { nullable: true })
  programIndex!: number | null;

  @Column('timestamptz')
  date!: Date;

  @Column('int')
  durationMin!: number;

  @Column('text')
  title!: string;

  @Column('jsonb', { default: [] })
  plan!: SessionItem[];

  /** A mark on the roster made it, so taking that mark back removes it. */
  @Column('boolean', { default: false })
  fromRoster!: boolean;
}
