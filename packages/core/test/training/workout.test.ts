import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { groupsOf } from '../../src/training/supersets.ts';
import * as rules from '../../src/training/index.ts';
import { after, begin, BENCH, item, perform, ROW, set, SQUAT, warmUp } from './fixtures.ts';

const current = (workout: rules.Workout) => rules.currentExercise(workout)!;
const order = (workout: rules.Workout) => workout.exercises.map(({ exerciseId }) => exerciseId);
const forty = set(40, 10);

describe('the set counter', () => {
  it('shows 1 of 3 after two warm-ups and one set', () => {
    const bench = current(perform(begin(item(BENCH)), warmUp(20, 10), warmUp(30, 5), forty));
    expect([rules.setsDone(bench), bench.sets, rules.isDone(bench)]).toEqual([1, 3, false]);
  });

  it('takes a set beyond the target only when asked, and then only one', () => {
    const done = perform(begin(item(BENCH)), forty, forty, forty, forty);
    expect([rules.setsDone(current(done)), rules.isDone(current(done))]).toEqual([3, true]);
    expect(rules.setsDone(current(perform(rules.allowExtraSet(done), forty, forty)))).toBe(4);
  });

  it('undoes the latest set from any exercise, with its rest', () => {
    const moved = rules.goTo(perform(begin(item(BENCH), item(ROW)), forty, set(45, 8)), 1);
    const undone = rules.undoSet(moved);
    expect(current(undone)).toMatchObject({ exerciseId: BENCH, logged: [forty] });
    expect(undone.rest).toBeNull();
  });

  it('edits and deletes one of two sets that were logged in the same millisecond', () => {
    const twice = rules.logSet(rules.logSet(begin(item(BENCH)), forty, after(1)), forty, after(1));
    const { at } = current(twice).logged[0]!;
    expect(current(rules.editSet(twice, at, set(50, 5))).logged).toMatchObject([set(50, 5), forty]);
    expect(current(rules.deleteSet(twice, at)).logged).toHaveLength(1);
  });
});

describe('rest', () => {
  const resting = rules.logSet(begin(item(BENCH, { sets: 1 })), forty, after(0));

  it('starts after the last set too, and has 30 s left after 60 s away', () => {
    const reopened = rules.workoutSchema.parse(JSON.parse(JSON.stringify(resting)));
    expect([0, 60, 90, 900].map((s) => rules.restLeftSec(reopened.rest, after(s)))).toEqual([
      90, 30, 0, 0,
    ]);
  });

  it('moves by 15 s, ends when nothing is left and never passes ten minutes', () => {
    const left = (by: number, at: number) =>
      rules.restLeftSec(rules.adjustRest(resting, by, after(at)).rest, after(at));
    expect([left(15, 10), left(-15, 10), left(-15, 80), left(15, 100), left(900, 0)]).toEqual([
      95, 65, 0, 0, 600,
    ]);
  });

  it('does not start when it is 0 s', () => {
    expect(perform(begin(item(BENCH, { restSec: 0 })), forty).rest).toBeNull();
  });
});

describe('supersets', () => {
  const pair = begin(item(BENCH, { supersetWithNext: true }), item(ROW, { sets: 2 }), item(SQUAT));

  it('alternate, and rest after each round', () => {
    let workout = pair;
    const steps = Array.from({ length: 5 }, () => {
      const { exerciseId } = current(workout);
      workout = perform(workout, forty);
      return [exerciseId, workout.rest !== null];
    });
    expect(steps).toEqual([
      [BENCH, false],
      [ROW, true],
      [BENCH, false],
      [ROW, true],
      [BENCH, true],
    ]);
    expect(rules.nextExercise(workout)?.exerciseId).toBe(SQUAT);
  });

  it('move as one, and take in no neighbour when a part is removed', () => {
    expect(order(rules.moveExercise(pair, 2, -1))).toEqual([SQUAT, BENCH, ROW]);
    expect(order(rules.moveExercise(pair, 1, -1))).toEqual([ROW, BENCH, SQUAT]);
    expect(groupsOf(rules.removeExercise(pair, 1).exercises)).toHaveLength(2);
  });
});

