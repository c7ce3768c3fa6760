import type { CalendarDate } from '@spotset/core';
import { Check, Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

/** The club is closed from `date` to `lastDate`, both included. */
@Entity('closures')
@Check('date <= "lastDate"')
export class ClosureEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('date')
  date!: CalendarDate;

  @Column('date')
  lastDate!: CalendarDate;

  @Column('text')
  reason!: string;
}
