import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { TillEntity } from './till.entity.js';

/** A browser that is signed in as a partner. */
@Entity('till_browsers')
export class TillBrowserEntity {
  /** Of the secret in its cookie. */
  @PrimaryColumn('text')
  secretHash!: string;

  @Column('uuid')
  @Index()
  @ForeignKey(() => TillEntity, { onDelete: 'CASCADE' })
  partnerId!: string;
}
