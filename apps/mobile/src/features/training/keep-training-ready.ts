import { useRecords } from '../../data/sync';
import { exerciseNoteRecords } from './record-types';
import { usePasts } from './use-history';
import { usePreferences } from './use-preferences';
import { useWorkoutSessions } from './use-workout-sessions';

/** Holds in memory what the player opens with, and has the club's sessions ready for offline use. */
export function KeepTrainingReady(): null {
  usePreferences();
  usePasts();
  useRecords(exerciseNoteRecords);
  useWorkoutSessions();
  return null;
}
