import { z } from 'zod';
import { idSchema, textSchema } from '../index.ts';
import { mediaAddressSchema } from '../media/index.ts';
import { chosenIdSchema } from './catalogue.ts';
import { muscleGroupIdSchema } from './muscle-groups.ts';

export const equipmentKinds = [
  'barbell',
  'ez_bar',
  'trap_bar',
  'landmine',
  'dumbbell',
  'kettlebell',
  'plate',
  'machine',
  'smith_machine',
  'cable',
  'band',
  'suspension',
  'ball',
  'cardio',
  'bodyweight',
  'other',
] as const;
export type Equipment = (typeof equipmentKinds)[number];

/** How a set is counted: load and reps, reps, help and reps (less is better), or a duration. */
export const exerciseKinds = ['weighted', 'bodyweight', 'assisted', 'timed'] as const;
const exerciseKindSchema = z.enum(exerciseKinds);
export type ExerciseKind = z.infer<typeof exerciseKindSchema>;

export const MAX_STEPS = 10;
const MAX_EQUIPMENT_NAME = 40;

const fields = {
  name: textSchema(80),
  /** The primary muscles, the main one first. */
  muscleGroupIds: z.array(muscleGroupIdSchema).min(1).max(4),
  secondaryMuscleGroupIds: z.array(muscleGroupIdSchema).max(8),
  steps: z.array(textSchema(300)).min(1).max(MAX_STEPS),
  mistake: textSchema(300, 0),
  /** A listed kind, or the club's own word. */
  equipment: textSchema(MAX_EQUIPMENT_NAME),
  /** The club's own word. Empty unless the equipment is `other`. */
  equipmentName: textSchema(MAX_EQUIPMENT_NAME, 0),
  kind: exerciseKindSchema,
  mediaUrl: mediaAddressSchema.nullable(),
  machineId: idSchema.nullable(),
};

export const exerciseSchema = z.object({
  id: idSchema,
  ...fields,
  equipment: z.enum(equipmentKinds),
  /** No longer offered, but still named wherever it was used. */
  archived: z.boolean(),
});
export type Exercise = z.infer<typeof exerciseSchema>;

export const newExerciseSchema = z.object({
  id: chosenIdSchema,
  ...fields,
  kind: fields.kind.default('weighted'),
  secondaryMuscleGroupIds: fields.secondaryMuscleGroupIds.default([]),
  mistake: fields.mistake.default(''),
  equipmentName: fields.equipmentName.default(''),
  mediaUrl: fields.mediaUrl.default(null),
  machineId: fields.machineId.default(null),
});
export type NewExercise = z.infer<typeof newExerciseSchema>;

export const exerciseChangeSchema = z.object({ ...fields, archived: z.boolean() }).partial();
export type ExerciseChange = z.infer<typeof exerciseChangeSchema>;
