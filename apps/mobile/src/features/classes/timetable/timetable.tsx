import { shiftDate, type CalendarDate } from '@spotset/core';
import { isOver, type TimetableSession } from '@spotset/core/classes';
import { closureOn } from '@spotset/core/club';
import { useQuery } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';
import { useNow, useToday, useUser } from '../../../data';
import { useFormat } from '../../../i18n';
import {
  Banner,
  Empty,
  QueryState,
  Scroll,
  Stack,
  useColumn,
  useStaleNotice,
  type Action,
  type EmptyProps,
} from '../../../ui';
import { useClub } from '../../club/club-calls';
import { useT } from '../locales';
import { useFoldedPast } from '../parts/use-folded-past';
import { weekQuery } from '../queries';
import { ClassFilter, clearClassFilter, useClassFilter } from './class-filter';
import { DayCards } from './day-cards';
import { DayChooser } from './day-chooser';
import { byClubDate, stripDates } from './days';
import { useFortnight } from './use-fortnight';

interface TimetableProps {
  date: CalendarDate;
  onDateChange: (date: CalendarDate) => void;
  onOpen: (sessionId: string) => void;
  selectedId?: string | null;
  /** What a day with no classes offers, in place of the way to the next day that has some. */
  emptyAction?: Action;
}

/** The day strip, the filters and one day's sessions, for members and for staff. */
export function Timetable({
  date,
  onDateChange,
  onOpen,
  selectedId,
  emptyAction,
}: TimetableProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const now = useNow();
  const today = useToday();
  const { clubTimeZone } = useUser();
  const filter = useClassFilter();
  const week = useQuery(weekQuery(date));
  const staleNotice = useStaleNotice(week);
  const sessions = useFortnight(stripDates(date, today)[0] ?? date);
  const days = useMemo(() => byClubDate(sessions, clubTimeZone), [sessions, clubTimeZone]);

  const shownOn = (day: CalendarDate): TimetableSession[] =>
    (days[day] ?? []).filter((one) => filter.length === 0 || filter.includes(one.classTypeId));
  const { shown, unfold } = useFoldedPast(shownOn(date), date === today);
  const closure = closureOn(useClub().data?.closures ?? [], date);
  const bookedDays = Object.keys(days).filter((day) => days[day]?.some((one) => one.myBooking));
  const marks = Object.fromEntries(bookedDays.map((day) => [day, t('timetable.hasBooking')]));

  const closedNotice = closure && days[date] && (
    <Banner
      tone="wait"
      icon="lock-closed-outline"
      title={t('timetable.closed')}
      message={closure.reason}
    />
  );

  const nextDay = Object.keys(days).find((day) => day > date && shownOn(day).length > 0);
  const wayOnward = (): Action => ({
    label: nextDay
      ? t('timetable.goTo', { day: format.date(nextDay, 'long') })
      : t('timetable.later'),
    onPress: () => onDateChange(nextDay ?? shiftDate(date, 7)),
  });

  const dayIsOver = date === today && shown.length > 0 && shown.every((one) => isOver(one, now));
  const overNotice = dayIsOver && (
    <Banner icon="moon-outline" title={t('timetable.dayOver')} action={wayOnward()} />
  );

  const emptyDay = (): EmptyProps => {
    if (days[date]) {
      return {
        icon: 'options-outline',
        title: t('timetable.filteredOut'),
        action: { label: t('timetable.showAll'), onPress: clearClassFilter },
      };
    }
    return {
      icon: 'calendar-clear-outline',
      title: closure ? t('timetable.closed') : t('timetable.emptyDay'),
      message: closure?.reason,
      action: emptyAction && !closure ? emptyAction : wayOnward(),
    };
  };

  return (
    <>
      <Stack gap="sm" style={useColumn()}>
        <DayChooser date={date} today={today} marks={marks} onChange={onDateChange} />
        <ClassFilter />
      </Stack>
      {/* A day is too short a list to gain from being virtualised. */}
      <Scroll topKey={date} onRefresh={week.refetch}>
        {staleNotice}
        {closedNotice}
        {overNotice}
        {unfold}
        {shown.length === 0 && (
          <QueryState query={week} skeleton="cards">
            {() => <Empty {...emptyDay()} />}
          </QueryState>
        )}
        <DayCards
          sessions={shown.length === 0 && nextDay ? shownOn(nextDay) : shown}
          hidden={shown.length === 0}
          now={now}
          selectedId={selectedId}
          onOpen={onOpen}
        />
      </Scroll>
    </>
  );
}
