import { managesRoster, markRefusal, type Booking } from '@spotset/core/classes';
import type { ReactElement } from 'react';
import { refresh, useNow, useUser } from '../../../data';
import { haptics } from '../../../device/haptics';
import { useFormat } from '../../../i18n';
import { Badge, Button, Card, Inline, Stack, Text, useAction } from '../../../ui';
import { rosterCalls } from '../../classes/calls';
import { bookingBadge } from '../../classes/parts/session-words';
import { useT } from '../locales';
import { holdersKey } from './desk-api';

export function DeskBooking({ booking }: { booking: Booking }): ReactElement {
  const t = useT();
  const user = useUser();
  const { session } = booking;
  const attended = booking.status === 'attended';
  const mark = attended ? 'booked' : 'attended';
  const markable = !markRefusal(booking, mark, { now: useNow(), timeZone: user.clubTimeZone });
  const marking = useAction(async () => {
    await rosterCalls.mark(booking.id, mark).finally(() => refresh(holdersKey));
    haptics.success();
  });

  return (
    <Card spokenLabel={session.className} padding="lg">
      <Inline justify="between" align="start" wrap>
        <Stack gap="xxs">
          <Text variant="row">{session.className}</Text>
          <Text color="muted">
            {[useFormat().clubTime(session.startAt), session.room].filter(Boolean).join(' · ')}
          </Text>
        </Stack>
        <Badge {...bookingBadge(booking)} />
      </Inline>
      {markable &&
        (managesRoster(user, session) ? (
          <Button
            small
            kind={attended ? 'quiet' : 'primary'}
            icon={attended ? 'arrow-undo-outline' : 'checkmark'}
            label={attended ? t('desk.undo') : t('desk.mark')}
            busy={marking.busy}
            onPress={marking.run}
          />
        ) : (
          <Text variant="caption" color="muted">
            {t('desk.notYourClass')}
          </Text>
        ))}
    </Card>
  );
}
