import { goals, sexes } from '@spotset/core/accounts';
import { programSchema, programSuits } from '@spotset/core/programs';
import { workoutSessionSchema } from '@spotset/core/training';
import { describe, expect, it } from 'vitest';
import { builtInExercises } from '../../src/library/content/index.js';
import { builtInPrograms } from '../../src/programs/content/programs.js';
import { builtInSessions } from '../../src/programs/content/sessions.js';

const exercises = new Map(builtInExercises.map((exercise) => [exercise.id, exercise]));
const sessions = new Map(builtInSessions.map((session) => [session.id, session]));
const namesWhere = (records, fault) => records.filter(fault).map(({ name }) => name);

describe('the built-in club sessions', () => {
  it('are at least 48, valid and all different', () => {
    expect(builtInSessions.length).toBeGreaterThanOrEqual(48);
    expect(
      namesWhere(builtInSessions, (session) => !workoutSessionSchema.safeParse(session).success),
    ).toEqual([]);
    const contents = builtInSessions.map(({ items }) =>
      items
        .map(({ exerciseId }) => exerciseId)
        .sort()
        .join(),
    );
    expect(new Set(contents).size).toBe(builtInSessions.length);
  });

  it('give a duration to timed exercises, and to no others', () => {
    const mismatched = ({ exerciseId, durationSec }) =>
      (exercises.get(exerciseId).kind === 'timed') !== (durationSec !== null);
    expect(namesWhere(builtInSessions, ({ items }) => items.some(mismatched))).toEqual([]);
  });

  it('take between a quarter of an hour and 75 minutes, at four seconds a rep', () => {
    const minutes = ({ items }) =>
      items.reduce(
        (sum, { sets, reps, durationSec, restSec }) =>
          sum + sets * ((durationSec ?? reps * 4) + restSec),
        0,
      ) / 60;
    expect(
      namesWhere(builtInSessions, (session) => minutes(session) < 15 || minutes(session) > 75),
    ).toEqual([]);
  });
});

describe('the built-in programs', () => {
  it('are at least 24, valid and all different, and use every club session', () => {
    expect(builtInPrograms.length).toBeGreaterThanOrEqual(24);
    expect(
      namesWhere(builtInPrograms, (program) => !programSchema.safeParse(program).success),
    ).toEqual([]);
    expect(new Set(builtInPrograms.map(({ sessionIds }) => sessionIds.join())).size).toBe(
      builtInPrograms.length,
    );
    expect(new Set(builtInPrograms.flatMap(({ sessionIds }) => sessionIds))).toEqual(
      new Set(sessions.keys()),
    );
  });

  it.each(sexes.flatMap((sex) => goals.map((goal) => ({ sex, goal }))))(
    'offer at least two for $sex and $goal',
    (member) => {
      expect(
        builtInPrograms.filter((program) => programSuits(program, member)).length,
      ).toBeGreaterThanOrEqual(2);
    },
  );

  it('each train the legs, a push and a pull', () => {
    const patterns = [
      ['quadriceps', 'glutes'],
      ['chest', 'shoulders'],
      ['lats', 'upper_back'],
    ];
    const lopsided = ({ sessionIds }) => {
      const worked = sessionIds
        .flatMap((id) => sessions.get(id).items)
        .flatMap(({ exerciseId }) => exercises.get(exerciseId).muscleGroupIds);
      return !patterns.every((groups) => groups.some((group) => worked.includes(group)));
    };
    expect(namesWhere(builtInPrograms, lopsided)).toEqual([]);
  });
});
