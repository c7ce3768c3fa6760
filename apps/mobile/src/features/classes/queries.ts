import { mondayOf, shiftDate, type CalendarDate } from '@spotset/core';
import type {
  ChangeScope,
  Impact,
  Roster,
  SessionDetail,
  TimetableSession,
} from '@spotset/core/classes';
import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';
import { notKept, refresh } from '../../data';
import { bookingCalls, classTypeCalls, rosterCalls, sessionCalls } from './calls';

export const classKeys = {
  all: ['classes'],
  weeks: ['classes', 'week'],
  sessions: ['classes', 'session'],
  bookings: ['classes', 'bookings'],
  rosters: ['classes', 'roster'],
  impacts: ['classes', 'impact'],
} as const;

/** Weeks are cached from Monday, so that what was read yesterday is still found today. */
export function weekQuery(date: CalendarDate): UseQueryOptions<TimetableSession[]> {
  const monday = mondayOf(date);
  return {
    queryKey: [...classKeys.weeks, monday],
    queryFn: () => sessionCalls.list(monday, shiftDate(monday, 6)),
  };
}

export function sessionQuery(id: string): UseQueryOptions<SessionDetail> {
  return { queryKey: [...classKeys.sessions, id], queryFn: () => sessionCalls.read(id) };
}

export function rosterQuery(id: string): UseQueryOptions<Roster> {
  return { queryKey: [...classKeys.rosters, id], queryFn: () => rosterCalls.read(id) };
}

export function impactQuery(id: string, scope: ChangeScope): UseQueryOptions<Impact> {
  return {
    queryKey: [...classKeys.impacts, id, scope],
    queryFn: () => sessionCalls.impact(id, scope),
    staleTime: 0,
    ...notKept,
  };
}

export const upcomingBookingsQuery = queryOptions({
  queryKey: [...classKeys.bookings, 'upcoming'],
  queryFn: bookingCalls.upcoming,
});

export const classTypesQuery = queryOptions({
  queryKey: [...classKeys.all, 'types'],
  queryFn: classTypeCalls.list,
});

export const bookingPolicyQuery = queryOptions({
  queryKey: [...classKeys.all, 'policy'],
  queryFn: bookingCalls.policy,
});

/** Reads again after a change, and after a refusal too: that means the screen was out of date. */
export function thenRefresh<Answer>(change: Promise<Answer>): Promise<Answer> {
  return change.then(
    async (answer) => {
      await refresh(classKeys.all);
      return answer;
    },
    (error: unknown) => {
      void refresh(classKeys.all);
      throw error;
    },
  );
}
