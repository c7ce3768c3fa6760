import type { CalendarDate } from '@spotset/core';
import { useCallback, useState } from 'react';
import { useToday } from '../../../data';

/** The day that the timetable shows. A new morning starts on today again. */
export function useChosenDay(): [CalendarDate, (date: CalendarDate) => void] {
  const today = useToday();
  const [choice, setChoice] = useState({ date: today, madeOn: today });
  const choose = useCallback((date: CalendarDate) => setChoice({ date, madeOn: today }), [today]);
  return [choice.madeOn === today ? choice.date : today, choose];
}
