import { managesRoster, markRefusal, type Booking } from '@spotset/core/classes';
import type { ReactElement } from 'react';
import { refresh, useNow, useUser } from '../../../data';
import { haptics } from '../../../device/haptics';
import { joined, useFormat } from '../../../i18n';
import { Badge, Banner, Button, Card, Inline, Stack, Text, useAction } from '../../../ui';
import { rosterCalls } from '../../classes/calls';
import { bookingBadge } from '../../classes/parts/session-words';
import { useT } from '../locales';
import { holdersKey } from './desk-calls';

export function DeskBooking({ booking }: { booking: Booking }): ReactElement {
  const t = useT();
  const user = useUser();
  const { session } = booking;
  const attended = booking.status === 'attended';
  const mark = attended ? 'booked' : 'attended';
  const markable = !markRefusal(booking, mark, { now: useNow(), timeZone: user.clubTimeZone });
  const manages = managesRoster(user, session);
  const badge = bookingBadge(booking);
  const marking = useAction(async () => {
    await rosterCalls.mark(booking.id, mark).finally(() => refresh(holdersKey));
    haptics.success();
  });

  return (
    <Card spokenLabel={session.className} padding="lg">
      <Inline justify="between" align="start" wrap={!attended}>
        <Stack gap="xxs" grow={attended}>
          <Text variant="row">{session.className}</Text>
          <Text color="muted">{joined(useFormat().clubTime(session.startAt), session.room)}</Text>
        </Stack>
        {!attended && <Badge {...badge} />}
        {/* Away from "Mark attended", so that a double tap does not undo it. */}
        {attended && markable && manages && (
          <Button
            small
            kind="quiet"
            label={t('desk.undo')}
            busy={marking.busy}
            onPress={marking.run}
          />
        )}
      </Inline>
      {attended && <Banner tone="good" title={badge.label} />}
      {!attended &&
        markable &&
        (manages ? (
          <Button
            small
            icon="checkmark"
            label={t('desk.mark')}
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
