import {
  exerciseNoteSchema,
  historyRecordSchema,
  sessionPlanSchema,
  trainingPreferencesSchema,
  trainingRecordTypes,
} from '@spotset/core/training';
import { defineRecordType } from '../../data/sync';
import { projectExerciseDays } from './exercise-days';

export const historyRecords = defineRecordType({
  name: trainingRecordTypes.history,
  schema: historyRecordSchema,
  sortKey: ({ date }) => date,
  refId: ({ refId }) => refId,
  project: projectExerciseDays,
});

export const workoutSessionRecords = defineRecordType({
  name: trainingRecordTypes.session,
  schema: sessionPlanSchema,
});

export const exerciseNoteRecords = defineRecordType({
  name: trainingRecordTypes.note,
  schema: exerciseNoteSchema,
});

export const preferenceRecords = defineRecordType({
  name: trainingRecordTypes.preferences,
  schema: trainingPreferencesSchema,
});
