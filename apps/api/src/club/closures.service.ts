import { Injectable } from '@nestjs/common';
import type { CalendarDate } from '@spotset/core';
import { clubTopics, type NewClosure } from '@spotset/core/club';
import { LessThanOrEqual, MoreThanOrEqual, type EntityManager } from 'typeorm';
import { found } from '../platform/errors/refusal.js';
import { LiveEvents } from '../platform/live/live-events.service.js';
import { ClosureEntity } from './closure.entity.js';

/** The record of closures. What one does to the timetable is a workflow's business. */
@Injectable()
export class ClosuresService {
  constructor(private readonly live: LiveEvents) {}

  /** Those that touch these days, earliest first. Without `to`: all from that day on. */
  between(tx: EntityManager, from: CalendarDate, to?: CalendarDate): Promise<ClosureEntity[]> {
    return tx.find(ClosureEntity, {
      where: { lastDate: MoreThanOrEqual(from), ...(to && { date: LessThanOrEqual(to) }) },
      order: { date: 'ASC', lastDate: 'ASC' },
    });
  }

  async add(tx: EntityManager, { date, lastDate, reason }: NewClosure): Promise<ClosureEntity> {
    const closure = await tx.save(tx.create(ClosureEntity, { date, lastDate, reason }));
    await this.live.publish(tx, 'everyone', { topic: clubTopics.info });
    return closure;
  }

  async remove(tx: EntityManager, id: string): Promise<ClosureEntity> {
    const closure = found(
      await tx.findOne(ClosureEntity, { where: { id }, lock: { mode: 'pessimistic_write' } }),
    );
    await tx.delete(ClosureEntity, { id });
    await this.live.publish(tx, 'everyone', { topic: clubTopics.info });
    return closure;
  }
}
