import type { ReferralStatus } from '@spotset/core/referrals';
import { Column, Entity, ForeignKey, Generated, Index, PrimaryGeneratedColumn } from 'typeorm';
import { MembershipEntity } from '../accounts/membership.entity.js';
import { UserEntity } from '../accounts/user.entity.js';

/** It outlives both accounts, so that deleting one lets nobody be referred a second time. */
@Entity('referrals')
@Index('referrals_by_status', ['status', 'serial'])
export class ReferralEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Index()
  @Column('int')
  @Generated('increment')
  serial!: number;

  @Index()
  @Column('uuid', { nullable: true })
  @ForeignKey(() => UserEntity, { onDelete: 'SET NULL' })
  referrerId!: string | null;

  /** The referee's. */
  @Column('uuid', { unique: true })
  @ForeignKey(() => MembershipEntity, { onDelete: 'CASCADE' })
  membershipId!: string;

  /** The referee has deleted her account, so the referrer no longer sees her name. */
  @Column('boolean', { default: false })
  nameHidden!: boolean;

  @Column('text')
  status!: ReferralStatus;

  @Column('text', { nullable: true })
  rewardLabel!: string | null;

  @Column('timestamptz')
  createdAt!: Date;
}
