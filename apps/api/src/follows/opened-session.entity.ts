import { Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { ClassSession } from '../classes/class-session.entity.js';

/** A session whose followers have been told that its booking is open. */
@Entity('opened_sessions')
export class OpenedSession {
  @ForeignKey(() => ClassSession, { onDelete: 'CASCADE' })
  @PrimaryColumn('uuid')
  sessionId!: string;
}
