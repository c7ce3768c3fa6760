import type { CalendarDate } from '@spotset/core';
import type { LimitPeriod } from '@spotset/core/card';
import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { PartnerEntity } from './partner.entity.js';

@Entity('offers')
export class OfferEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  @Index()
  @ForeignKey(() => PartnerEntity)
  partnerId!: string;

  /** Keeps offers in the order in which they were added. */
  @Column('integer', { generated: 'increment' })
  position!: number;

  @Column('text')
  title!: string;

  @Column('text')
  terms!: string;

  @Column('date', { nullable: true })
  startsOn!: CalendarDate | null;

  @Column('date', { nullable: true })
  endsOn!: CalendarDate | null;

  @Column('text', { nullable: true })
  limitPer!: LimitPeriod | null;

  @Column('smallint')
  limitCount!: number;

  /** A removed offer's row stays, for the sake of its redemptions. */
  @Column('boolean', { default: false })
  removed!: boolean;
}
