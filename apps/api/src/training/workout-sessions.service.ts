import { Injectable } from '@nestjs/common';
import { commonErrors, idSchema, type Page } from '@spotset/core';
import {
  titleSchema,
  trainingTopics,
  type SessionPlan,
  type WorkoutSession,
  type WorkoutSessionQuery,
} from '@spotset/core/training';
import { DataSource, IsNull, type EntityManager } from 'typeorm';
import { z } from 'zod';
import { readCursor, toPage } from '../platform/database/paging.js';
import { statement } from '../platform/database/statement.js';
import { Refusal } from '../platform/errors/refusal.js';
import type { Actor } from '../platform/http/access.js';
import { LiveEvents } from '../platform/live/live-events.service.js';
import { requireKnownExercises } from './known-exercises.js';
import { WorkoutSessionEntity } from './workout-session.entity.js';

const cursorSchema = z.tuple([titleSchema, idSchema]);

const selectSessions = statement<WorkoutSession>(`
  SELECT id, "ownerId", name, items, archived FROM workout_sessions
  WHERE ("ownerId" = $1 OR ($2 AND "ownerId" IS NULL)) AND (name, id) > ($3, $4)
  ORDER BY name, id LIMIT $5`);

/** Lists sessions, and changes the club's. A member's own are written through `POST /sync`. */
@Injectable()
export class WorkoutSessionsService {
  constructor(
    private readonly database: DataSource,
    private readonly live: LiveEvents,
  ) {}

  async list(
    actor: Actor,
    { owner, cursor, limit }: WorkoutSessionQuery,
  ): Promise<Page<WorkoutSession>> {
    const owners = [owner === 'club' ? null : actor.id, owner !== 'me'];
    const after = readCursor(cursor, cursorSchema) ?? ['', null];
    const rows = await selectSessions(this.database.manager, ...owners, ...after, limit + 1);
    return toPage(rows, limit, ({ name, id }) => [name, id]);
  }

  add(plan: SessionPlan): Promise<WorkoutSession> {
    return this.announced(async (tx) => {
      await requireKnownExercises(tx, plan.items);
      return tx.save(WorkoutSessionEntity, { ...plan, ownerId: null, archived: false });
    });
  }

  replace(id: string, plan: SessionPlan): Promise<WorkoutSession> {
    return this.announced(async (tx) => {
      await requireKnownExercises(tx, plan.items);
      return this.change(tx, id, plan);
    });
  }

  setArchived(id: string, archived: boolean): Promise<WorkoutSession> {
    return this.announced((tx) => this.change(tx, id, { archived }));
  }

  private async change(
    tx: EntityManager,
    id: string,
    changes: Partial<WorkoutSession>,
  ): Promise<WorkoutSession> {
    const { affected } = await tx.update(WorkoutSessionEntity, { id, ownerId: IsNull() }, changes);
    if (!affected) throw new Refusal(commonErrors.not_found);
    return tx.findOneByOrFail(WorkoutSessionEntity, { id });
  }

  private announced<Result>(work: (tx: EntityManager) => Promise<Result>): Promise<Result> {
    return this.database.transaction(async (tx) => {
      const result = await work(tx);
      await this.live.publish(tx, 'everyone', { topic: trainingTopics.clubSessions });
      return result;
    });
  }
}
