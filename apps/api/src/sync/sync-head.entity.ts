import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { UserEntity } from '../accounts/user.entity.js';

/** Numbers one owner's changes. Its row lock makes them commit in the order of their numbers. */
@Entity('sync_heads')
export class SyncHeadEntity {
  @PrimaryColumn('uuid')
  @ForeignKey(() => UserEntity, { onDelete: 'CASCADE' })
  ownerId!: string;

  @Column('bigint')
  seq!: string;
}
