import { sideOf } from '@spotset/core/contact';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useUser } from '../../../data';
import { useFormat } from '../../../i18n';
import { Icon, Inline, space, Stack, Text } from '../../../ui';
import { useT } from '../locales';
import { Bubble } from './bubble';
import type { Line } from './lines';

export const MessageLine = memo(function MessageLine(line: Line & { seen: boolean }): ReactElement {
  const { message, startsDay, startsRun, endsRun, seen } = line;
  const t = useT();
  const format = useFormat();
  const own = message.side === sideOf(useUser());
  const name = message.authorName;
  const deskName = (own ? name : name && t('thread.fromClub', { name })) ?? t('thread.club');

  return (
    <Stack style={endsRun ? styles.lastOfRun : styles.inRun}>
      {startsDay && (
        <Text variant="label" color="muted" align="center" heading={2} style={styles.day}>
          {format.day(message.at, 'long')}
        </Text>
      )}
      <Bubble
        message={message}
        own={own}
        author={startsRun && message.side === 'desk' ? deskName : undefined}
      >
        {endsRun && (
          <Inline gap="xs">
            <Text variant="caption" color="muted">
              {format.time(message.at)}
            </Text>
            {own && !message.note && (
              <>
                <Icon
                  name={seen ? 'checkmark-done' : 'checkmark'}
                  size="sm"
                  color={seen ? 'accent' : 'muted'}
                />
                <Text variant="caption" color={seen ? 'accent' : 'muted'}>
                  {seen ? t('thread.seen') : t('thread.sent')}
                </Text>
              </>
            )}
          </Inline>
        )}
      </Bubble>
    </Stack>
  );
});

const styles = StyleSheet.create({
  inRun: { paddingBottom: space.xs },
  lastOfRun: { paddingBottom: space.md },
  day: { marginTop: space.sm },
});
