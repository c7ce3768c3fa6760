import {
  exerciseNoteSchema,
  historyRecordSchema,
  sessionPlanSchema,
  trainingPreferencesSchema,
  trainingRecordTypes,
  type ExerciseNote,
  type HistoryRecord,
  type SessionPlan,
  type TrainingPreferences,
} from '@spotset/core/training';
import type { RecordType } from '../../data/sync';
import { projectExerciseDays } from './exercise-days';

export const historyRecords: RecordType<HistoryRecord> = {
  name: trainingRecordTypes.history,
  schema: historyRecordSchema,
  sortKey: ({ date }) => date,
  refId: ({ refId }) => refId,
  project: projectExerciseDays,
};

export const workoutSessionRecords: RecordType<SessionPlan> = {
  name: trainingRecordTypes.session,
  schema: sessionPlanSchema,
};

export const exerciseNoteRecords: RecordType<ExerciseNote> = {
  name: trainingRecordTypes.note,
  schema: exerciseNoteSchema,
};

export const preferenceRecords: RecordType<TrainingPreferences> = {
  name: trainingRecordTypes.preferences,
  schema: trainingPreferencesSchema,
};
