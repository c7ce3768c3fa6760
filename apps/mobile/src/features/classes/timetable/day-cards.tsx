import type { TimetableSession } from '@spotset/core/classes';
import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from '../../../ui';
import { SessionCard, type SessionCardProps } from '../parts/session-card';

const CARDS_IN_VIEW = 4;

/** A card that she cannot see follows a change of day a moment later, so the others show it sooner. */
function DayCard({
  inView,
  session,
  ...card
}: SessionCardProps & { inView: boolean }): ReactElement | null {
  const deferred = useDeferredValue<TimetableSession | null>(session, null);
  const shown = inView ? session : deferred;
  return shown && <SessionCard {...card} session={shown} />;
}

interface DayCardsProps extends Pick<SessionCardProps, 'now' | 'onOpen'> {
  sessions: readonly TimetableSession[];
  selectedId?: string | null;
  /** Keeps the cards ready behind an empty day. */
  hidden: boolean;
}

/** Another day fills the same cards anew, which is far quicker than making them again. */
export function DayCards({ sessions, selectedId, hidden, ...card }: DayCardsProps): ReactElement {
  return (
    <Stack style={hidden && styles.hidden}>
      {sessions.map((session, index) => (
        <DayCard
          {...card}
          key={index}
          session={session}
          selected={session.id === selectedId}
          inView={!hidden && index < CARDS_IN_VIEW}
        />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
