import { z } from 'zod';
import { emailSchema, idSchema, languageSchema } from '../index.ts';
import { lastNameSchema, nameSchema } from './fields.ts';

export const staffRoles = ['coach', 'admin'] as const;
const staffRoleSchema = z.enum(staffRoles);
export type StaffRole = z.infer<typeof staffRoleSchema>;

/** `GET /coaches`: the active staff, for pickers. An admin may teach and coach too. */
export const coachSchema = z.object({
  id: idSchema,
  firstName: z.string(),
  lastName: z.string(),
  role: staffRoleSchema,
});
export type Coach = z.infer<typeof coachSchema>;

/** `GET /staff` */
export const staffMemberSchema = coachSchema.extend({
  email: z.string(),
  status: z.enum(['invited', 'active', 'deactivated']),
});
export type StaffMember = z.infer<typeof staffMemberSchema>;

/** `POST /staff` mails the invitation; `POST /staff/:id/invitation` mails a new one. */
export const staffInvitationSchema = z.object({
  email: emailSchema,
  firstName: nameSchema,
  lastName: lastNameSchema,
  role: staffRoleSchema,
  /** By default, that of the admin who invites. */
  language: languageSchema.optional(),
});
export type StaffInvitation = z.infer<typeof staffInvitationSchema>;

/** `PATCH /staff/:id` */
export const staffChangeSchema = z.object({ role: staffRoleSchema, active: z.boolean() }).partial();
export type StaffChange = z.infer<typeof staffChangeSchema>;
