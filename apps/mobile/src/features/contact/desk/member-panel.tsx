import type { Correspondent } from '@spotset/core/contact';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { joined, useFormat } from '../../../i18n';
import { navigate } from '../../../shell';
import { Avatar, Card, Inline, Stack, Text } from '../../../ui';
import { ValidityBadge } from '../../card/pass/validity-badge';
import { bookingBadge } from '../../classes/parts/session-words';
import { useT } from '../locales';

interface MemberPanelProps {
  name: string;
  member: Correspondent;
  onLeave?: () => void;
}

/** Who is asking: her validity and her next bookings. A tap opens her record. */
export function MemberPanel({ name, member, onLeave }: MemberPanelProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const openRecord = (): void => {
    onLeave?.();
    navigate('Member', { id: member.membershipId });
  };
  return (
    <Card padding="lg" onPress={openRecord}>
      <Inline wrap gap="lg" align="start" justify="between">
        <Inline gap="md" style={styles.part}>
          <Avatar name={name} />
          <Stack gap="xs" style={styles.part}>
            <Text variant="bodyStrong">{joined(name, member.memberNo)}</Text>
            <ValidityBadge validUntil={member.validUntil} />
          </Stack>
        </Inline>
        <Stack gap="xxs" style={styles.part}>
          <Text variant="label" color="muted">
            {t('desk.bookings')}
          </Text>
          {member.bookings.length === 0 && (
            <Text variant="caption" color="secondary">
              {t('desk.noBookings')}
            </Text>
          )}
          {member.bookings.map(({ session, ...booking }) => (
            <Text key={booking.id} variant="caption" color="secondary">
              {joined(
                session.className,
                format.dateTime(session.startAt),
                booking.status === 'waitlisted' && bookingBadge(booking).label,
              )}
            </Text>
          ))}
        </Stack>
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({ part: { flexShrink: 1 } });
