import { Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { User } from '../accounts/user.entity.js';
import { ClassSeries } from '../classes/class-series.entity.js';
import { ClassType } from '../classes/class-type.entity.js';

@Entity('follows')
@Index(['classTypeId', 'userId'], { unique: true })
@Index(['seriesId', 'userId'], { unique: true })
@Check('num_nonnulls("classTypeId", "seriesId") = 1')
export class Follow {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Index()
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  @Column('uuid')
  userId!: string;

  @ForeignKey(() => ClassType, { onDelete: 'CASCADE' })
  @Column('uuid', { nullable: true })
  classTypeId!: string | null;

  @ForeignKey(() => ClassSeries, { onDelete: 'CASCADE' })
  @Column('uuid', { nullable: true })
  seriesId!: string | null;
}
