import { changeRefusal, type TimetableSession } from '@spotset/core/classes';
import { memo } from 'react';
import { useUser } from '../../../data';
import { useFormat } from '../../../i18n';
import { Card } from '../../../ui';
import { SessionSummary } from './session-summary';
import { memberBadge, occupancyBadge } from './session-words';

export interface SessionCardProps {
  session: TimetableSession;
  now: Date;
  selected: boolean;
  onOpen: (sessionId: string) => void;
}

/** A session in a day's list. */
export const SessionCard = memo(function SessionCard(props: SessionCardProps) {
  const { session, now, selected, onOpen } = props;
  const format = useFormat();
  const isMember = useUser().role === 'member';
  return (
    <Card padding="md" selected={selected} onPress={() => onOpen(session.id)}>
      <SessionSummary
        session={session}
        badge={isMember ? memberBadge(session, now, format) : occupancyBadge(session, now)}
        faded={changeRefusal(session, now) !== null}
      />
    </Card>
  );
});
