import { trainingPreferencesSchema, type TrainingPreferences } from '@spotset/core/training';
import { useUser } from '../../data';
import { useRecord } from '../../data/sync';
import { preferenceRecords } from './record-types';

const defaults = trainingPreferencesSchema.parse({});

export function usePreferences(): TrainingPreferences {
  return useRecord(preferenceRecords, useUser().id).data?.record ?? defaults;
}
