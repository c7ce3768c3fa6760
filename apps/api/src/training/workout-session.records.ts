import {
  sessionPlanSchema,
  trainingErrors,
  trainingRecordTypes,
  type SessionPlan,
} from '@spotset/core/training';
import { In, IsNull, type EntityManager } from 'typeorm';
import { Refusal } from '../platform/errors/refusal.js';
import type { RecordType } from '../sync/record-type.js';
import { requireKnownExercises } from './known-exercises.js';
import { WorkoutSessionEntity } from './workout-session.entity.js';

/** Club sessions share the table but are not synced, so the ledger does not guard their ids. */
async function refuseClubSession(tx: EntityManager, id: string): Promise<void> {
  if (await tx.existsBy(WorkoutSessionEntity, { id, ownerId: IsNull() })) {
    throw new Refusal(trainingErrors.club_session_read_only);
  }
}

export const workoutSessionRecords: RecordType<SessionPlan> = {
  name: trainingRecordTypes.session,
  schema: sessionPlanSchema,
  async save(tx, { id, ownerId }, plan) {
    await refuseClubSession(tx, id);
    await requireKnownExercises(tx, plan.items);
    await tx.upsert(WorkoutSessionEntity, { ...plan, id, ownerId }, ['id']);
  },
  async remove(tx, { id, ownerId }) {
    await refuseClubSession(tx, id);
    await tx.delete(WorkoutSessionEntity, { id, ownerId });
  },
  load: (manager, ids) => manager.findBy(WorkoutSessionEntity, { id: In(ids) }),
};
