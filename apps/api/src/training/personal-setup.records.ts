import { commonErrors } from '@spotset/core';
import {
  exerciseNoteId,
  exerciseNoteSchema,
  trainingPreferencesSchema,
  trainingRecordTypes,
  type ExerciseNote,
  type TrainingPreferences,
} from '@spotset/core/training';
import { In } from 'typeorm';
import { Refusal } from '../platform/errors/refusal.js';
import type { RecordType } from '../sync/record-type.js';
import { ExerciseNoteEntity } from './exercise-note.entity.js';
import { requireKnownExercises } from './known-exercises.js';
import { TrainingPreferencesEntity } from './training-preferences.entity.js';

/** These ids follow from their owner's, so nobody may take one that another member will need. */
function requireId(id: string, ownId: string): void {
  if (id !== ownId) throw new Refusal(commonErrors.forbidden);
}

export const exerciseNoteRecords: RecordType<ExerciseNote> = {
  name: trainingRecordTypes.note,
  schema: exerciseNoteSchema,
  async save(tx, { id, ownerId }, note) {
    requireId(id, exerciseNoteId(ownerId, note.exerciseId));
    await requireKnownExercises(tx, [note]);
    await tx.upsert(ExerciseNoteEntity, { ...note, id, userId: ownerId }, ['id']);
  },
  load: (manager, ids) => manager.findBy(ExerciseNoteEntity, { id: In(ids) }),
};

export const preferenceRecords: RecordType<TrainingPreferences> = {
  name: trainingRecordTypes.preferences,
  schema: trainingPreferencesSchema,
  async save(tx, { id, ownerId }, preferences) {
    requireId(id, ownerId);
    await tx.upsert(TrainingPreferencesEntity, { ...preferences, id }, ['id']);
  },
  load: (manager, ids) => manager.findBy(TrainingPreferencesEntity, { id: In(ids) }),
};
