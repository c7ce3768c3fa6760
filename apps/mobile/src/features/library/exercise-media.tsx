import type { MediaKind } from '@spotset/core/media';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, VideoPlayer } from '../../ui';
import { mediaUri } from '../media/media-uri';

interface ExerciseMediaProps {
  name: string;
  address: string;
  kind: MediaKind | null;
}

/** The club's own video or picture. A picture that cannot be loaded leaves no gap. */
export function ExerciseMedia({ name, address, kind }: ExerciseMediaProps): ReactNode {
  const [failed, setFailed] = useState(false);
  if (kind !== 'image') return <VideoPlayer source={mediaUri(address)} title={name} />;
  if (failed) return null;
  return (
    <Image
      source={mediaUri(address)}
      accessibilityLabel={name}
      contentFit="contain"
      onError={() => setFailed(true)}
      style={styles.picture}
    />
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 4 / 3, borderRadius: radius.card, backgroundColor: colors.surface1 },
});
