import type { Side } from '@spotset/core/contact';
import { Column, Entity, ForeignKey, Index, PrimaryColumn, Unique } from 'typeorm';
import { PhotoEntity } from './photos/photo.entity.js';
import { ThreadEntity } from './thread.entity.js';

@Entity('thread_messages')
@Unique('thread_messages_in_order', ['threadId', 'number', 'noteNumber'])
@Index(['authorId', 'at'])
export class MessageEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => ThreadEntity, { onDelete: 'CASCADE' })
  threadId!: string;

  @Column('int')
  number!: number;

  /** 0 for a message. The internal notes that follow it share its `number`, and count from 1. */
  @Column('int', { default: 0 })
  noteNumber!: number;

  @Column('text')
  side!: Side;

  @Column('uuid', { nullable: true })
  @ForeignKey('users', { onDelete: 'SET NULL' })
  authorId!: string | null;

  @Column('text')
  body!: string;

  @Column('uuid', { nullable: true, unique: true })
  @ForeignKey(() => PhotoEntity, { onDelete: 'SET NULL' })
  photoId!: string | null;

  @Column({ type: 'timestamptz', precision: 3 })
  at!: Date;
}
