import type { Message } from '@spotset/core/contact';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, Icon, Inline, radius, space, Stack, Text, tones } from '../../../ui';
import { useT } from '../locales';
import { Photo } from '../photos/photo';

interface BubbleProps {
  message: Pick<Message, 'body' | 'photo' | 'note'>;
  /** From the reader's side of the thread. */
  own: boolean;
  author?: string;
  /** Under it: the time and the marks. */
  children?: ReactNode;
}

export function Bubble({
  message: { body, photo, note },
  own,
  author,
  children,
}: BubbleProps): ReactElement {
  const t = useT();
  return (
    <Stack
      role="article"
      gap="xs"
      align={own ? 'end' : 'start'}
      style={own ? styles.right : styles.left}
    >
      {!!author && (
        <Text variant="captionStrong" color="secondary">
          {author}
        </Text>
      )}
      {photo && <Photo photo={photo} />}
      {(body !== '' || note) && (
        <View style={[styles.bubble, own ? styles.own : styles.other, note && styles.note]}>
          {note && (
            <Inline gap="xs">
              <Icon name="lock-closed" size="sm" color="wait" />
              <Text variant="captionStrong" color="wait">
                {t('desk.note')}
              </Text>
            </Inline>
          )}
          <Text selectable color={own && !note ? 'inverse' : 'text'}>
            {body}
          </Text>
        </View>
      )}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  left: { paddingRight: space.section },
  right: { paddingLeft: space.section },
  bubble: {
    maxWidth: '100%',
    gap: space.xxs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  own: { borderBottomRightRadius: space.xs, backgroundColor: colors.accent },
  other: { borderBottomLeftRadius: space.xs, backgroundColor: colors.surface3 },
  note: { backgroundColor: tones.wait.tint },
});
