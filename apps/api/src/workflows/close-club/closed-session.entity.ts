import { Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { ClassSession } from '../../classes/class-session.entity.js';
import { Closure } from '../../club/closure.entity.js';

/** A session that a closure cancelled, and that comes back if the closure is called off. */
@Entity('closed_sessions')
export class ClosedSession {
  @ForeignKey(() => ClassSession, { onDelete: 'CASCADE' })
  @PrimaryColumn('uuid')
  sessionId!: string;

  @ForeignKey(() => Closure, { onDelete: 'CASCADE' })
  @PrimaryColumn('uuid')
  closureId!: string;
}
