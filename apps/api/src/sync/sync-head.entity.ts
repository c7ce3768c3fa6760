import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { User } from '../accounts/user.entity.js';

/** Numbers one owner's changes. Its row lock makes them commit in the order of their numbers. */
@Entity('sync_heads')
export class SyncHead {
  @PrimaryColumn('uuid')
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  ownerId!: string;

  @Column('bigint')
  seq!: string;
}
