import { z } from 'zod';
import { idSchema, numberSchema, textSchema } from '../index.ts';

/** The `type` of each kind of training record in `POST /sync`. */
export const trainingRecordTypes = {
  history: 'history',
  session: 'workout_session',
  note: 'exercise_note',
  preferences: 'training_preferences',
} as const;

const MAX_NOTE_LENGTH = 500;

/** A note is cleared by emptying it, since a deleted id could never be used again. */
export const exerciseNoteSchema = z.object({
  exerciseId: idSchema,
  text: textSchema(MAX_NOTE_LENGTH, 0),
});
export type ExerciseNote = z.infer<typeof exerciseNoteSchema>;

/** The same UUID on each of a member's devices, so that two of them never make two notes. */
export function exerciseNoteId(userId: string, exerciseId: string): string {
  return 'xxxxxxxx-xxxx-8xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, (_digit, at: number) =>
    (parseInt(userId.charAt(at), 16) ^ parseInt(exerciseId.charAt(at), 16)).toString(16),
  );
}

export const weightUnits = ['kg', 'lb'] as const;
export type WeightUnit = (typeof weightUnits)[number];

/** One record for each member. Its id is her own. */
export const trainingPreferencesSchema = z.object({
  unit: z.enum(weightUnits).default('kg'),
  /** The bar that plates are worked out for. Null is the unit's standard bar. */
  barKg: numberSchema(0, 50).nullable().default(null),
  restSound: z.boolean().default(true),
});
export type TrainingPreferences = z.infer<typeof trainingPreferencesSchema>;
