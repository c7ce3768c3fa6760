import type {
  Side,
  ThreadContext,
  ThreadState,
  ThreadStatus,
  ThreadTopic,
} from '@spotset/core/contact';
import { Check, Column, Entity, ForeignKey, Generated, Index, PrimaryColumn } from 'typeorm';

@Entity('threads')
@Check('threads_wait_while_open', `(status = 'open') = ("waitingSince" IS NOT NULL)`)
@Index('threads_of_member', ['userId', 'lastMessageAt', 'number'])
@Index('threads_waiting', ['waitingSince', 'number'], { where: `status = 'open'` })
@Index('threads_latest', ['lastMessageAt', 'number'])
@Index('threads_by_status', ['status', 'lastMessageAt', 'number'])
@Index('threads_by_assignee', ['assigneeId', 'status', 'lastMessageAt', 'number'])
export class ThreadEntity implements ThreadState {
  @PrimaryColumn('uuid')
  id!: string;

  /** In the order in which threads were started. */
  @Column('int')
  @Generated('increment')
  number!: number;

  @Column('uuid')
  @ForeignKey('users', { onDelete: 'CASCADE' })
  userId!: string;

  @Column('text')
  startedBy!: Side;

  @Column('text')
  topic!: ThreadTopic;

  @Column('text')
  subject!: string;

  @Column('jsonb', { nullable: true })
  context!: ThreadContext | null;

  @Index()
  @Column({ type: 'timestamptz', precision: 3 })
  createdAt!: Date;

  @Column('uuid', { nullable: true })
  @ForeignKey('users', { onDelete: 'SET NULL' })
  assigneeId!: string | null;

  @Column('boolean', { nullable: true })
  helped!: boolean | null;

  @Column('text')
  status!: ThreadStatus;

  @Column({ type: 'timestamptz', precision: 3, nullable: true })
  waitingSince!: Date | null;

  @Column('boolean', { default: false })
  reminded!: boolean;

  @Column('int', { default: 0 })
  messageCount!: number;

  @Column({ type: 'timestamptz', precision: 3 })
  lastMessageAt!: Date;

  @Column('int', { default: 0 })
  memberSeen!: number;

  @Column('int', { default: 0 })
  deskSeen!: number;

  @Column('int', { nullable: true })
  firstReplySec!: number | null;
}
