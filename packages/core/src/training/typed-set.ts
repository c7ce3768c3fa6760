import { z } from 'zod';
import {
  failsAs,
  fieldErrorsOf,
  numberSchema,
  parseDecimal,
  wholeNumberSchema,
  type FieldErrors,
} from '../index.ts';
import type { ExerciseKind } from '../library/index.ts';
import { trainingFieldErrors } from './errors.ts';
import { clamp, repsSchema, trainingLimits, type Range } from './fields.ts';
import type { Effort } from './history.ts';
import type { WeightUnit } from './own-records.ts';
import { fromKg, toKg, weightRange, weightSteps } from './units.ts';

export type SetField = 'weight' | 'reps' | 'minutes' | 'seconds';

/** The fields that she has changed, as she typed them. */
export type TypedSet = Partial<Record<SetField, string>>;

type SetReading =
  { effort: Effort; errors?: undefined } | { effort?: undefined; errors: FieldErrors };

const MAX_MINUTES = trainingLimits.durationSec.max / 60;

export function setFieldsOf(kind: ExerciseKind): [SetField, SetField] {
  return kind === 'timed' ? ['minutes', 'seconds'] : ['weight', 'reps'];
}

function setFieldRanges(unit: WeightUnit): Record<SetField, Range> {
  return {
    weight: weightRange(unit),
    reps: trainingLimits.reps,
    minutes: { min: 0, max: MAX_MINUTES },
    // People type a plank as 90 seconds.
    seconds: { min: 0, max: 600 },
  };
}

export function setFieldValues(effort: Effort, unit: WeightUnit): Record<SetField, number> {
  const duration = effort.durationSec ?? 0;
  return {
    weight: fromKg(effort.weightKg, unit),
    reps: effort.reps ?? 0,
    minutes: Math.floor(duration / 60),
    seconds: duration % 60,
  };
}

const SECONDS_STEP = 5;
const SMALLEST_PLATE = 0.25;

/** One press of a stepper. A weight converted from the other unit lands on a round one. */
export function stepField(
  field: SetField,
  text: string,
  direction: 1 | -1,
  unit: WeightUnit,
): number {
  const step = { weight: weightSteps[unit], reps: 1, minutes: 1, seconds: SECONDS_STEP }[field];
  const value = parseDecimal(text) || 0;
  const rounded = (direction > 0 ? Math.ceil : Math.floor)(value / step) * step;
  const stepped = value % SMALLEST_PLATE === 0 ? value + direction * step : rounded;
  return clamp(stepped, setFieldRanges(unit)[field]);
}

function liftSchema(unit: WeightUnit): z.ZodType<Effort> {
  const { min, max } = weightRange(unit);
  return z
    .object({ weight: numberSchema(min, max), reps: repsSchema })
    .transform(({ weight, reps }) => ({ weightKg: toKg(weight, unit), reps, durationSec: null }));
}

const liftSchemas = { kg: liftSchema('kg'), lb: liftSchema('lb') };

const holdSchema: z.ZodType<Effort> = z
  .object({
    minutes: wholeNumberSchema(0, MAX_MINUTES),
    seconds: wholeNumberSchema(0, setFieldRanges('kg').seconds.max),
  })
  .transform(({ minutes, seconds }) => minutes * 60 + seconds)
  .refine(
    (total) => total >= trainingLimits.durationSec.min && total <= trainingLimits.durationSec.max,
    failsAs(trainingFieldErrors.duration_out_of_range, { path: ['seconds'] }),
  )
  .transform((durationSec) => ({ weightKg: 0, reps: null, durationSec }));

/** The set that the fields show: `base`, with what she typed over it. */
export function readTypedSet(
  typed: TypedSet,
  base: Effort,
  kind: ExerciseKind,
  unit: WeightUnit,
): SetReading {
  const shown = setFieldValues(base, unit);
  const read = (field: SetField): number | undefined => {
    const text = typed[field]?.trim();
    if (text === undefined) return Math.min(shown[field], setFieldRanges(unit)[field].max);
    if (text !== '') return parseDecimal(text);
    return field === 'reps' || kind === 'weighted' ? undefined : 0;
  };
  const values = Object.fromEntries(setFieldsOf(kind).map((field) => [field, read(field)]));
  const { data, error } = (kind === 'timed' ? holdSchema : liftSchemas[unit]).safeParse(values);
  if (error) return { errors: fieldErrorsOf(error.issues) };

  // 40 kg shows as 88.18 lb, and must still be 40 kg when it is logged unchanged.
  const keepsWeight = kind !== 'timed' && typed.weight === undefined;
  return { effort: keepsWeight ? { ...data, weightKg: base.weightKg } : data };
}
