import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { latestByWeek } from '../../src/index.ts';
import { weightKgSchema } from '../../src/training/fields.ts';
import { oneRepMax } from '../../src/training/personal-records.ts';
import * as rules from '../../src/training/index.ts';
import { after, begin, BENCH, item, lift, pastOf, perform, set, warmUp } from './fixtures.ts';

const factsOf = (workout: rules.Workout, past?: rules.ExercisePast): rules.SetFacts => ({
  kind: 'weighted',
  target: rules.currentExercise(workout)!,
  today: rules.todaysSets(workout, BENCH),
  past,
});
const fresh = begin(item(BENCH));

describe('prefill', () => {
  it('is 80 after 100, 90, 80, and repeating those takes three taps', () => {
    const past = pastOf(lift(100, 8), lift(90, 8), lift(80, 8));
    expect(rules.prefillOf(factsOf(fresh, past))).toEqual(lift(80, 8));
    let workout = fresh;
    for (let tap = 0; tap < 3; tap++) {
      workout = perform(workout, {
        ...rules.sameSetLastTime(factsOf(workout, past))!,
        warmUp: false,
      });
    }
    expect(rules.loggedSets(workout).map(({ weightKg }) => weightKg)).toEqual([100, 90, 80]);
  });

  it("follows today's sets, and never a warm-up", () => {
    const past = pastOf(lift(40, 10));
    expect(rules.prefillOf(factsOf(perform(fresh, warmUp(20, 5)), past))).toEqual(lift(40, 10));
    expect(rules.prefillOf(factsOf(perform(fresh, set(45, 8), warmUp(20, 5)), past))).toEqual(
      lift(45, 8),
    );
  });

  it('follows a later set from another device', () => {
    const past = { ...pastOf(lift(60, 5)), date: after(500).toISOString() };
    expect(rules.prefillOf(factsOf(perform(fresh, set(45, 8)), past))).toEqual(lift(60, 5));
  });

  it('is the target the first time, and a duration without reps when timed', () => {
    expect(rules.prefillOf(factsOf(fresh))).toEqual(lift(0, 10));
    const plank = factsOf(begin(item(BENCH, { durationSec: 45 })), pastOf(lift(40, 10)));
    expect(rules.prefillOf({ ...plank, kind: 'timed' })).toEqual({
      weightKg: 0,
      reps: null,
      durationSec: 45,
    });
  });

  it('suggests the next weight only after every target rep, and less help when assisted', () => {
    const met = factsOf(fresh, pastOf(lift(40, 10), lift(40, 10), lift(40, 11)));
    expect(rules.suggestedWeightKg(met, 'kg')).toBe(42.5);
    expect(rules.prefillOf(met).weightKg).toBe(40);
    expect(rules.suggestedWeightKg({ ...met, kind: 'assisted' }, 'kg')).toBe(37.5);
    for (const missed of [
      pastOf(lift(40, 10), lift(40, 10), lift(40, 9)),
      pastOf(lift(40, 10)),
      undefined,
    ]) {
      expect(rules.suggestedWeightKg(factsOf(fresh, missed), 'kg')).toBeUndefined();
    }
  });
});

