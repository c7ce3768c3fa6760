import { shiftDate, type CalendarDate } from '@spotset/core';
import type { TimetableSession } from '@spotset/core/classes';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { weekQuery } from '../queries';

/** What is known of the date's week and the next: at least the seven days after it. */
export function useFortnight(date: CalendarDate): TimetableSession[] {
  const first = useQuery(weekQuery(date)).data;
  const second = useQuery(weekQuery(shiftDate(date, 7))).data;
  return useMemo(() => {
    // The weeks are read one by one, so a session that moved between them can be in both.
    const both = [...(first ?? []), ...(second ?? [])];
    return [...new Map(both.map((session) => [session.id, session])).values()];
  }, [first, second]);
}
