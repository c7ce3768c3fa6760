import { z } from 'zod';
import {
  calendarDateSchema,
  emailSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  textSchema,
} from '../index.ts';
import { lastNameSchema, memberNoSchema, nameSchema, nullableText } from './fields.ts';

/** `GET /members`: what any of the staff may know of a member. */
export const memberSummarySchema = z.object({
  /** The membership's id. */
  id: idSchema,
  /** Null until she has signed up. */
  userId: idSchema.nullable(),
  memberNo: z.string(),
  firstName: z.string(),
  lastName: z.string(),
  validUntil: calendarDateSchema,
});
export type MemberSummary = z.infer<typeof memberSummarySchema>;

/** A line of the club's member list, as an admin sees it. */
export const membershipSchema = memberSummarySchema.extend({
  email: z.string().nullable(),
  /** The address that she signs in with. The list's address never changes it. */
  accountEmail: z.string().nullable(),
  coachId: idSchema.nullable(),
  coachName: z.string().nullable(),
});
export type Membership = z.infer<typeof membershipSchema>;

/** `POST /memberships` */
export const newMembershipSchema = z.object({
  memberNo: memberNoSchema,
  email: nullableText(emailSchema).optional(),
  firstName: nameSchema,
  lastName: lastNameSchema,
  validUntil: calendarDateSchema,
});
export type NewMembership = z.infer<typeof newMembershipSchema>;

/**
 * `PATCH /memberships/:id`. An earlier `validUntil` releases her places after that day.
 * `accountEmail` is the way back in for a member who mistyped or lost her sign-in address.
 */
export const membershipChangeSchema = newMembershipSchema
  .extend({ coachId: idSchema.nullable(), accountEmail: nullableText(emailSchema) })
  .partial();
export type MembershipChange = z.infer<typeof membershipChangeSchema>;

const memberFilters = ['valid', 'expired', 'claimed', 'unclaimed'] as const;
export type MemberFilter = (typeof memberFilters)[number];

/** `GET /memberships` and `GET /members`. Each word of `q` must begin a name, number or address. */
export const memberQuerySchema = pageQuerySchema.extend({
  q: textSchema(254, 0).optional(),
  filter: z.enum(memberFilters).optional(),
});
export type MemberQuery = z.infer<typeof memberQuerySchema>;

/** `POST /memberships/:id/desk-code` */
export const deskCodeSchema = z.object({ code: z.string(), expiresAt: instantSchema });
export type DeskCode = z.infer<typeof deskCodeSchema>;

/** `GET /memberships/:id/releases?validUntil=` lists what that end date would release. */
export const releaseQuerySchema = z.object({ validUntil: calendarDateSchema });
export type ReleaseQuery = z.infer<typeof releaseQuerySchema>;

export const releasedPlaceSchema = z.object({
  memberNo: z.string(),
  memberName: z.string(),
  className: z.string(),
  startAt: instantSchema,
  status: z.enum(['booked', 'waitlisted']),
});
export type ReleasedPlace = z.infer<typeof releasedPlaceSchema>;
