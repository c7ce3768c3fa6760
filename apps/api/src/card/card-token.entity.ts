import type { CalendarDate } from '@spotset/core';
import { Column, Entity, ForeignKey, PrimaryColumn, Unique } from 'typeorm';

/** A member's token for one of the club's days. */
@Entity('card_tokens')
@Unique(['userId', 'date'])
export class CardTokenEntity {
  @PrimaryColumn('text')
  cardToken!: string;

  @Column('uuid')
  @ForeignKey('users', { onDelete: 'CASCADE' })
  userId!: string;

  @Column('date')
  date!: CalendarDate;
}
