import { z } from 'zod';
import { languageSchema, wholeNumberSchema } from '../index.ts';
import {
  givenPasswordSchema,
  lastNameSchema,
  nameSchema,
  newPasswordSchema,
  optionalText,
} from './fields.ts';
import { goalSchema, sexSchema } from './user.ts';

const EARLIEST_BIRTH_YEAR = 1900;

/** Nobody is born in the future. Forms extend `profileSchema` with it, and the server checks it. */
export function birthYearSchema(now: Date): z.ZodNumber {
  return wholeNumberSchema(EARLIEST_BIRTH_YEAR, now.getUTCFullYear());
}

/** What Profile setup asks a member. Her profile is complete once sex, birth year and goal are set. */
export const profileSchema = z.object({
  firstName: nameSchema,
  sex: sexSchema,
  birthYear: wholeNumberSchema(EARLIEST_BIRTH_YEAR, 2199),
  goal: goalSchema,
  language: languageSchema,
  notificationConsent: z.boolean(),
});
export type Profile = z.infer<typeof profileSchema>;

/** What it asks the admin that `create-admin` made. Invited staff have a name already. */
export const staffProfileSchema = z.object({ firstName: nameSchema, lastName: lastNameSchema });
export type StaffProfile = z.infer<typeof staffProfileSchema>;

/** `PATCH /me` answers `User`. Only staff may change `lastName`: a member's comes from the club's list. */
export const profileChangeSchema = profileSchema.extend({ lastName: lastNameSchema }).partial();
export type ProfileChange = z.infer<typeof profileChangeSchema>;

/** `POST /me/password` answers `User` and signs her other devices out. */
export const passwordChangeSchema = z.object({
  /** Needed when the account `hasPassword`. */
  currentPassword: optionalText(givenPasswordSchema),
  password: newPasswordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

/** `DELETE /me` answers 204. */
export const accountDeletionSchema = z.object({
  /** Needed when the account `hasPassword`. */
  currentPassword: optionalText(givenPasswordSchema),
});
export type AccountDeletion = z.infer<typeof accountDeletionSchema>;
