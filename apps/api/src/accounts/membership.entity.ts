import type { CalendarDate } from '@spotset/core';
import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';

/** A line of the club's member list, whether or not anyone has claimed it. */
@Entity('memberships')
@Index('memberships_number_in_any_case', { synchronize: false })
export class MembershipEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('text', { unique: true })
  memberNo!: string;

  @Index()
  @Column('text', { nullable: true })
  email!: string | null;

  @Column('text')
  firstName!: string;

  @Column('text')
  lastName!: string;

  @Column('date')
  validUntil!: CalendarDate;

  @Index()
  @Column('uuid', { nullable: true })
  @ForeignKey('users', { onDelete: 'SET NULL' })
  coachId!: string | null;
}
