import type { CalendarDate } from '@spotset/core';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { UserEntity } from '../accounts/user.entity.js';

@Entity('metric_entries')
@Index('metric_entries_in_order', ['userId', 'date', 'createdAt', 'id'])
export class MetricEntryEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => UserEntity, { onDelete: 'CASCADE' })
  userId!: string;

  @Column('date')
  date!: CalendarDate;

  @Column('double precision', { nullable: true })
  weightKg!: number | null;

  @Column('double precision', { nullable: true })
  bodyFatPct!: number | null;

  @Column('double precision', { nullable: true })
  waistCm!: number | null;

  @Column('double precision', { nullable: true })
  hipCm!: number | null;

  @Column('double precision', { nullable: true })
  chestCm!: number | null;

  @Column('double precision', { nullable: true })
  armCm!: number | null;

  @Column('double precision', { nullable: true })
  thighCm!: number | null;

  @Column('int', { nullable: true })
  restingHr!: number | null;

  @Column('text')
  note!: string;

  @Index()
  @Column('uuid', { nullable: true })
  @ForeignKey(() => UserEntity, { onDelete: 'SET NULL' })
  authorId!: string | null;

  @Column('timestamptz')
  createdAt!: Date;
}
