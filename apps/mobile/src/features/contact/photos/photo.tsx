import type { ThreadPhoto } from '@spotset/core/contact';
import { Image } from 'expo-image';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { apiUrl, refresh, useOnline, useSignIn } from '../../../data';
import { colors, Icon, Pressable, radius, Sheet, sizes, space, Text } from '../../../ui';
import { useT } from '../locales';
import { threadsKey } from '../thread-calls';

const SHAPE = { tallest: 3 / 4, widest: 2 };

/** Opens large on a tap. It is private, so it is read with her token and never kept on disk. */
export function Photo({ photo, small }: { photo: ThreadPhoto; small?: boolean }): ReactElement {
  const t = useT();
  const token = useSignIn((state) => state.signedIn?.accessToken);
  const [large, setLarge] = useState(false);
  // A new token, or a connection that has come back, is worth another try.
  const attempt = `${token} ${useOnline()}`;
  const [failedAttempt, setFailedAttempt] = useState<string>();
  const failed = failedAttempt === attempt;
  const source = useMemo(
    () => ({
      uri: apiUrl(`/thread-photos/${photo.id}`),
      headers: { Authorization: `Bearer ${token}` },
    }),
    [photo.id, token],
  );

  const onError = (): void => {
    setFailedAttempt(attempt);
    // Any call renews a token that has run out.
    void refresh(threadsKey);
  };
  const image = {
    source,
    onError,
    cachePolicy: 'memory',
    accessibilityLabel: t('photo.name'),
  } as const;
  const aspectRatio = Math.min(Math.max(photo.width / photo.height, SHAPE.tallest), SHAPE.widest);

  return (
    <>
      <Pressable
        aria-label={failed ? t('photo.failed') : t('photo.open')}
        onPress={() => (failed ? setFailedAttempt(undefined) : setLarge(true))}
        style={[styles.frame, small ? styles.small : { aspectRatio }]}
      >
        {failed ? (
          <Icon name="image-outline" color="muted" />
        ) : (
          <Image {...image} style={StyleSheet.absoluteFill} />
        )}
        {failed && !small && (
          <Text variant="caption" color="muted" align="center">
            {t('photo.failed')}
          </Text>
        )}
      </Pressable>
      {large && (
        <Sheet title={t('photo.name')} scroll={false} onClose={() => setLarge(false)}>
          <Image {...image} contentFit="contain" style={styles.large} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: sizes.qr,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.md,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.surface2,
  },
  small: { width: sizes.row, height: sizes.row, borderRadius: radius.button },
  large: { flex: 1, marginBottom: space.gutter },
});
