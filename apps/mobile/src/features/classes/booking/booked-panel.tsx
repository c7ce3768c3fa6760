import type { BookingState, SessionDetail } from '@spotset/core/classes';
import type { ReactElement } from 'react';
import { useNow } from '../../../data';
import { joined, useFormat } from '../../../i18n';
import { Card, SuccessPanel, Text } from '../../../ui';
import { useT } from '../locales';
import { deadlineText } from '../parts/session-words';
import { CalendarButton } from './calendar-button';
import { ChanceNote } from './chance-note';

interface BookedPanelProps {
  session: SessionDetail;
  booking: BookingState;
  onClose: () => void;
}

export function BookedPanel({ session, booking, onClose }: BookedPanelProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const now = useNow();
  const { position } = booking;
  const queued = position !== null;
  return (
    <SuccessPanel
      title={queued ? t('booking.queued', { position }) : t('booking.booked')}
      message={joined(session.className, format.dateTime(session.startAt))}
      onClose={onClose}
      {...(queued && { tone: 'wait', icon: 'hourglass-outline' })}
    >
      <Card padding="lg">
        <Text color="secondary" align="center">
          {queued ? t('booking.promotion') : deadlineText(session, now, format)}
        </Text>
        {queued && <ChanceNote chance={session.chance} centred />}
      </Card>
      {!queued && <CalendarButton session={session} />}
    </SuccessPanel>
  );
}
