import type { WeightUnit } from '@spotset/core/training';
import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { UserEntity } from '../accounts/user.entity.js';

@Entity('training_preferences')
export class TrainingPreferencesEntity {
  /** The user's own id. */
  @PrimaryColumn('uuid')
  @ForeignKey(() => UserEntity, { onDelete: 'CASCADE' })
  id!: string;

  @Column('text')
  unit!: WeightUnit;

  @Column('double precision', { nullable: true })
  barKg!: number | null;

  @Column('boolean')
  restSound!: boolean;
}
