import { z } from 'zod';
import { emailSchema, languageSchema, textSchema } from '../index.ts';
import {
  codeSchema,
  givenPasswordSchema,
  memberNoSchema,
  newPasswordSchema,
  optionalText,
} from './fields.ts';

/** `POST /auth/signup`: 202 `SignUpStarted` without `code`, 200 `SignedIn` with it. */
export const signUpSchema = z.object({
  email: emailSchema,
  password: optionalText(newPasswordSchema),
  memberNo: memberNoSchema,
  referralCode: optionalText(textSchema(40)),
  /** The language of the mail and of the new account. */
  language: languageSchema.optional(),
  code: codeSchema.optional(),
});
export type SignUp = z.infer<typeof signUpSchema>;

export const signUpStartedSchema = z.object({
  /** The address on the club's list, masked. Null when there is none: the desk issues the code. */
  sentTo: z.string().nullable(),
});
export type SignUpStarted = z.infer<typeof signUpStartedSchema>;

/** `POST /auth/login`. Staff have no number. */
export const logInSchema = z.object({
  email: emailSchema,
  password: givenPasswordSchema,
  memberNo: optionalText(memberNoSchema),
});
export type LogIn = z.infer<typeof logInSchema>;

/** `POST /auth/magic`: 202 without `code`, whether or not the account exists; 200 `SignedIn` with it. */
export const magicSchema = z.object({
  email: emailSchema,
  memberNo: optionalText(memberNoSchema),
  /** For a listed member who has no account yet: the mail signs her up. */
  language: languageSchema.optional(),
  code: codeSchema.optional(),
});
export type Magic = z.infer<typeof magicSchema>;

/** `POST /auth/forgot`, always 202. The mail holds her number, and a code and link for a new password. */
export const forgotSchema = z.object({ email: emailSchema, language: languageSchema.optional() });
export type Forgot = z.infer<typeof forgotSchema>;

/** `POST /auth/reset` answers `SignedIn`. It takes the code of a staff invitation too. */
export const resetPasswordSchema = z.object({
  email: emailSchema,
  code: codeSchema,
  password: newPasswordSchema,
});
export type ResetPassword = z.infer<typeof resetPasswordSchema>;

const tokenSchema = textSchema(200);

/** `POST /auth/link` spends a mailed link and answers `SignedIn`. See `linkPassword`. */
export const openLinkSchema = z.object({
  token: tokenSchema,
  password: optionalText(newPasswordSchema),
});
export type OpenLink = z.infer<typeof openLinkSchema>;

/** `POST /auth/refresh` answers `SignedIn` or 401; `POST /auth/logout` answers 204. */
export const refreshSchema = z.object({ refreshToken: tokenSchema });
export type Refresh = z.infer<typeof refreshSchema>;
