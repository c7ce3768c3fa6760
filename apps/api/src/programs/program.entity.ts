import type { Goal } from '@spotset/core/accounts';
import type { Program, ProgramSex } from '@spotset/core/programs';
import { Column, Entity, JoinColumn, ManyToOne } from 'typeorm';
import { UserEntity } from '../accounts/user.entity.js';
import { CatalogueItemEntity } from '../library/catalogue.js';

@Entity('programs')
export class ProgramEntity extends CatalogueItemEntity implements Program {
  @Column('text', { default: '' })
  description!: string;

  @Column('text')
  sex!: ProgramSex;

  @Column('text')
  goal!: Goal;

  @Column('int')
  weeks!: number;

  @Column('int')
  sessionsPerWeek!: number;

  @Column('uuid', { array: true })
  sessionIds!: string[];

  @Column('uuid', { nullable: true })
  createdBy!: string | null;

  @ManyToOne(() => UserEntity, { onDelete: 'SET NULL' })
  @JoinColumn({ name: 'createdBy' })
  creator?: UserEntity | null;
}
