import { z } from 'zod';

export const bodySides = ['front', 'back'] as const;
export type BodySide = (typeof bodySides)[number];

const front = [
  'shoulders',
  'chest',
  'biceps',
  'forearms',
  'abs',
  'obliques',
  'quadriceps',
  'adductors',
] as const;

const back = [
  'traps',
  'upper_back',
  'lats',
  'triceps',
  'lower_back',
  'glutes',
  'abductors',
  'hamstrings',
  'calves',
] as const;

export const muscleGroupIds = [...front, ...back] as const;
export const muscleGroupIdSchema = z.enum(muscleGroupIds);
export type MuscleGroupId = z.infer<typeof muscleGroupIdSchema>;

export const muscleGroupSchema = z.object({
  id: muscleGroupIdSchema,
  /** In English. */
  name: z.string(),
  side: z.enum(bodySides),
});
export type MuscleGroup = z.infer<typeof muscleGroupSchema>;

/** From head to foot. The app holds each group's name, in every language. */
export const muscleGroupsBySide: Record<BodySide, readonly MuscleGroupId[]> = { front, back };

/** The side of the figure from which the group is seen best. */
export function sideOf(group: MuscleGroupId): BodySide {
  return muscleGroupsBySide.front.includes(group) ? 'front' : 'back';
}
