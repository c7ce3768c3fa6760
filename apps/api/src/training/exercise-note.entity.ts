import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { UserEntity } from '../accounts/user.entity.js';
import { ExerciseEntity } from '../library/exercise.entity.js';

@Entity('exercise_notes')
@Index('exercise_notes_one_each', ['userId', 'exerciseId'], { unique: true })
export class ExerciseNoteEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => UserEntity, { onDelete: 'CASCADE' })
  userId!: string;

  @Column('uuid')
  @ForeignKey(() => ExerciseEntity)
  exerciseId!: string;

  @Column('text')
  text!: string;
}
