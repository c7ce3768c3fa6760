import { cancelRefusal, type Booking } from '@spotset/core/classes';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useNow } from '../../../data';
import { errorCodeText, useFormat } from '../../../i18n';
import { navigate } from '../../../shell';
import {
  Button,
  Card,
  Divider,
  Inline,
  Pressable,
  Stack,
  Text,
  useAction,
  type BadgeProps,
} from '../../../ui';
import { askAndCancel } from '../booking/ask-and-cancel';
import { ChanceNote } from '../booking/chance-note';
import { t as translate, useT } from '../locales';
import { SessionSummary } from '../parts/session-summary';
import { bookingBadge, deadlineText } from '../parts/session-words';

export function UpcomingBookingCard({ booking }: { booking: Booking }): ReactElement {
  const t = useT();
  const format = useFormat();
  const now = useNow();
  const giveUp = useAction(() => askAndCancel(booking));
  const { session } = booking;
  const queued = booking.status === 'waitlisted';
  const refusal = cancelRefusal(booking, now);
  const outlook = queued ? t('booking.promotion') : deadlineText(session, now, format);
  const label = queued ? t('mine.leave') : t('mine.cancel');
  return (
    <Card padding="md" spokenLabel={session.className}>
      <Pressable onPress={() => navigate('ClassDetail', { id: session.id })}>
        <SessionSummary session={session} badge={bookingBadge(booking)} dated />
      </Pressable>
      <Divider />
      <Inline wrap gap="md" justify="end">
        <Stack grow style={styles.outlook}>
          {queued && booking.chance ? (
            <ChanceNote chance={booking.chance} />
          ) : (
            <Text variant="caption" color="secondary">
              {refusal ? errorCodeText(refusal) : outlook}
            </Text>
          )}
        </Stack>
        <Button
          small
          kind="danger"
          label={label}
          spokenLabel={`${label}: ${session.className}`}
          disabled={refusal !== null}
          busy={giveUp.busy}
          onPress={giveUp.run}
        />
      </Inline>
    </Card>
  );
}

function outcomeBadge(booking: Booking): BadgeProps {
  if (booking.releaseCause) return { label: translate(`released.${booking.releaseCause}`) };
  if (booking.status === 'waitlisted') return { label: translate('mine.noPlace') };
  if (booking.status === 'booked') return { label: translate('status.booked') };
  return bookingBadge(booking);
}

export function PastBookingCard({ booking }: { booking: Booking }): ReactElement {
  const { session, status } = booking;
  return (
    <Card padding="md" onPress={() => navigate('ClassDetail', { id: session.id })}>
      <SessionSummary
        session={session}
        badge={outcomeBadge(booking)}
        faded={status === 'cancelled' || status === 'waitlisted'}
        dated
      />
    </Card>
  );
}

// In large text the button moves under it.
const styles = StyleSheet.create({ outlook: { minWidth: '45%' } });
