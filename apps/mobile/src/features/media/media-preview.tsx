import { mediaKindOf } from '@spotset/core/media';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, VideoPlayer } from '../../ui';
import { mediaUrl } from './media-url';

/** A stored video or picture, whichever the address names. */
export function MediaPreview({ address, title }: { address: string; title: string }): ReactElement {
  const source = mediaUrl(address);
  return mediaKindOf(address) === 'video' ? (
    <VideoPlayer source={source} title={title} />
  ) : (
    <Image source={source} accessibilityLabel={title} contentFit="contain" style={styles.picture} />
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 16 / 9, borderRadius: radius.card, backgroundColor: colors.surface1 },
});
