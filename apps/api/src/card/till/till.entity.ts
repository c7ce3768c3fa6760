import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { PartnerEntity } from '../partners/partner.entity.js';

/** What a partner signs its browsers in with. */
@Entity('tills')
export class TillEntity {
  @PrimaryColumn('uuid')
  @ForeignKey(() => PartnerEntity)
  partnerId!: string;

  /** The secret in its link. */
  @Column('text', { unique: true })
  key!: string;

  @Column('text', { nullable: true })
  pinHash!: string | null;

  @Column('timestamptz', { nullable: true })
  pinMadeAt!: Date | null;

  /** Since the last right PIN. */
  @Column('integer', { default: 0 })
  wrongTries!: number;

  @Column('timestamptz', { nullable: true })
  pausedUntil!: Date | null;
}
