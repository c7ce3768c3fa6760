import { trainingErrors } from '@spotset/core/training';
import type { EntityManager } from 'typeorm';
import { statement } from '../platform/database/statement.js';
import { Refusal } from '../platform/errors/refusal.js';

const selectKnown = statement<{ id: string }>('SELECT id FROM exercises WHERE id = ANY($1)');

/** An archived exercise counts: a phone may have used it offline. */
export async function requireKnownExercises(
  manager: EntityManager,
  mentions: readonly { exerciseId: string }[],
): Promise<void> {
  const ids = [...new Set(mentions.map(({ exerciseId }) => exerciseId))];
  if (ids.length > 0 && (await selectKnown(manager, ids)).length < ids.length) {
    throw new Refusal(trainingErrors.unknown_exercise);
  }
}
