import type { CalendarDate } from '@spotset/core';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { OfferEntity } from '../partners/offer.entity.js';

@Entity('redemptions')
@Index(['userId', 'redeemedAt'])
@Index(['membershipId', 'offerId', 'redeemedAt'])
export class RedemptionEntity {
  /** Chosen by the till's page, so that a form sent twice redeems once. */
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => OfferEntity)
  offerId!: string;

  /** Null once she has deleted her account. */
  @Column('uuid', { nullable: true })
  @ForeignKey('users', { onDelete: 'SET NULL' })
  userId!: string | null;

  /** What limits are counted by, so that a new account does not start them afresh. */
  @Column('uuid', { nullable: true })
  @ForeignKey('memberships', { onDelete: 'SET NULL' })
  membershipId!: string | null;

  @Column('text')
  offerTitle!: string;

  @Column('timestamptz')
  redeemedAt!: Date;

  /** The club's date at `redeemedAt`. */
  @Column('date')
  @Index()
  date!: CalendarDate;
}