describe('changing the plan', () => {
  it('skips to the next exercise, and comes round to one that was only passed over', () => {
    const workout = rules.skipExercise(
      rules.goTo(begin(item(BENCH), item(ROW), item(SQUAT)), 1),
      1,
    );
    expect(current(workout).exerciseId).toBe(SQUAT);
    expect(rules.nextExercise(workout)?.exerciseId).toBe(BENCH);
  });

  it('keeps the sets done with their exercise in a swap, and hands on the rest', () => {
    expect(order(rules.swapExercise(begin(item(BENCH)), 0, ROW))).toEqual([ROW]);
    const swapped = rules.swapExercise(perform(begin(item(BENCH)), forty), 0, ROW);
    expect(current(swapped)).toMatchObject({ exerciseId: ROW, sets: 2, logged: [] });
    expect(swapped.exercises.map(rules.setsLeft)).toEqual([0, 2]);
    expect(rules.finishWorkout(swapped, after(300)).sets).toMatchObject([{ exerciseId: BENCH }]);
  });

  it('moves to an added exercise only when the current one is done', () => {
    expect(current(rules.addExercises(begin(), [item(ROW)])).exerciseId).toBe(ROW);
    expect(current(rules.addExercises(begin(item(BENCH)), [item(ROW)])).exerciseId).toBe(BENCH);
  });
});

describe('finishing', () => {
  const trained = perform(begin(item(BENCH, { restSec: 120 })), warmUp(20, 10), forty, forty);

  it('numbers warm-ups apart, and keeps the plan for doing it again', () => {
    const record = rules.finishWorkout(trained, after(600));
    expect(record.durationMin).toBe(10);
    expect(record.sets.map(({ setNo }) => setNo)).toEqual([1, 1, 2]);
    expect(rules.volumeKg(record.sets, () => 'weighted')).toBe(800);
    expect(rules.volumeKg(record.sets, () => 'assisted')).toBe(0);
    expect(rules.planOf(record)).toEqual([item(BENCH, { restSec: 120 })]);
    expect(rules.planOf({ ...record, plan: [] })).toEqual([item(BENCH, { sets: 2 })]);
  });

  it('ends one forgotten overnight at its last set, and never counts the night', () => {
    const morning = 14 * 3600;
    expect(rules.isForgotten(trained, after(3600))).toBe(false);
    expect(rules.isForgotten(trained, after(morning))).toBe(true);
    expect(rules.finishWorkout(trained, after(morning)).durationMin).toBe(6);
    const resumed = rules.logSet(trained, forty, after(morning));
    expect(rules.finishWorkout(resumed, after(morning + 60)).durationMin).toBe(7);
  });
});

it('loses no set and stays storable, whatever she does', () => {
  const moves = {
    log: (w, _key, now) => rules.logSet(w, forty, now),
    warmUp: (w, _key, now) => rules.logSet(w, warmUp(20, 5), now),
    extra: rules.allowExtraSet,
    noExtra: rules.cancelExtraSet,
    undo: rules.undoSet,
    jump: rules.goTo,
    skip: rules.skipExercise,
    remove: rules.removeExercise,
    add: (w) => rules.addExercises(w, [item(SQUAT)]),
    swap: (w, key) => rules.swapExercise(w, key, ROW),
    up: (w, key) => rules.moveExercise(w, key, -1),
    down: (w, key) => rules.moveExercise(w, key, 1),
    link: (w, key) => rules.changeExercise(w, key, { supersetWithNext: true }),
  } satisfies Record<string, (workout: rules.Workout, key: number, now: Date) => rules.Workout>;
  const names = Object.keys(moves) as (keyof typeof moves)[];

  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.constantFrom(...names), fc.nat()), { size: 'medium' }),
      (steps) => {
        let workout = begin(item(BENCH), item(ROW));
        let count = 0;
        for (const [second, [name, pick]] of steps.entries()) {
          const target = workout.exercises[pick % workout.exercises.length];
          if ((name === 'log' || name === 'warmUp') && rules.mayLogSet(workout)) count++;
          if (name === 'undo' && count > 0) count--;
          if (name === 'remove') count -= target?.logged.length ?? 0;
          workout = moves[name](workout, target?.key ?? 0, after(second));
          expect(rules.currentExercise(workout) !== undefined).toBe(workout.exercises.length > 0);
        }
        expect(rules.workoutSchema.parse(workout)).toEqual(workout);
        const record = rules.historyRecordSchema.parse(rules.finishWorkout(workout, after(999)));
        expect(record.sets).toHaveLength(count);
      },
    ),
  );
});
