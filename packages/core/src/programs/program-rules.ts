import type { User } from '../accounts/index.ts';
import type { Program } from './program.ts';

type Shape = Pick<Program, 'weeks' | 'sessionsPerWeek' | 'sessionIds'>;

/** One session of a program's plan. Weeks and days count from 1. */
export interface PlannedSession {
  index: number;
  week: number;
  day: number;
  sessionId: string;
}

export function programSuits(
  program: Pick<Program, 'sex' | 'goal'>,
  user: Pick<User, 'sex' | 'goal'>,
): boolean {
  return (program.sex === 'any' || program.sex === user.sex) && program.goal === user.goal;
}

export function programLength({ weeks, sessionsPerWeek }: Shape): number {
  return weeks * sessionsPerWeek;
}

/** Undefined past the program's end. */
export function plannedSession(program: Shape, index: number): PlannedSession | undefined {
  const { sessionIds, sessionsPerWeek } = program;
  const sessionId = sessionIds[index % sessionIds.length];
  if (!sessionId || index >= programLength(program)) return undefined;
  const week = Math.floor(index / sessionsPerWeek) + 1;
  return { index, week, day: (index % sessionsPerWeek) + 1, sessionId };
}

export function sessionsOfWeek(program: Shape, week: number): PlannedSession[] {
  const first = (week - 1) * program.sessionsPerWeek;
  return Array.from({ length: program.sessionsPerWeek }).flatMap(
    (_, day) => plannedSession(program, first + day) ?? [],
  );
}

/**
 * An enrolment's place is read from its history entries and never counted up, so a session that
 * is synced twice, or done on two phones, advances it once.
 */
export function indexAfter(doneIndexes: readonly (number | null)[]): number {
  return doneIndexes.reduce<number>((next, done) => Math.max(next, (done ?? -1) + 1), 0);
}
