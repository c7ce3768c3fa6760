import { z } from 'zod';
import { goalSchema } from '../accounts/index.ts';
import { idSchema, textSchema, wholeNumberSchema } from '../index.ts';
import { chosenIdSchema } from '../library/index.ts';

export const programSexes = ['any', 'female', 'male'] as const;
const programSexSchema = z.enum(programSexes);
export type ProgramSex = z.infer<typeof programSexSchema>;

export const MAX_PROGRAM_SESSIONS = 60;
export const DEFAULT_SESSIONS_PER_WEEK = 3;

const fields = {
  name: textSchema(80),
  description: textSchema(600, 0),
  sex: programSexSchema,
  goal: goalSchema,
  weeks: wholeNumberSchema(1, 52),
  sessionsPerWeek: wholeNumberSchema(1, 7),
  /** Club sessions in the order in which they are done. The order repeats until the weeks end. */
  sessionIds: z.array(idSchema).min(1).max(MAX_PROGRAM_SESSIONS),
};

export const programSchema = z.object({
  id: idSchema,
  ...fields,
  /** Null for a built-in program. */
  createdBy: idSchema.nullable(),
  /** No longer offered. Those who follow it can finish it. */
  archived: z.boolean(),
});
export type Program = z.infer<typeof programSchema>;

export const newProgramSchema = z.object({
  id: chosenIdSchema,
  ...fields,
  sessionsPerWeek: fields.sessionsPerWeek.default(DEFAULT_SESSIONS_PER_WEEK),
  description: fields.description.default(''),
});
export type NewProgram = z.infer<typeof newProgramSchema>;

export const programChangeSchema = programSchema.omit({ id: true, createdBy: true }).partial();
export type ProgramChange = z.infer<typeof programChangeSchema>;
