import { changeRefusal, hasStarted, placesLeft, type SessionDetail } from '@spotset/core/classes';
import type { ReactNode } from 'react';
import { useNow } from '../../../data';
import { Card, Stack, Text } from '../../../ui';
import { CalendarButton } from '../booking/calendar-button';
import { ChanceNote } from '../booking/chance-note';
import { ClashPrompt } from '../booking/clash-prompt';
import { useT } from '../locales';

/** What her booking means now or, in a full class, what queueing would. */
export function Standing({ session }: { session: SessionDetail }): ReactNode {
  const t = useT();
  const now = useNow();
  const { myBooking, chance } = session;
  if (changeRefusal(session, now) || hasStarted(session, now)) return null;

  if (myBooking && myBooking.position === null) {
    return (
      <>
        <ClashPrompt sessionId={session.id} />
        <CalendarButton session={session} small />
      </>
    );
  }
  if (!myBooking && !(chance && placesLeft(session) === 0)) return null;
  return (
    <Card padding="lg">
      <Stack gap="xs">
        <Text variant="row">
          {myBooking
            ? t('booking.queued', { position: myBooking.position })
            : t('booking.wouldQueue', { position: session.waitlistCount + 1 })}
        </Text>
        <Text color="secondary">{t('booking.promotion')}</Text>
      </Stack>
      <ChanceNote chance={chance} />
    </Card>
  );
}
