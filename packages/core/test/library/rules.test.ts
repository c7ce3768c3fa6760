import { describe, expect, it } from 'vitest';
import {
  alternativesTo,
  exercisesForMuscle,
  machineCodeOf,
  machineForCode,
} from '../../src/library/index.ts';

const exercise = (id, muscleGroupIds, more = {}) => ({
  id,
  muscleGroupIds,
  secondaryMuscleGroupIds: [],
  kind: 'weighted',
  machineId: null,
  archived: false,
  ...more,
});
const ids = (exercises) => exercises.map(({ id }) => id);

describe('exercises by muscle', () => {
  const press = exercise('press', ['chest'], {
    machineId: 'm',
    secondaryMuscleGroupIds: ['triceps'],
  });
  const library = [
    exercise('dip', ['triceps', 'chest']),
    exercise('fly', ['chest']),
    exercise('gone', ['chest'], { archived: true }),
    press,
    exercise('narrow press', ['chest'], { machineId: 'm' }),
    exercise('bench', ['chest'], { secondaryMuscleGroupIds: ['triceps'] }),
    exercise('raise', ['shoulders'], { secondaryMuscleGroupIds: ['chest'] }),
  ];

  it('lists those that aim at the muscle first, and no archived one', () => {
    expect(ids(exercisesForMuscle(library, 'chest'))).toEqual([
      'fly',
      'press',
      'narrow press',
      'bench',
      'dip',
    ]);
  });

  it('offers the closest alternative first, and none on the machine that is taken', () => {
    expect(ids(alternativesTo(press, library))).toEqual(['bench', 'fly', 'dip']);
  });
});

describe("a machine's code", () => {
  const id = '3f0c1a52-7b1e-4c55-9d0a-5e8f6a7b8c9d';
  const machine = { id, archived: false };
  const code = machineCodeOf('https://club.example', id);

  it('opens the machine, also after the server has moved', () => {
    expect(machineForCode([machine], `${code}\n`)).toBe(machine);
    expect(machineForCode([machine], machineCodeOf('https://old.example/', id))).toBe(machine);
  });

  it.each([
    '',
    'hello',
    id,
    `${code}0`,
    code.replace('3f0c', '0000'),
    `https://club.example/c/${id}`,
  ])('is not "%s"', (scanned) => {
    expect(machineForCode([machine], scanned)).toBeUndefined();
  });

  it('no longer opens an archived machine', () => {
    expect(machineForCode([{ id, archived: true }], code)).toBeUndefined();
  });
});
