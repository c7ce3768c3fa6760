import { dateInZone, shiftDate, type CalendarDate } from '@spotset/core';
import { managesRoster, type ClassSession } from '@spotset/core/classes';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useNow, useToday, useUser } from '../../../data';
import { useFormat } from '../../../i18n';
import { openTab, Slot } from '../../../shell';
import { Figures, ListScreen, useStaleNotice, type EmptyProps } from '../../../ui';
import { useT } from '../locales';
import { SessionCard } from '../parts/session-card';
import { useFoldedPast } from '../parts/use-folded-past';
import { weekQuery } from '../queries';
import { useFortnight } from '../timetable/use-fortnight';
import { WithRoster } from './with-roster';

function DayFigures({ sessions }: { sessions: readonly ClassSession[] }): ReactElement {
  const t = useT();
  const format = useFormat();
  const running = sessions.filter(({ status }) => status !== 'cancelled');
  const total = (count: 'bookedCount' | 'waitlistCount' | 'capacity'): number =>
    running.reduce((sum, session) => sum + (session.bookingRequired ? session[count] : 0), 0);
  return (
    <Figures
      figures={[
        { label: t('title'), value: running.length },
        { label: t('figures.booked'), value: total('bookedCount') },
        {
          label: t('figures.filled'),
          value: format.percent(total('bookedCount') / (total('capacity') || 1)),
        },
        { label: t('figures.waiting'), value: total('waitlistCount') },
      ]}
    />
  );
}

/** An admin sees the club's day. A coach, who has no timetable tab, sees her own week. */
export function TodayScreen(): ReactElement {
  const t = useT();
  const format = useFormat();
  const now = useNow();
  const today = useToday();
  const user = useUser();
  const isAdmin = user.role === 'admin';
  const week = useQuery(weekQuery(today));
  const staleNotice = useStaleNotice(week);

  const dayOf = ({ startAt }: ClassSession): CalendarDate => dateInZone(startAt, user.clubTimeZone);
  const lastDay = isAdmin ? today : shiftDate(today, 6);
  const sessions = useFortnight(today).filter((session) => {
    const day = dayOf(session);
    return day >= today && day <= lastDay && managesRoster(user, session);
  });
  const { shown, unfold } = useFoldedPast(sessions);
  const empty: Omit<EmptyProps, 'icon'> = isAdmin
    ? {
        title: t('today.empty'),
        action: { label: t('today.openTimetable'), onPress: () => openTab('Timetable') },
      }
    : { title: t('today.coachEmpty'), message: t('today.coachHint') };

  return (
    <WithRoster>
      {(open, selectedId) => (
        <ListScreen
          title={t('today.title')}
          eyebrow={format.date(today, 'short')}
          actions={<Slot name="headerButtons" />}
          kind="cards"
          query={week}
          items={week.data && shown}
          keyOf={(session) => session.id}
          sectionOf={(session) =>
            dayOf(session) === today ? '' : format.day(session.startAt, 'long')
          }
          renderItem={(session) => (
            <SessionCard
              session={session}
              now={now}
              selected={session.id === selectedId}
              onOpen={open}
            />
          )}
          header={
            <>
              {staleNotice}
              {isAdmin && <Slot name="setupReminders" />}
              {isAdmin && sessions.length > 0 && <DayFigures sessions={sessions} />}
              {unfold}
            </>
          }
          empty={{ icon: 'calendar-clear-outline', ...empty }}
        />
      )}
    </WithRoster>
  );
}
