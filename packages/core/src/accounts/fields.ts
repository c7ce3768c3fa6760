import { z } from 'zod';
import { failsAs, textSchema } from '../index.ts';
import { accountFieldErrors } from './errors.ts';

export const PASSWORD_MIN_LENGTH = 8;
export const CODE_LENGTH = 6;

export const nameSchema = textSchema(100);
/** Some people have a single name. */
export const lastNameSchema = textSchema(100, 0);
export const memberNoSchema = textSchema(40);
export const newPasswordSchema = z.string().min(PASSWORD_MIN_LENGTH).max(200);
export const givenPasswordSchema = z.string().min(1).max(200);

/** Six digits, however they were spaced when typed or pasted. */
export const codeSchema = z
  .string()
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .min(1)
  .refine(
    (code) => code.length === CODE_LENGTH && /^\d+$/.test(code),
    failsAs(accountFieldErrors.code_format),
  );

/** A field that may be left out, or left blank in a form. */
export function optionalText(
  schema: z.ZodString,
): z.ZodOptional<z.ZodType<string | undefined, string>> {
  return z
    .string()
    .transform((typed) => (typed.trim() ? typed : undefined))
    .pipe(schema.optional())
    .optional();
}

/** A field that is cleared by null, or by being left blank in a form. */
export function nullableText(schema: z.ZodString): z.ZodType<string | null, string | null> {
  return z
    .string()
    .nullable()
    .transform((typed) => (typed?.trim() ? typed : null))
    .pipe(schema.nullable());
}

/** Two membership numbers are the same when their keys are. Case is ignored; leading zeros count. */
export function memberNoKey(memberNo: string): string {
  return memberNo.trim().replace(/[a-z]+/g, (letters) => letters.toUpperCase());
}
