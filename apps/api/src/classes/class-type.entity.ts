import type { ClassIcon } from '@spotset/core/classes';
import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

@Entity('class_types')
export class ClassTypeEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('text')
  name!: string;

  @Column('text')
  description!: string;

  @Column('int')
  durationMin!: number;

  @Column('int')
  kcal!: number;

  @Column('text', { nullable: true })
  videoUrl!: string | null;

  @Column('text', { nullable: true })
  imageUrl!: string | null;

  @Column('text')
  icon!: ClassIcon;

  @Column('boolean')
  bookingRequired!: boolean;

  /** Deleted by an admin. The row stays for its past sessions. */
  @Column('boolean', { default: false, select: false })
  retired!: boolean;
}
