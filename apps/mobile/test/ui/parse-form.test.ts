import { emailSchema, failsAs, numberSchema, textSchema } from '@spotset/core';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { parseForm } from '../../src/ui/form/parse-form';

const codesOf = ({ faults = {} }) =>
  Object.fromEntries(Object.entries(faults).map(([name, { code }]) => [name, code]));

describe.each([null, undefined, '', '  '])('a field left as %j', (blank) => {
  it('becomes whatever its schema takes for nothing', () => {
    const schema = z.object({
      email: emailSchema.nullable(),
      weight: numberSchema(20, 300).optional(),
      note: textSchema(100, 0),
      rest: numberSchema(0, 600).default(90),
    });
    expect(parseForm(schema, { email: blank, weight: blank, note: blank, rest: blank })).toEqual({
      values: { email: null, weight: undefined, note: '', rest: 90 },
    });
  });

  it('is "required" where the schema needs a value', () => {
    const schema = z.object({
      email: emailSchema,
      weight: numberSchema(20, 300),
      goal: z.enum(['tone']),
      sets: z.array(z.object({ reps: numberSchema(1, 100) })),
    });
    const typed = {
      email: blank,
      weight: blank,
      goal: blank,
      sets: [{ reps: 8 }, { reps: blank }],
    };
    expect(codesOf(parseForm(schema, typed))).toEqual({
      email: 'required',
      weight: 'required',
      goal: 'required',
      'sets.1.reps': 'required',
    });
    expect(typed.sets[1].reps).toBe(blank);
  });
});

it('never takes text that is no number for a blank', () => {
  const schema = z.object({ weight: numberSchema(20, 300).nullable() });
  expect(codesOf(parseForm(schema, { weight: NaN }))).toEqual({ weight: 'not_a_number' });
});

it('keeps the code of a rule that spans fields', () => {
  const schema = z
    .object({ weight: numberSchema(20, 300).optional() })
    .refine(
      ({ weight }) => weight,
      failsAs({ code: 'no_value', message: '' }, { path: ['weight'] }),
    );
  expect(codesOf(parseForm(schema, { weight: null }))).toEqual({ weight: 'no_value' });
});
