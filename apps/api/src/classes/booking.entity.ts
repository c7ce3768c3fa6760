import type { BookingStatus, ReleaseCause } from '@spotset/core/classes';
import { Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn, Unique } from 'typeorm';
import { UserEntity } from '../accounts/user.entity.js';
import { ClassSessionEntity } from './class-session.entity.js';

@Entity('bookings')
@ForeignKey(() => ClassSessionEntity, ['sessionStartAt', 'sessionId'], ['startAt', 'id'], {
  onUpdate: 'CASCADE',
})
@Index('bookings_one_a_member', ['sessionId', 'userId'], {
  unique: true,
  where: `"status" <> 'cancelled'`,
})
@Unique('bookings_one_a_rank', ['sessionId', 'position'], { deferrable: 'INITIALLY IMMEDIATE' })
@Check('bookings_ranked_while_queued', `("status" = 'waitlisted') = ("position" IS NOT NULL)`)
@Index('bookings_member_start', ['userId', 'sessionStartAt'])
@Index('bookings_joined_queue', ['sessionId', 'joinedPosition'], {
  where: '"joinedPosition" IS NOT NULL',
})
export class BookingEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  sessionId!: string;

  /** A copy that the foreign key keeps true, so that a member's past never slows her next class. */
  @Column({ type: 'timestamptz', precision: 3 })
  sessionStartAt!: Date;

  @Column('uuid')
  @ForeignKey(() => UserEntity, { onDelete: 'CASCADE' })
  userId!: string;

  @Column('text')
  status!: BookingStatus;

  /** Her rank in the queue now. Ranks run from 1 without a gap. */
  @Column('int', { nullable: true })
  position!: number | null;

  /** Her rank when she joined the queue. */
  @Column('int', { nullable: true })
  joinedPosition!: number | null;

  @Column('timestamptz')
  createdAt!: Date;

  @Column('timestamptz', { nullable: true })
  promotedAt!: Date | null;

  @Column('text', { nullable: true })
  releaseCause!: ReleaseCause | null;
}
