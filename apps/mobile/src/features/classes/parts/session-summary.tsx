import type { ClassSession } from '@spotset/core/classes';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUser } from '../../../data';
import { joined, useFormat } from '../../../i18n';
import { Badge, Inline, motion, space, Stack, Text, type BadgeProps } from '../../../ui';
import { ClassCover } from './class-cover';
import { movedText, whereText } from './session-words';
import { useClassType } from './use-class-type';

interface SessionSummaryProps {
  session: ClassSession;
  /** One with no tone is plain, quiet text. */
  badge: BadgeProps;
  /** For a list that does not say the day itself. */
  dated?: boolean;
  faded?: boolean;
}

/** A session as every list shows it: when, what, where, and one word on where it stands. */
export function SessionSummary({
  session,
  badge,
  dated,
  faded,
}: SessionSummaryProps): ReactElement {
  const format = useFormat();
  const moved = movedText(session, format, useUser().clubTimeZone);
  const imageUrl = useClassType(session.classTypeId)?.imageUrl;
  const cancelled = session.status === 'cancelled';
  const standing = badge.tone ? (
    <Badge {...badge} />
  ) : (
    <Text variant="caption" color="muted">
      {badge.label}
    </Text>
  );
  return (
    <Inline gap="md">
      <View style={faded && styles.faded}>
        <ClassCover icon={session.icon} imageUrl={imageUrl} />
      </View>
      <Stack gap="xxs" grow>
        <View style={styles.line}>
          <Text variant="bodyStrong" color={faded ? 'muted' : 'secondary'} struck={cancelled}>
            {dated ? format.dayTime(session.startAt) : format.time(session.startAt)}
          </Text>
          {!dated && standing}
        </View>
        <Text variant="row" color={faded ? 'muted' : 'text'}>
          {session.className}
        </Text>
        <Text variant="caption" color="muted">
          {joined(format.minutes(session.durationMin), whereText(session))}
        </Text>
        {moved !== null && (
          <Text variant="captionStrong" color="wait">
            {moved}
          </Text>
        )}
        {dated && <View style={styles.below}>{standing}</View>}
      </Stack>
    </Inline>
  );
}

const styles = StyleSheet.create({
  faded: { opacity: motion.disabledOpacity },
  below: { marginTop: space.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
