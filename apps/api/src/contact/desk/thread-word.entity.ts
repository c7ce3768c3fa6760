import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { ThreadEntity } from '../thread.entity.js';

/** The search's index: each word of a thread's subject, messages, notes and member, once. */
@Entity('thread_words')
@Index('thread_words_in_order', ['word', 'rank', 'threadId'])
export class ThreadWordEntity {
  @PrimaryColumn('uuid')
  @ForeignKey(() => ThreadEntity, { onDelete: 'CASCADE' })
  threadId!: string;

  @PrimaryColumn('text', { collation: 'C' })
  word!: string;

  /** Minus the thread's number, so that a word's newest thread comes first. */
  @Column('int')
  rank!: number;
}
