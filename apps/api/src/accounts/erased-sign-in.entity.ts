import { Column, Entity, PrimaryColumn } from 'typeorm';

/** A refresh token that worked until its account was deleted. Nothing here says whose it was. */
@Entity('erased_sign_ins')
export class ErasedSignInEntity {
  @PrimaryColumn('text')
  tokenHash!: string;

  @Column('timestamptz')
  refreshedAt!: Date;
}