describe('typed sets', () => {
  const read = (typed: rules.TypedSet, unit: rules.WeightUnit = 'kg') =>
    rules.readTypedSet(typed, lift(40, 10), 'weighted', unit);

  it.each(['62,5', '62.5', ' 62,50 '])('reads %j as 62.5', (weight) => {
    expect(read({ weight }).effort).toEqual(lift(62.5, 10));
  });

  it.each([
    ['weight', '501', { code: 'out_of_range', params: { min: 0, max: 500 } }],
    ['reps', '0', { code: 'out_of_range', params: { min: 1, max: 100 } }],
    ['reps', '101', { code: 'out_of_range', params: { min: 1, max: 100 } }],
    ['reps', '8,5', { code: 'not_whole' }],
    ['weight', '6,2,5', { code: 'not_a_number' }],
    ['weight', '', { code: 'required' }],
  ])('refuses %s %j', (field, text, fault) => {
    expect(read({ [field]: text }).errors).toMatchObject({ [field]: fault });
  });

  it('gives back any weight in pounds as it was typed', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 110_200 }), (hundredths) => {
        const { weightKg } = read({ weight: String(hundredths / 100) }, 'lb').effort!;
        expect(rules.fromKg(weightKgSchema.parse(weightKg), 'lb')).toBe(hundredths / 100);
      }),
    );
  });

  it('steps within the range, and from a converted weight to a round one', () => {
    expect(rules.stepField('weight', '62,5', 1, 'kg')).toBe(65);
    expect(rules.stepField('weight', '88.18', 1, 'lb')).toBe(90);
    expect(rules.stepField('weight', '1', -1, 'kg')).toBe(0);
    expect(rules.stepField('reps', '100', 1, 'kg')).toBe(100);
  });

  it('keeps an untouched weight exact in the other unit, up to the limit', () => {
    expect(read({ reps: '8' }, 'lb').effort).toEqual(lift(40, 8));
    expect(rules.readTypedSet({}, lift(500, 1), 'weighted', 'lb').effort).toEqual(lift(500, 1));
  });

  it('reads a blank added weight as none, and a duration from minutes and seconds', () => {
    expect(rules.readTypedSet({ weight: '' }, lift(5, 8), 'bodyweight', 'kg').effort).toEqual(
      lift(0, 8),
    );
    const timed = (minutes: string, seconds: string) =>
      rules.readTypedSet({ minutes, seconds }, lift(0, 1), 'timed', 'kg');
    expect([timed('1', '30'), timed('', '90')].map(({ effort }) => effort?.durationSec)).toEqual([
      90, 90,
    ]);
    expect(timed('0', '0').errors).toMatchObject({ seconds: { code: 'duration_out_of_range' } });
  });
});

describe('records', () => {
  const broken = (
    sets: rules.Effort[],
    before: rules.Effort,
    kind: rules.SetFacts['kind'] = 'weighted',
  ) => rules.recordsBroken(sets, rules.bestsOf([before]), kind).map(({ measure }) => measure);

  it('are the heaviest weight and the best 1RM, each once', () => {
    expect(oneRepMax(60, 10)).toBe(80);
    expect(broken([lift(105, 1)], lift(100, 8))).toEqual(['heaviest']);
    expect(broken([lift(100, 9), lift(100, 9)], lift(100, 8))).toEqual(['oneRepMax']);
    expect(broken([lift(100, 8)], lift(100, 8))).toEqual([]);
    expect(rules.recordsBroken([lift(100, 8)], undefined, 'weighted')).toEqual([]);
  });

  it('are less help when assisted, and a longer time when timed', () => {
    expect(broken([lift(35, 12), lift(25, 5)], lift(30, 8), 'assisted')).toEqual(['leastHelp']);
    const hold = (durationSec: number) => ({ weightKg: 0, reps: null, durationSec });
    expect(broken([hold(61)], hold(60), 'timed')).toEqual(['longest']);
  });

  it('name the best set by its kind', () => {
    const sets = [lift(100, 1), lift(90, 8), lift(20, 6), lift(20, 9)];
    expect(rules.bestSet(sets, 'weighted')).toEqual(lift(90, 8));
    expect(rules.bestSet(sets, 'assisted')).toEqual(lift(20, 9));
  });
});

it('works out the plates for one side, and says what they cannot make', () => {
  expect(rules.platesFor(102.5, 20, 'kg')).toEqual({ perSide: [25, 15, 1.25], short: 0 });
  expect(rules.platesFor(135, 45, 'lb')).toEqual({ perSide: [45], short: 0 });
  expect(rules.platesFor(61, 20, 'kg')).toEqual({ perSide: [20], short: 1 });
  expect(rules.platesFor(15, 20, 'kg')).toBeNull();
});

it("gathers a day's quick logs of an exercise in one entry", () => {
  const quick = { exercise: { id: BENCH, name: 'Bench press' }, set: set(40, 10) };
  const first = rules.quickLog(
    { ...quick, latest: undefined, newId: 'a' },
    after(0),
    'Europe/Paris',
  );
  const later = (seconds: number) =>
    rules.quickLog({ ...quick, latest: first, newId: 'b' }, after(seconds), 'Europe/Paris');
  expect(later(60)).toMatchObject({ id: 'a', record: { sets: [{ setNo: 1 }, { setNo: 2 }] } });
  expect(later(5 * 3600)).toMatchObject({ id: 'b', record: { sets: [{ setNo: 1 }] } });
});

it('charts the latest of each ISO week, across the new year', () => {
  const days = ['2027-01-04', '2026-12-31', '2027-01-03'];
  expect(latestByWeek(days, (day) => day)).toEqual(['2027-01-03', '2027-01-04']);
});
