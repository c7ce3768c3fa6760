import type { SessionStatus } from '@spotset/core/classes';
import { Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn, Unique } from 'typeorm';
import { ClassSeriesEntity } from './class-series.entity.js';
import { SessionSetupColumns } from './session-setup.columns.js';

@Entity('class_sessions')
@Check('class_sessions_not_overbooked', '"bookedCount" <= "capacity"')
@Unique('class_sessions_start', ['startAt', 'id'])
@Unique('class_sessions_series_week', ['seriesId', 'seriesWeek'])
@Index('class_sessions_type_start', ['classTypeId', 'startAt'])
@Index('class_sessions_coach_start', ['coachId', 'startAt'])
export class ClassSessionEntity extends SessionSetupColumns {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid', { nullable: true })
  @ForeignKey(() => ClassSeriesEntity)
  seriesId!: string | null;

  @Column('int', { nullable: true })
  seriesWeek!: number | null;

  @Column({ type: 'timestamptz', precision: 3 })
  startAt!: Date;

  @Column({ type: 'timestamptz', precision: 3, nullable: true })
  movedFrom!: Date | null;

  @Column('text', { default: 'scheduled' })
  status!: SessionStatus;

  /** Kept by a trigger on `bookings`, as `waitlistCount` is. Nothing else writes them. */
  @Column({ type: 'int', default: 0, insert: false, update: false })
  bookedCount!: number;

  @Column({ type: 'int', default: 0, insert: false, update: false })
  waitlistCount!: number;
}
