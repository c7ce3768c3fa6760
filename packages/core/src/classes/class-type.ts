import { z } from 'zod';
import { idSchema, textSchema, wholeNumberSchema } from '../index.ts';
import { mediaAddressSchema } from '../media/index.ts';

/** What stands for a class that has no picture. */
export const classIcons = [
  'fitness',
  'strength',
  'cardio',
  'cycling',
  'running',
  'rowing',
  'boxing',
  'dance',
  'yoga',
  'pilates',
  'stretching',
  'swimming',
] as const;
export const classIconSchema = z.enum(classIcons);
export type ClassIcon = z.infer<typeof classIconSchema>;

export const MAX_CLASS_MINUTES = 480;

/** Empty and null both mean that there is none. */
const mediaAddress = mediaAddressSchema.or(z.literal(''));

const fields = {
  name: textSchema(80),
  description: textSchema(4000, 0),
  durationMin: wholeNumberSchema(5, MAX_CLASS_MINUTES),
  kcal: wholeNumberSchema(0, 5000),
  videoUrl: mediaAddress.nullable(),
  imageUrl: mediaAddress.nullable(),
  icon: classIconSchema,
  bookingRequired: z.boolean(),
};

export const classTypeSchema = z.object({ id: idSchema, ...fields });
export type ClassType = z.infer<typeof classTypeSchema>;

export const newClassTypeSchema = z.object({
  name: fields.name,
  description: fields.description.default(''),
  durationMin: fields.durationMin.default(60),
  kcal: fields.kcal.default(0),
  videoUrl: fields.videoUrl.default(null),
  imageUrl: fields.imageUrl.default(null),
  icon: fields.icon.default('fitness'),
  bookingRequired: fields.bookingRequired.default(true),
});
export type NewClassType = z.infer<typeof newClassTypeSchema>;

export const classTypeChangeSchema = z.object(fields).partial();
export type ClassTypeChange = z.infer<typeof classTypeChangeSchema>;
