import {
  createNameSearch,
  distinctMuscles,
  equipmentKinds,
  exerciseKinds,
  exerciseSchema,
  muscleGroupIds,
} from '@spotset/core/library';
import { describe, expect, it } from 'vitest';
import { builtInExercises, exerciseIdOf } from '../../src/library/content/index.js';

const namesWhere = (fault) => builtInExercises.filter(fault).map(({ name }) => name);
const repeated = (texts) => texts.filter((text, index) => texts.indexOf(text) < index);

describe('the built-in exercises', () => {
  it('are more than 250, and each would pass the admin form', () => {
    expect(builtInExercises.length).toBeGreaterThan(250);
    expect(namesWhere((exercise) => !exerciseSchema.safeParse(exercise).success)).toEqual([]);
  });

  it('each have three to six steps and a mistake, and name a muscle once', () => {
    expect(
      namesWhere(({ steps, mistake }) => steps.length < 3 || steps.length > 6 || !mistake),
    ).toEqual([]);
    for (const exercise of builtInExercises)
      expect(exercise).toMatchObject(distinctMuscles(exercise));
  });

  it('share no id, name, step or mistake', () => {
    expect(
      repeated(
        builtInExercises.flatMap(({ id, name, steps, mistake }) => [id, name, mistake, ...steps]),
      ),
    ).toEqual([]);
  });

  it('do not reword one another', () => {
    const phrases = builtInExercises.map(({ name, steps }) => {
      const words = steps
        .join(' ')
        .toLowerCase()
        .match(/[a-z]+/g);
      return {
        name,
        triples: new Set(words.slice(2).map((_, at) => words.slice(at, at + 3).join())),
      };
    });
    const alike = phrases.flatMap((one, index) =>
      phrases
        .slice(index + 1)
        .filter(
          (other) =>
            [...one.triples].filter((triple) => other.triples.has(triple)).length >
            one.triples.size / 3,
        )
        .map((other) => [one.name, other.name]),
    );
    expect(alike).toEqual([]);
  });

  it.each(muscleGroupIds)('include at least six that aim at the %s', (group) => {
    expect(
      namesWhere((exercise) => exercise.muscleGroupIds[0] === group).length,
    ).toBeGreaterThanOrEqual(6);
  });

  it('cover every kind and all equipment', () => {
    expect(new Set(builtInExercises.map(({ kind }) => kind))).toEqual(new Set(exerciseKinds));
    expect(new Set(builtInExercises.map(({ equipment }) => equipment))).toEqual(
      new Set(equipmentKinds),
    );
  });

  it('are each found first by their own name, typed without hyphens', () => {
    const search = createNameSearch(builtInExercises);
    expect(
      namesWhere((exercise) => search(exercise.name.replaceAll('-', ' '))[0] !== exercise),
    ).toEqual([]);
  });

  it.each([
    ['RDL', 'Romanian deadlift'],
    ['db row', 'Single-arm dumbbell row'],
    ['dumbell flyes', 'Dumbbell fly'],
    ['press-ups', 'Push-up'],
    ['ohp', 'Barbell overhead press'],
  ])('are found as a lifter types them: %s', (typed, name) => {
    expect(createNameSearch(builtInExercises)(typed).map((found) => found.name)).toContain(name);
  });

  it('say when to change sides, where they work one side at a time', () => {
    const oneSided = /single-|side-lying|side plank|split squat|half-kneeling|kickback/i;
    const changing = /other|chang|swap|switch|stronger|each side|turn over/i;
    expect(
      namesWhere(({ name, steps }) => oneSided.test(name) && !changing.test(steps.at(-1))),
    ).toEqual([]);
  });

  it('keep their ids from release to release', () => {
    expect(exerciseIdOf('bench-press')).toBe('e59c42e2-3b56-893c-8b71-667d0ee0acb3');
  });
});
