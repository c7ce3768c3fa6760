import { Column, ForeignKey } from 'typeorm';
import { UserEntity } from '../accounts/user.entity.js';
import { ClassTypeEntity } from './class-type.entity.js';

/** What a weekly series hands down to each of its sessions. */
export abstract class SessionSetupColumns {
  @Column('uuid')
  @ForeignKey(() => ClassTypeEntity)
  classTypeId!: string;

  @Column('text')
  room!: string;

  @Column('uuid', { nullable: true })
  @ForeignKey(() => UserEntity, { onDelete: 'SET NULL' })
  coachId!: string | null;

  /** A guest's name. Empty when `coachId` names an account. */
  @Column('text')
  coachName!: string;

  @Column('int')
  capacity!: number;

  @Column('int')
  bookingOpensHours!: number;
}
