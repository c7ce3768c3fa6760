import { Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { ClassSessionEntity } from '../../classes/class-session.entity.js';
import { ClosureEntity } from '../../club/closure.entity.js';

/** A session that a closure cancelled, and that comes back if the closure is called off. */
@Entity('closed_sessions')
export class ClosedSessionEntity {
  @ForeignKey(() => ClassSessionEntity, { onDelete: 'CASCADE' })
  @PrimaryColumn('uuid')
  sessionId!: string;

  @ForeignKey(() => ClosureEntity, { onDelete: 'CASCADE' })
  @PrimaryColumn('uuid')
  closureId!: string;
}
