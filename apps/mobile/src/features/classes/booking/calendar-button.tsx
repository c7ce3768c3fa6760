import { sessionEndsAt, type ClassSession } from '@spotset/core/classes';
import type { ReactElement } from 'react';
import { clock } from '../../../data';
import { addToCalendar } from '../../../device/calendar';
import { useFormat } from '../../../i18n';
import { Button, useAction } from '../../../ui';
import { useT } from '../locales';
import { deadlineText } from '../parts/session-words';

interface CalendarButtonProps {
  session: ClassSession;
  small?: boolean;
}

export function CalendarButton({ session, small }: CalendarButtonProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const add = useAction(() =>
    addToCalendar({
      id: session.id,
      title: session.className,
      start: new Date(session.startAt),
      end: sessionEndsAt(session),
      location: session.room,
      notes: deadlineText(session, clock.now(), format),
    }),
  );
  return (
    <Button
      kind="secondary"
      icon="calendar-outline"
      label={t('booking.addToCalendar')}
      small={small}
      busy={add.busy}
      onPress={add.run}
    />
  );
}
