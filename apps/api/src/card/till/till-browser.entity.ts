import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { Till } from './till.entity.js';

/** A browser that is signed in as a partner. */
@Entity('till_browsers')
export class TillBrowser {
  /** Of the secret in its cookie. */
  @PrimaryColumn('text')
  secretHash!: string;

  @Column('uuid')
  @Index()
  @ForeignKey(() => Till, { onDelete: 'CASCADE' })
  partnerId!: string;
}
