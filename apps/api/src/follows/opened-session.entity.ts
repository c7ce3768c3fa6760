import { Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { ClassSessionEntity } from '../classes/class-session.entity.js';

/** A session whose followers have been told that its booking is open. */
@Entity('opened_sessions')
export class OpenedSessionEntity {
  @ForeignKey(() => ClassSessionEntity, { onDelete: 'CASCADE' })
  @PrimaryColumn('uuid')
  sessionId!: string;
}
