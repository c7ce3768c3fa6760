import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { PrivatePictureEntity } from '../../media/private-picture.entity.js';

@Entity('thread_photos')
@Index(['uploaderId', 'at'])
export class PhotoEntity {
  @PrimaryColumn('uuid')
  @ForeignKey(() => PrivatePictureEntity, { onDelete: 'CASCADE' })
  id!: string;

  @Column('uuid', { nullable: true })
  @ForeignKey('users', { onDelete: 'SET NULL' })
  uploaderId!: string | null;

  @Column('int')
  width!: number;

  @Column('int')
  height!: number;

  @Column('timestamptz')
  at!: Date;
}
