import type { Language } from '@spotset/core';
import type { Goal, Role, Sex } from '@spotset/core/accounts';
import { Column, Entity, JoinColumn, OneToOne, PrimaryGeneratedColumn } from 'typeorm';
import { Membership } from './membership.entity.js';

@Entity('users')
export class User {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('text')
  email!: string;

  @Column('text')
  role!: Role;

  /** Staff have none. */
  @Column('uuid', { nullable: true })
  membershipId!: string | null;

  @OneToOne(() => Membership)
  @JoinColumn()
  membership?: Membership | null;

  @Column('text', { nullable: true })
  passwordHash!: string | null;

  @Column('text')
  firstName!: string;

  @Column('text', { default: '' })
  lastName!: string;

  @Column('text', { nullable: true })
  sex!: Sex | null;

  @Column('int', { nullable: true })
  birthYear!: number | null;

  @Column('text', { nullable: true })
  goal!: Goal | null;

  @Column('text', { default: 'en' })
  language!: Language;

  @Column('boolean', { default: false })
  notificationConsent!: boolean;

  @Column('boolean', { default: false })
  profileComplete!: boolean;

  @Column('text', { array: true, default: '{}' })
  pushTokens!: string[];

  @Column('boolean', { default: true })
  active!: boolean;

  @Column('timestamptz', { default: () => 'now()' })
  createdAt!: Date;
}
