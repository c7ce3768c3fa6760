import { Column, Entity, PrimaryColumn } from 'typeorm';

/** An upload in `MEDIA_DIR`. */
@Entity('media_files')
export class MediaFileEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('text')
  name!: string;

  /** When it was uploaded, or last found in a record. */
  @Column('timestamptz')
  usedAt!: Date;
}
