import type { Equipment, Exercise, ExerciseKind, MuscleGroupId } from '@spotset/core/library';
import { Column, Entity, Index, ManyToOne } from 'typeorm';
import { CatalogueItemEntity } from './catalogue.js';
import { MachineEntity } from './machine.entity.js';

@Entity('exercises')
export class ExerciseEntity extends CatalogueItemEntity implements Exercise {
  @Column('text', { array: true })
  muscleGroupIds!: MuscleGroupId[];

  @Column('text', { array: true, default: '{}' })
  secondaryMuscleGroupIds!: MuscleGroupId[];

  @Column('text', { array: true })
  steps!: string[];

  @Column('text', { default: '' })
  mistake!: string;

  @Column('text')
  equipment!: Equipment;

  @Column('text', { default: '' })
  equipmentName!: string;

  @Column('text')
  kind!: ExerciseKind;

  @Column('text', { nullable: true })
  mediaUrl!: string | null;

  @Index()
  @Column('uuid', { nullable: true })
  machineId!: string | null;

  @ManyToOne(() => MachineEntity)
  machine?: MachineEntity | null;
}
