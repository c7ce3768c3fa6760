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

export const sessionRecords = defineRecordType({
  name: trainingRecordTypes.session,
  schema: sessionPlanSchema,
});

export const noteRecords = defineRecordType({
  name: trainingRecordTypes.note,
  schema: exerciseNoteSchema,
});

export const preferenceRecords = defineRecordType({
  name: trainingRecordTypes.preferences,
  schema: trainingPreferencesSchema,
});
