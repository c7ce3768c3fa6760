import type { Language } from '@spotset/core';
import type { Goal, Role, Sex } from '@spotset/core/accounts';
import { Column, Entity, Index, JoinColumn, OneToOne, PrimaryGeneratedColumn } from 'typeorm';
import { MembershipEntity } from './membership.entity.js';

@Entity('users')
@Index('users_staff_email', ['email'], { unique: true, where: '"membershipId" IS NULL' })
export class UserEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  /** Members of one family may share it; each of the staff has her own. */
  @Index()
  @Column('text')
  email!: string;

  @Column('text')
  role!: Role;

  /** Staff have none. */
  @Column('uuid', { nullable: true })
  membershipId!: string | null;

  @OneToOne(() => MembershipEntity)
  @JoinColumn()
  membership?: MembershipEntity | null;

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

  @Index({ type: 'gin' })
  @Column('text', { array: true, default: '{}' })
  pushTokens!: string[];

  @Column('boolean', { default: true })
  active!: boolean;

  /** Invited to the staff, and never signed in. */
  @Column('boolean', { default: false })
  invited!: boolean;

  @Column('timestamptz', { default: () => 'now()' })
  createdAt!: Date;
}
