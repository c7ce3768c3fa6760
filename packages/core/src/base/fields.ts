import { z } from 'zod';
import { failsAs } from './field-errors.ts';

export const idSchema = z.uuid().toLowerCase();

/** PostgreSQL can store neither NUL nor half of a surrogate pair. */
const UNSTORABLE = /[\0\p{Surrogate}]/u;

/** Trimmed text of 1 to `max` characters; with `min` 0 it may be empty. */
export function textSchema(max: number, min = 1): z.ZodString {
  return z
    .string()
    .trim()
    .min(min)
    .max(max)
    .refine((text) => !UNSTORABLE.test(text), 'Holds a character that is not text.');
}

function within(schema: z.ZodNumber, min: number, max: number): z.ZodNumber {
  const fault = { code: 'out_of_range', message: `Must be between ${min} and ${max}.` };
  return schema
    .refine((value) => value >= min && value <= max, failsAs(fault, { min, max }))
    .meta({ minimum: min, maximum: max });
}

/** A number whose error names both ends of its range. */
export function numberSchema(min: number, max: number): z.ZodNumber {
  return within(z.number(), min, max);
}

export function wholeNumberSchema(min: number, max: number): z.ZodNumber {
  return within(z.number().int(), min, max);
}

export const emailSchema = z.string().trim().toLowerCase().min(1).max(254).check(z.email());

const implausibleYear = failsAs({
  code: 'invalid_date',
  message: 'The year must be between 1900 and 2199.',
});
const hasPlausibleYear = (value: string): boolean => value >= '1900' && value < '2200';

export const calendarDateSchema = z.iso.date().refine(hasPlausibleYear, implausibleYear);
export const clockTimeSchema = z.iso.time({ precision: -1 });
export const instantSchema = z.iso
  .datetime({ offset: true })
  .refine(hasPlausibleYear, implausibleYear);
