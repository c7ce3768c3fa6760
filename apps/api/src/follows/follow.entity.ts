import { Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { UserEntity } from '../accounts/user.entity.js';
import { ClassSeriesEntity } from '../classes/class-series.entity.js';
import { ClassTypeEntity } from '../classes/class-type.entity.js';

@Entity('follows')
@Index(['classTypeId', 'userId'], { unique: true })
@Index(['seriesId', 'userId'], { unique: true })
@Check('num_nonnulls("classTypeId", "seriesId") = 1')
export class FollowEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Index()
  @ForeignKey(() => UserEntity, { onDelete: 'CASCADE' })
  @Column('uuid')
  userId!: string;

  @ForeignKey(() => ClassTypeEntity, { onDelete: 'CASCADE' })
  @Column('uuid', { nullable: true })
  classTypeId!: string | null;

  @ForeignKey(() => ClassSeriesEntity, { onDelete: 'CASCADE' })
  @Column('uuid', { nullable: true })
  seriesId!: string | null;
}
