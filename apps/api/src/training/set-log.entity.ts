import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { ExerciseEntity } from '../library/exercise.entity.js';
import { HistoryEntryEntity } from './history-entry.entity.js';

@Entity('set_logs')
export class SetLogEntity {
  @PrimaryColumn('uuid')
  @ForeignKey(() => HistoryEntryEntity, { onDelete: 'CASCADE' })
  historyEntryId!: string;

  /** Its place among all the sets of its entry. */
  @PrimaryColumn('int')
  position!: number;

  @Column('uuid')
  @ForeignKey(() => ExerciseEntity)
  exerciseId!: string;

  @Column('int')
  setNo!: number;

  @Column('double precision')
  weightKg!: number;

  @Column('int', { nullable: true })
  reps!: number | null;

  @Column('int', { nullable: true })
  durationSec!: number | null;

  @Column('boolean', { default: false })
  warmUp!: boolean;
}
