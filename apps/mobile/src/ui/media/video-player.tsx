import { useEvent } from 'expo';
import { NavigationContext } from '@react-navigation/native';
import { useVideoPlayer, VideoView, type VideoSource } from 'expo-video';
import { use, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from '../base/icon';
import { Stack } from '../base/layout';
import { Pressable } from '../base/pressable';
import { Text } from '../base/text';
import { Button } from '../controls/button';
import { useT } from '../locales';
import { colors, radius, sizes, space } from '../tokens';
import { Cover } from './cover';

function Playback({ source, onRetry }: { source: VideoSource; onRetry: () => void }): ReactElement {
  const t = useT();
  const navigation = use(NavigationContext);
  const player = useVideoPlayer(source, (created) => {
    created.loop = true;
    created.audioMixingMode = 'mixWithOthers';
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const started = useRef(false);
  // In a browser, playing any earlier does nothing, or throws if the video then fails to load.
  useEffect(() => {
    if (status !== 'readyToPlay' || started.current) return;
    started.current = true;
    player.play();
  }, [player, status]);
  useEffect(() => navigation?.addListener('blur', () => player.pause()), [navigation, player]);

  if (status === 'error') {
    return (
      <Stack role="alert" grow align="center" justify="center" padding="lg">
        <Icon name="videocam-off-outline" size="lg" color="muted" />
        <Text color="secondary" align="center">
          {t('video.failed')}
        </Text>
        <Button small kind="secondary" icon="refresh" label={t('retry')} onPress={onRetry} />
      </Stack>
    );
  }
  return (
    <>
      <VideoView player={player} nativeControls playsInline style={styles.video} />
      {status === 'loading' && (
        <ActivityIndicator
          aria-label={t('loading')}
          color={colors.text}
          style={[StyleSheet.absoluteFill, styles.spinner]}
        />
      )}
    </>
  );
}

interface VideoPlayerProps {
  source: VideoSource;
  title: string;
  /** Fills the frame until she taps play. Nothing is downloaded before that. */
  poster?: ReactNode;
}

export function VideoPlayer({ source, title, poster }: VideoPlayerProps): ReactElement {
  const t = useT();
  const [tries, setTries] = useState(0);
  const start = (): void => setTries(tries + 1);
  return (
    <View style={styles.frame}>
      {tries > 0 ? (
        <Playback key={tries} source={source} onRetry={start} />
      ) : (
        <Pressable aria-label={t('video.play', { title })} onPress={start} style={styles.video}>
          {poster ?? <Cover shape="fill" seed={0} icon="videocam" />}
          <View style={styles.play}>
            <Icon name="play" color="inverse" />
          </View>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 16 / 9,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.surface2,
  },
  video: { width: '100%', height: '100%' },
  spinner: { pointerEvents: 'none' },
  play: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    width: sizes.field,
    height: sizes.field,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: space.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
});
