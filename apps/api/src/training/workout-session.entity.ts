import type { SessionItem } from '@spotset/core/training';
import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { UserEntity } from '../accounts/user.entity.js';

@Entity('workout_sessions')
@Index('workout_sessions_of_owner', ['ownerId', 'name', 'id'])
export class WorkoutSessionEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  /** Null for a club session. */
  @Column('uuid', { nullable: true })
  @ForeignKey(() => UserEntity, { onDelete: 'CASCADE' })
  ownerId!: string | null;

  @Column('text')
  name!: string;

  @Column('jsonb')
  items!: SessionItem[];

  @Column('boolean', { default: false })
  archived!: boolean;
}
