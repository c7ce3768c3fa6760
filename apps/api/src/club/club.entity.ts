import type { OpeningPeriod } from '@spotset/core/club';
import { Check, Column, Entity, PrimaryColumn } from 'typeorm';

export const THE_CLUB = 1;

/** One row, written when an admin first describes the club. */
@Entity('clubs')
@Check(`id = ${THE_CLUB}`)
export class ClubEntity {
  @PrimaryColumn('smallint')
  id!: number;

  @Column('text', { default: '' })
  name!: string;

  @Column('text', { default: '' })
  address!: string;

  @Column('text', { default: '' })
  phone!: string;

  @Column('text', { default: '' })
  email!: string;

  @Column('jsonb', { default: [] })
  hours!: OpeningPeriod[];
}
