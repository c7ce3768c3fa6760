import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { UserEntity } from '../accounts/user.entity.js';

/** Whose a synced record is and when it last changed. It outlives the record's deletion. */
@Entity('sync_versions')
@Index('sync_versions_in_order', ['ownerId', 'seq'], { unique: true })
export class SyncVersionEntity {
  @PrimaryColumn('text')
  type!: string;

  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => UserEntity, { onDelete: 'CASCADE' })
  ownerId!: string;

  @Column('bigint')
  seq!: string;

  @Column('timestamptz')
  updatedAt!: Date;

  @Column('boolean')
  deleted!: boolean;

  @Column('double precision', { array: true })
  claims!: number[];
}
