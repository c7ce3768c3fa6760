import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  indexAfter,
  plannedSession,
  programSuits,
  sessionsOfWeek,
} from '../../src/programs/index.ts';

describe('the program filter', () => {
  it.each([
    ['any', 'female', 'tone', true],
    ['any', 'other', 'tone', true],
    ['female', 'female', 'tone', true],
    ['female', 'male', 'tone', false],
    ['male', 'other', 'tone', false],
    ['any', 'male', 'lose_weight', false],
  ])(
    'a toning program for %s, and a member who is %s and wants %s: %s',
    (forSex, sex, goal, suits) => {
      expect(programSuits({ sex: forSex, goal: 'tone' }, { sex, goal })).toBe(suits);
    },
  );
});

describe("a program's plan", () => {
  const program = { weeks: 2, sessionsPerWeek: 3, sessionIds: ['A', 'B'] };

  it('carries its rotation across the weeks', () => {
    const week = (number) =>
      sessionsOfWeek(program, number)
        .map(({ sessionId }) => sessionId)
        .join('');
    expect([1, 2, 3].map(week)).toEqual(['ABA', 'BAB', '']);
  });

  it('ends after its last session', () => {
    expect(plannedSession(program, 5)).toEqual({ index: 5, week: 2, day: 3, sessionId: 'B' });
    expect(plannedSession(program, 6)).toBeUndefined();
  });
});

describe("an enrolment's place", () => {
  it('starts at 0, and stays when an earlier entry is deleted', () => {
    expect(indexAfter([])).toBe(0);
    expect(indexAfter([null])).toBe(0);
    expect(indexAfter([0, 2])).toBe(3);
  });

  it('is the number of sessions done, however often and in whatever order they arrive', () => {
    const arrivals = fc.nat(20).chain((count) => {
      const done = Array.from({ length: count }, (_, index) => index);
      return fc.tuple(fc.shuffledSubarray(done, { minLength: count }), fc.shuffledSubarray(done));
    });
    fc.assert(
      fc.property(arrivals, ([all, repeated]) => {
        expect(indexAfter([...all, ...repeated])).toBe(all.length);
      }),
    );
  });
});
