import type { CalendarDate } from '@spotset/core';
import {
  Column,
  Entity,
  Generated,
  Index,
  JoinColumn,
  ManyToOne,
  PrimaryGeneratedColumn,
} from 'typeorm';
import { UserEntity } from '../accounts/user.entity.js';
import { ProgramEntity } from './program.entity.js';

/** Its `currentIndex` is not stored: it is read from the history entries that refer to it. */
@Entity('enrolments')
@Index(['userId', 'serial'])
@Index('enrolments_one_active', ['userId'], { unique: true, where: 'active' })
export class EnrolmentEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  /** Orders the enrolments of one day. */
  @Column('int')
  @Generated('increment')
  serial!: number;

  @Column('uuid')
  userId!: string;

  @ManyToOne(() => UserEntity, { onDelete: 'CASCADE' })
  user?: UserEntity;

  @Column('uuid')
  programId!: string;

  @ManyToOne(() => ProgramEntity)
  program?: ProgramEntity;

  @Column('date')
  startedAt!: CalendarDate;

  @Column('uuid', { nullable: true })
  assignedBy!: string | null;

  @ManyToOne(() => UserEntity, { onDelete: 'SET NULL' })
  @JoinColumn({ name: 'assignedBy' })
  assigner?: UserEntity | null;

  @Column('boolean', { default: true })
  active!: boolean;
}
