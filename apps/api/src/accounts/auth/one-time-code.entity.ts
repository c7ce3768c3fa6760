import type { Language } from '@spotset/core';
import type { LinkPurpose } from '@spotset/core/accounts';
import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { MembershipEntity } from '../membership.entity.js';
import { UserEntity } from '../user.entity.js';

/** A code to type and a link to open, which do the same. Using either spends both. */
@Entity('one_time_codes')
export class OneTimeCodeEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('text')
  purpose!: LinkPurpose;

  /** The membership that a sign-up claims. */
  @Index()
  @Column('uuid', { nullable: true })
  @ForeignKey(() => MembershipEntity, { onDelete: 'CASCADE' })
  membershipId!: string | null;

  /** The account, for every other purpose. */
  @Index()
  @Column('uuid', { nullable: true })
  @ForeignKey(() => UserEntity, { onDelete: 'CASCADE' })
  userId!: string | null;

  /** Null for a code issued at the desk. */
  @Index()
  @Column('text', { nullable: true })
  sentTo!: string | null;

  @Column('text')
  codeHash!: string;

  @Column('text', { unique: true })
  tokenHash!: string;

  /** Only the code can be guessed at, so the link outlives its tries. */
  @Column('int')
  triesLeft!: number;

  @Column('timestamptz')
  expiresAt!: Date;

  @Column('text', { nullable: true })
  language!: Language | null;

  @Column('text', { nullable: true })
  referralCode!: string | null;
}
