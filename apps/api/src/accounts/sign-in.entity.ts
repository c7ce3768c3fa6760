import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { UserEntity } from './user.entity.js';

/** One device's sign-in. Deleting it ends its access token at once. */
@Entity('sign_ins')
export class SignInEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Index()
  @Column('uuid')
  @ForeignKey(() => UserEntity, { onDelete: 'CASCADE' })
  userId!: string;

  /** Of the stem that all of this sign-in's refresh tokens begin with. */
  @Column('text', { nullable: true, unique: true })
  stemHash!: string | null;

  /** Of the refresh tokens that work: the last one used, and the one given in return. */
  @Column('text', { array: true, default: '{}' })
  tokenHashes!: string[];

  @Column('timestamptz', { default: () => 'now()' })
  refreshedAt!: Date;
}
