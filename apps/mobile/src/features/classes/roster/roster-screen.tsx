import {
  changeRefusal,
  hasStarted,
  placesLeft,
  type ClassSession,
  type Roster,
} from '@spotset/core/classes';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useNow, useUser } from '../../../data';
import { useFormat, type Format } from '../../../i18n';
import { navigate, type ScreenProps } from '../../../shell';
import {
  Badge,
  Button,
  Empty,
  Figures,
  IconButton,
  ListScreen,
  QueryScreen,
  Screen,
  Tabs,
  useStaleNotice,
} from '../../../ui';
import { CancelSessionSheet } from '../admin/cancel-session-sheet';
import { useT } from '../locales';
import { movedText, whenText, whereText } from '../parts/session-words';
import { rosterQuery } from '../queries';
import { RosterRow } from './roster-row';
import { WalkInButton } from './walk-in-button';

const lists = ['booked', 'waitlist'] as const;

function subtitleOf(session: ClassSession, format: Format): string {
  return [whenText(session, format), whereText(session)].join('\n').trim();
}

function CancelledRoster({ session }: { session: ClassSession }): ReactElement {
  const t = useT();
  return (
    <Screen wide title={session.className} subtitle={subtitleOf(session, useFormat())}>
      <Empty
        icon="ban-outline"
        tone="bad"
        title={t('cancel.done')}
        message={t('cancel.released')}
      />
    </Screen>
  );
}

function RosterList({ roster, query }: { roster: Roster; query: UseQueryResult }): ReactElement {
  const t = useT();
  const format = useFormat();
  const now = useNow();
  const { role, clubTimeZone } = useUser();
  const [list, setList] = useState<(typeof lists)[number]>('booked');
  const [cancelling, setCancelling] = useState(false);
  const staleNotice = useStaleNotice(query);
  const { session } = roster;
  const moved = movedText(session, format, clubTimeZone);
  const attended = roster.booked.filter(({ status }) => status === 'attended');

  const hint = !session.bookingRequired
    ? t('errors.booking_not_needed')
    : hasStarted(session, now)
      ? undefined
      : t(`roster.${list}.hint`);

  const adminActions = role === 'admin' && !changeRefusal(session, now) && (
    <>
      <Button
        small
        kind="secondary"
        label={t('edit.open')}
        onPress={() => navigate('EditClassSession', { id: session.id })}
      />
      <IconButton
        kind="danger"
        icon="ban-outline"
        label={t('cancel.action')}
        onPress={() => setCancelling(true)}
      />
    </>
  );
  const header = (
    <>
      {moved !== null && <Badge tone="wait" label={moved} />}
      {staleNotice}
      <Figures
        kind="row"
        figures={[
          { label: t('figures.booked'), value: session.bookedCount },
          { label: t('figures.attended'), value: attended.length },
          { label: t('figures.waiting'), value: session.waitlistCount },
          { label: t('figures.free'), value: placesLeft(session) },
        ]}
      />
      <Tabs
        options={lists.map((value) => ({ value, label: t(`roster.${value}.title`) }))}
        value={list}
        onChange={setList}
      />
    </>
  );

  return (
    <>
      <ListScreen
        wide
        title={session.className}
        subtitle={subtitleOf(session, format)}
        actions={adminActions}
        header={header}
        query={query}
        items={roster[list]}
        keyOf={(entry) => entry.id}
        renderItem={(entry) => <RosterRow entry={entry} session={session} now={now} />}
        empty={{
          icon: 'people-outline',
          title: t(`roster.${list}.empty`),
          message: hint,
        }}
        footer={<WalkInButton session={session} />}
      />
      {cancelling && <CancelSessionSheet session={session} onClose={() => setCancelling(false)} />}
    </>
  );
}

export function RosterPane({ id }: { id: string }): ReactElement {
  const t = useT();
  const query = useQuery(rosterQuery(id));
  return (
    <QueryScreen title={t('roster.title')} query={query}>
      {(roster) =>
        roster.session.status === 'cancelled' ? (
          <CancelledRoster session={roster.session} />
        ) : (
          <RosterList roster={roster} query={query} />
        )
      }
    </QueryScreen>
  );
}

export function RosterScreen({ route }: ScreenProps<'Roster'>): ReactElement {
  return <RosterPane id={route.params.id} />;
}
