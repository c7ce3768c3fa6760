import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';

/** Small once it is scaled, so it lives in the database and is erased with its owner's account. */
@Entity('private_pictures')
export class PrivatePictureEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  @Index()
  @ForeignKey('users', { onDelete: 'CASCADE' })
  ownerId!: string;

  @Column('text')
  contentType!: string;

  @Column('bytea')
  content!: Buffer;
}
