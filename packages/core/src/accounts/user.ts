import { z } from 'zod';
import { calendarDateSchema, idSchema, languageSchema, type CalendarDate } from '../index.ts';

export const roles = ['member', 'coach', 'admin'] as const;
const roleSchema = z.enum(roles);
export type Role = z.infer<typeof roleSchema>;

export const sexes = ['female', 'male', 'other'] as const;
export const sexSchema = z.enum(sexes);
export type Sex = z.infer<typeof sexSchema>;

export const goals = ['lose_weight', 'build_muscle', 'tone', 'general_fitness'] as const;
export const goalSchema = z.enum(goals);
export type Goal = z.infer<typeof goalSchema>;

/** An account as its owner sees it. */
export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  role: roleSchema,
  memberNo: z.string().nullable(),
  firstName: z.string(),
  lastName: z.string(),
  sex: sexSchema.nullable(),
  birthYear: z.number().nullable(),
  goal: goalSchema.nullable(),
  language: languageSchema,
  notificationConsent: z.boolean(),
  profileComplete: z.boolean(),
  hasPassword: z.boolean(),
  coachId: idSchema.nullable(),
  membershipValidUntil: calendarDateSchema.nullable(),
  clubTimeZone: z.string(),
});
export type User = z.infer<typeof userSchema>;

/** What signing up, signing in and refreshing answer. */
export const signedInSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});
export type SignedIn = z.infer<typeof signedInSchema>;

/** The last valid day counts in full. Both dates are the club's. */
export function membershipCovers(validUntil: CalendarDate | null, date: CalendarDate): boolean {
  return validUntil !== null && date <= validUntil;
}

export function fullName(person: { firstName: string; lastName: string }): string {
  return `${person.firstName} ${person.lastName}`.trim();
}
