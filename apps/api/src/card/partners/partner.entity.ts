import type { PartnerCategory } from '@spotset/core/card';
import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

@Entity('partners')
export class PartnerEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('text')
  name!: string;

  /** The name without case or accents. */
  @Column('text')
  sortName!: string;

  @Column('text')
  category!: PartnerCategory;

  @Column('text', { default: '' })
  categoryName!: string;

  @Column('text', { nullable: true })
  logoUrl!: string | null;

  @Column('text')
  address!: string;

  @Column('text')
  phone!: string;

  @Column('text')
  website!: string;

  @Column('boolean')
  active!: boolean;

  /** A removed partner's row stays, for the sake of its redemptions. */
  @Column('boolean', { default: false })
  removed!: boolean;
}
