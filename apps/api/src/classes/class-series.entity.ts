import type { CalendarDate, ClockTime } from '@spotset/core';
import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import { SessionSetupColumns } from './session-setup.columns.js';

@Entity('class_series')
export class ClassSeriesEntity extends SessionSetupColumns {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('date')
  startDate!: CalendarDate;

  @Column('text')
  time!: ClockTime;

  @Column('date', { nullable: true })
  endDate!: CalendarDate | null;

  /** The first week that this row describes. Earlier ones predate a change to "the following". */
  @Column('int', { default: 0 })
  fromWeek!: number;
}
